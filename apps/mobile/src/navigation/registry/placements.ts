import { workers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const placementsScreens = {
  LongTermRole: screen({
    path: 'long-term/:id',
    access: ['seeker'],
    load: () => import('@/screens/seeker/LongTermRoleScreen'),
  }),
  Offers: screen({
    path: 'offers',
    access: ['seeker'],
    load: () => import('@/screens/seeker/OffersScreen'),
    more: {
      group: 'Work',
      title: 'Offers',
      description: 'Invitations and waitlists',
      icon: 'mail',
    },
  }),
  Placements: screen({
    path: 'placements',
    access: ['seeker'],
    load: () => import('@/screens/seeker/PlacementsScreen'),
    more: {
      group: 'Work',
      title: 'Long-term work',
      description: 'Your roles and applications',
      icon: 'repeat',
    },
  }),
  Qualifications: screen({
    path: 'qualifications',
    access: workers,
    load: () => import('@/screens/seeker/QualificationsScreen'),
    more: {
      group: 'Work',
      title: 'Qualifications',
      description: 'Checks, licences and training',
      icon: 'award',
    },
  }),
  OptOut: screen({
    path: 'opt-out',
    access: workers,
    load: () => import('@/screens/seeker/OptOutScreen'),
    more: {
      group: 'Work',
      title: '48-hour week',
      description: 'Sign or withdraw the opt-out',
      icon: 'clock',
    },
  }),
  EqualTreatment: screen({
    path: 'equal-treatment',
    access: ['seeker', 'provider', 'coordinator'],
    load: () => import('@/screens/shared/EqualTreatmentScreen'),
    more: {
      group: 'Pay',
      title: 'Equal pay after 12 weeks',
      description: 'Weeks counted so far in each job',
      icon: 'trending-up',
    },
  }),
};
