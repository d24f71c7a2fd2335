import { managers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const consoleScreens = {
  Console: screen({
    path: 'console',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/ConsoleScreen'),
  }),
  Seekers: screen({
    path: 'seekers',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/SeekersScreen'),
  }),
  Seeker: screen({
    path: 'seekers/:id',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/SeekerScreen'),
  }),
  Appointments: screen({
    path: 'appointments',
    access: managers,
    load: () => import('@/screens/coordinator/AppointmentsScreen'),
    more: {
      group: 'Work',
      title: 'Meetings',
      description: 'Publish slots and mark who came',
      icon: 'calendar',
    },
  }),
  Providers: screen({
    path: 'providers',
    access: managers,
    load: () => import('@/screens/coordinator/ProvidersScreen'),
    more: {
      group: 'Manage',
      title: 'Businesses and sites',
      description: 'Who you staff, where, and at what rate',
      icon: 'briefcase',
    },
  }),
  Provider: screen({
    path: 'providers/:id',
    access: managers,
    load: () => import('@/screens/coordinator/ProviderScreen'),
  }),
};
