import { workerStatuses } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import { done, email, object, oneOf, string, text } from './core/fields';
import { accountRoles, route } from './core/route';

export const newPassword = string.min(12).max(128).label('Password');
export const currentPassword = string.required().max(128).label('Password');

export const tokens = object({ accessToken: string, refreshToken: string });
export type Tokens = InferType<typeof tokens>;

export const me = object({
  id: string,
  email: string,
  name: string,
  role: oneOf(accountRoles),
  orgId: string.nullable(),
  workspaceId: string.nullable(),
  /** The agency's name, or the workspace's. */
  tenantName: string,
  /** Null until a seeker has applied. */
  workerStatus: oneOf(workerStatuses).nullable(),
  /** Null until a provider has sent the onboarding form. */
  providerStatus: oneOf(['pending', 'approved']).nullable(),
});
export type Me = InferType<typeof me>;

export const authRoutes = {
  register: route({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create a seeker, a provider, or a workspace with its admin',
    access: 'public',
    input: object({
      role: oneOf(['seeker', 'provider', 'wsAdmin']).label('Role'),
      name: text(120).label('Name').optional(),
      workspaceName: text(120)
        .label('Organisation name')
        .optional()
        .when('role', { is: 'wsAdmin', then: (name) => name.required() }),
      email,
      password: newPassword,
    }),
    reply: tokens,
    refusals: ['email_taken'],
  }),
  login: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. A wrong email or password is a 401',
    access: 'public',
    input: object({ email, password: currentPassword }),
    reply: tokens,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Swap a refresh token for a new pair',
    access: 'public',
    input: object({ refreshToken: text(500) }),
    reply: tokens,
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session that a refresh token belongs to',
    access: 'public',
    input: object({ refreshToken: text(500) }),
    reply: done,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: accountRoles,
    reply: me,
  }),
};
