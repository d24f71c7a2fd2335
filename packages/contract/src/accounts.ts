import type { InferType } from 'yup';
import { currentPassword, newPassword, secondFactorCode, tokens } from './auth';
import {
  byId,
  done,
  email,
  flag,
  freeText,
  id,
  list,
  object,
  oneOf,
  string,
  text,
  tidy,
} from './core/fields';
import { accountRoles, managers, route } from './core/route';
import { personName } from './workers';

const token = text(100).label('Link');

const issuedLink = object({
  /** A full address where FLEXSHIFT_PUBLIC_URL is set, or else a path on this server. */
  link: string,
  expiresAt: string,
  emailed: flag,
});
export type IssuedLink = InferType<typeof issuedLink>;

export const accountRoutes = {
  rename: route({
    method: 'PUT',
    path: '/account/name',
    summary: "Change your name. A seeker's is fixed once their ID is verified",
    access: accountRoles,
    input: object({ name: personName }),
    reply: done,
    refusals: ['already_verified'],
  }),
  changeEmail: route({
    method: 'PUT',
    path: '/account/email',
    summary: 'Change the email that you sign in with',
    access: accountRoles,
    input: object({ email, password: currentPassword }),
    reply: done,
    refusals: ['wrong_password', 'email_taken'],
  }),
  changePassword: route({
    method: 'PUT',
    path: '/account/password',
    summary: 'Change your password, and sign out your other devices',
    access: accountRoles,
    input: object({ password: currentPassword, newPassword }),
    reply: done,
    refusals: ['wrong_password', 'weak_password'],
  }),
  signOutEverywhere: route({
    method: 'POST',
    path: '/account/sign-out-everywhere',
    summary: 'End every session, this one included',
    access: accountRoles,
    reply: done,
  }),
  exportData: route({
    method: 'GET',
    path: '/account/export',
    summary: 'Your own data, as a JSON file',
    access: accountRoles,
    reply: 'file',
  }),
  remove: route({
    method: 'POST',
    path: '/account/delete',
    summary: 'Delete your account. Pay and invoice records stay, under "Former user"',
    access: accountRoles,
    input: object({ password: currentPassword }),
    reply: done,
    refusals: ['wrong_password', 'last_manager', 'on_shift'],
  }),
};

export const resetRoutes = {
  request: route({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Ask for a reset link by email. The reply is the same for every address',
    access: 'public',
    input: object({ email }),
    reply: object({ canEmail: flag }),
  }),
  issue: route({
    method: 'POST',
    path: '/reset-links',
    summary: "Make a one-time reset link for an account of the manager's own organisation",
    access: managers,
    input: object({ email }),
    reply: issuedLink,
    refusals: ['no_account'],
  }),
  complete: route({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with a reset link. Every other session ends',
    access: 'public',
    input: object({ token, newPassword, code: secondFactorCode.optional() }),
    reply: tokens,
    refusals: ['bad_link', 'weak_password', 'code_needed', 'wrong_code'],
  }),
};

export const invitationRoutes = {
  create: route({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite a fellow manager or, with `workerId`, an employee of the workspace',
    access: managers,
    input: object({ email, name: personName, workerId: id.optional() }),
    reply: issuedLink,
    refusals: ['email_taken', 'has_account', 'wrong_status'],
  }),
  revoke: route({
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Withdraw an invitation',
    access: managers,
    input: byId,
    reply: done,
  }),
  read: route({
    method: 'GET',
    path: '/auth/invitation',
    summary: 'What an invitation link is for',
    access: 'public',
    input: object({ token }),
    reply: object({ tenantName: string, role: oneOf(accountRoles), name: string, email: string }),
    refusals: ['bad_link'],
  }),
  accept: route({
    method: 'POST',
    path: '/auth/invitation',
    summary: 'Create the invited account, and sign in',
    access: 'public',
    input: object({ token, email, password: newPassword }),
    reply: tokens,
    refusals: ['bad_link', 'email_taken', 'weak_password'],
  }),
};

export const teamRoutes = {
  list: route({
    method: 'GET',
    path: '/team',
    summary: "The agency's coordinators or a workspace's admins, and those invited to join them",
    access: managers,
    reply: object({
      members: list(object({ id: string, name: string, email: string })),
      invitations: list(object({ id: string, name: string, email: string, expiresAt: string })),
    }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/team/:id',
    summary: "Delete another manager's account",
    access: managers,
    input: byId,
    reply: done,
    refusals: ['last_manager'],
  }),
};

const settings = object({
  name: text(160).label('Name'),
  address: freeText(300).label('Address'),
  contactEmail: email.optional(),
  vatNumber: text(20)
    .transform(
      tidy((typed) =>
        typed
          .replace(/\s/g, '')
          .toUpperCase()
          .replace(/^(?=\d)/, 'GB'),
      ),
    )
    .matches(/^(GB|XI)\d{9}(\d{3})?$/, 'A VAT number has 9 digits, like GB123456789')
    .nullable(),
  paymentInstructions: freeText(500).label('Bank transfer details'),
});
export type TenantSettings = InferType<typeof settings>;

export const settingsRoutes = {
  get: route({
    method: 'GET',
    path: '/settings',
    summary: "The organisation's details, as shown on invoices and payslips",
    access: managers,
    reply: settings,
  }),
  update: route({
    method: 'PUT',
    path: '/settings',
    summary: "Change the organisation's details",
    access: managers,
    input: settings,
    reply: settings,
  }),
};
