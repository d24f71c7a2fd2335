import { booking } from './bookings';
import { flag, id, instant, object } from './core/fields';
import { route, workers } from './core/route';

export const attendanceRoutes = {
  checkIn: route({
    method: 'POST',
    path: '/bookings/:id/check-in',
    summary: 'Check in, from 30 minutes before the start until the end',
    access: workers,
    input: object({ id, startedEarly: flag.optional() }),
    reply: booking,
    refusals: ['check_in_closed'],
  }),
  checkOut: route({
    method: 'POST',
    path: '/bookings/:id/check-out',
    summary: 'Check out, which makes the timesheet',
    access: workers,
    input: object({ id, finishedAt: instant.label('Finishing time').optional() }),
    reply: booking,
    refusals: ['not_checked_in', 'bad_times'],
  }),
};
