import { accountRoles } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const sharedScreens = {
  Welcome: screen({
    path: 'welcome',
    access: 'signedOut',
    load: () => import('@/screens/shared/WelcomeScreen'),
  }),
  CreateAccount: screen({
    path: 'create-account',
    access: 'signedOut',
    load: () => import('@/screens/shared/CreateAccountScreen'),
  }),
  Inbox: screen({
    path: 'inbox',
    access: accountRoles,
    load: () => import('@/screens/shared/InboxScreen'),
  }),
  More: screen({
    path: 'more',
    access: accountRoles,
    load: () => import('@/screens/shared/MoreScreen'),
  }),
};
