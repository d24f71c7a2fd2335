import { workerStatuses } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import { done, email, flag, list, number, object, oneOf, string, text } from './core/fields';
import { accountRoles, route } from './core/route';

export const MIN_PASSWORD_LENGTH = 12;
export const newPassword = string.min(MIN_PASSWORD_LENGTH).max(128).label('Password');
export const currentPassword = string.required().max(128).label('Password');
/** Six digits from an authenticator app, or a recovery code. */
export const secondFactorCode = text(40).label('Code');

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
    refusals: ['email_taken', 'weak_password'],
  }),
  login: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. A wrong email or password is a 401. Two-step sign-in also needs `code`',
    access: 'public',
    input: object({ email, password: currentPassword, code: secondFactorCode.optional() }),
    reply: tokens,
    refusals: ['code_needed', 'wrong_code'],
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

const secondFactorSetUp = object({
  /** The secret in base 32, which `uri` and its QR code also hold. */
  key: string,
  uri: string,
  qrSvg: string,
  recoveryCodes: list(string),
});
export type SecondFactorSetUp = InferType<typeof secondFactorSetUp>;

export const secondFactorRoutes = {
  read: route({
    method: 'GET',
    path: '/account/second-factor',
    summary: 'Whether signing in also needs a code from an authenticator app',
    access: accountRoles,
    reply: object({ isOn: flag, recoveryCodesLeft: number }),
  }),
  setUp: route({
    method: 'POST',
    path: '/account/second-factor',
    summary: 'Make a secret and recovery codes, which are shown once and work when confirmed',
    access: accountRoles,
    input: object({ password: currentPassword }),
    reply: secondFactorSetUp,
    refusals: ['wrong_password', 'already_on'],
  }),
  confirm: route({
    method: 'POST',
    path: '/account/second-factor/confirm',
    summary: "Turn two-step sign-in on with the app's first code, and sign out your other devices",
    access: accountRoles,
    input: object({ code: secondFactorCode }),
    reply: done,
    refusals: ['wrong_code', 'not_set_up', 'already_on'],
  }),
  remove: route({
    method: 'POST',
    path: '/account/second-factor/remove',
    summary: 'Turn two-step sign-in off, and sign out your other devices',
    access: accountRoles,
    input: object({ password: currentPassword }),
    reply: done,
    refusals: ['wrong_password'],
  }),
};
