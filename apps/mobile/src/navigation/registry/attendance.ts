import { managers, workers } from '@flexshift/contract/core/route';
import { screen } from '../screen';

export const attendanceScreens = {
  Schedule: screen({
    path: 'schedule',
    access: workers,
    load: () => import('@/screens/seeker/ScheduleScreen'),
  }),
  Booking: screen({
    path: 'bookings/:id',
    access: workers,
    load: () => import('@/screens/seeker/BookingScreen'),
  }),
  Timesheets: screen({
    path: 'timesheets',
    access: ['provider', ...managers],
    load: () => import('@/screens/shared/TimesheetsScreen'),
    more: {
      group: 'Work',
      title: 'Timesheets',
      description: 'Approve or change hours',
      icon: 'clock',
    },
  }),
  Timesheet: screen({
    path: 'timesheets/:id',
    access: ['provider', ...managers, ...workers],
    load: () => import('@/screens/shared/TimesheetScreen'),
  }),
  Exceptions: screen({
    path: 'exceptions',
    access: managers,
    load: () => import('@/screens/coordinator/ExceptionsScreen'),
    more: {
      group: 'Work',
      title: 'Exceptions',
      description: 'Disputes, missed check-ins and no-shows',
      icon: 'alert-triangle',
    },
  }),
  Rates: screen({
    path: 'rates',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/RatesScreen'),
    more: {
      group: 'Pay',
      title: 'Pay rates',
      description: 'Base pay by role and age',
      icon: 'tag',
    },
  }),
  MinimumWage: screen({
    path: 'minimum-wage',
    access: ['coordinator'],
    load: () => import('@/screens/coordinator/MinimumWageScreen'),
    more: {
      group: 'Pay',
      title: 'Minimum wage',
      description: 'The legal floor, year by year',
      icon: 'shield',
    },
  }),
  Audit: screen({
    path: 'audit',
    access: managers,
    load: () => import('@/screens/coordinator/AuditScreen'),
    more: {
      group: 'Reports',
      title: 'Audit trail',
      description: 'Who changed what, and when',
      icon: 'list',
    },
  }),
};
