import { managers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

const access = ['seeker'] as const;

export const searchScreens = {
  ShiftBoard: screen({
    path: 'shifts',
    access,
    load: () => import('@/screens/seeker/ShiftBoardScreen'),
  }),
  ShiftDetail: screen({
    path: 'shifts/:id',
    access,
    load: () => import('@/screens/seeker/ShiftDetailScreen'),
  }),
  HubTrips: screen({
    path: 'trips',
    access,
    load: () => import('@/screens/seeker/HubTripsScreen'),
  }),
  TripDetail: screen({
    path: 'trips/:id',
    access,
    load: () => import('@/screens/seeker/TripDetailScreen'),
  }),
  SavedSearches: screen({
    path: 'saved-searches',
    access,
    load: () => import('@/screens/seeker/SavedSearchesScreen'),
    more: {
      group: 'Work',
      title: 'Saved searches',
      description: 'Hear about new work that matches',
      icon: 'bookmark',
    },
  }),
  Availability: screen({
    path: 'availability',
    access,
    load: () => import('@/screens/seeker/AvailabilityScreen'),
    more: {
      group: 'Work',
      title: 'Availability',
      description: 'When you can work, and how far you travel',
      icon: 'sun',
    },
  }),
  Roles: screen({
    path: 'roles',
    access: managers,
    load: () => import('@/screens/coordinator/RolesScreen'),
    more: {
      group: 'Manage',
      title: 'Roles',
      description: 'Names, codes and required qualifications',
      icon: 'tag',
    },
  }),
};
