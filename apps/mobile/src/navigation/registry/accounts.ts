import { accountRoles, managers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const accountsScreens = {
  Account: screen({
    path: 'account',
    access: accountRoles,
    load: () => import('@/screens/shared/AccountScreen'),
    more: {
      group: 'Account',
      title: 'Account and security',
      description: 'Email, password and your data',
      icon: 'shield',
    },
  }),
  SecondFactor: screen({
    path: 'two-step-sign-in',
    access: accountRoles,
    load: () => import('@/screens/shared/SecondFactorScreen'),
  }),
  Settings: screen({
    path: 'settings',
    access: managers,
    load: () => import('@/screens/coordinator/SettingsScreen'),
    more: {
      group: 'Manage',
      title: 'Organisation',
      description: 'Name, address, VAT and bank details',
      icon: 'settings',
    },
  }),
  Team: screen({
    path: 'team',
    access: managers,
    load: () => import('@/screens/coordinator/TeamScreen'),
    more: {
      group: 'Manage',
      title: 'Your team',
      description: 'Invite and remove fellow managers',
      icon: 'user-plus',
    },
  }),
  ForgotPassword: screen({
    path: 'forgot-password',
    access: 'signedOut',
    load: () => import('@/screens/shared/ForgotPasswordScreen'),
  }),
  ResetPassword: screen({
    path: 'reset-password',
    access: 'public',
    load: () => import('@/screens/shared/ResetPasswordScreen'),
  }),
  AcceptInvitation: screen({
    path: 'accept-invitation',
    access: 'public',
    load: () => import('@/screens/shared/AcceptInvitationScreen'),
  }),
};
