import { screen } from '../screen';

const access = ['coordinator'] as const;

export const staffingScreens = {
  Queue: screen({
    path: 'queue',
    access,
    load: () => import('@/screens/coordinator/QueueScreen'),
    more: {
      group: 'Work',
      title: 'Gaps to fill',
      description: 'Urgent requests first, then by risk',
      icon: 'alert-triangle',
    },
  }),
  FillShift: screen({
    path: 'shifts/:id/candidates',
    access,
    load: () => import('@/screens/coordinator/FillShiftScreen'),
  }),
  ProposeTeam: screen({
    path: 'requests/:id/team',
    access,
    load: () => import('@/screens/coordinator/ProposeTeamScreen'),
  }),
  ConvertGaps: screen({
    path: 'requests/:id/trips',
    access,
    load: () => import('@/screens/coordinator/ConvertGapsScreen'),
  }),
  ManageTrips: screen({
    path: 'hub-trips',
    access,
    load: () => import('@/screens/coordinator/ManageTripsScreen'),
    more: {
      group: 'Work',
      title: 'Hub trips',
      description: 'Create trips and see who has joined',
      icon: 'map',
    },
  }),
  NewTrip: screen({
    path: 'hub-trips/new',
    access,
    load: () => import('@/screens/coordinator/NewTripScreen'),
  }),
  FillReport: screen({
    path: 'fill-report',
    access,
    load: () => import('@/screens/coordinator/FillReportScreen'),
    more: {
      group: 'Reports',
      title: 'Fill report',
      description: 'Fill rate and time to fill by postcode area',
      icon: 'bar-chart-2',
    },
  }),
};
