import { requestKinds } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import { booking } from './bookings';
import {
  byId,
  flag,
  id,
  instant,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
} from './core/fields';
import { route, workers } from './core/route';
import { caseKinds, caseSummary, statedTimes } from './exceptions';

const scheduledBooking = booking.shape({
  requestId: string,
  kind: oneOf(requestKinds),
  roleName: string,
  siteName: string,
  locality: string,
  breakMinutes: number,
  /** Which day of a Hub trip this is, and of how many. */
  tripDay: number.nullable(),
  tripDays: number.nullable(),
  /** Where and when a trip's transport leaves, which can be the day before. */
  pickupPoint: string.nullable(),
  /** The last moment to cancel. Null for an employee, whose manager sets the rota. */
  cancelUntil: string.nullable(),
  checkInAt: string.nullable(),
  /** Until there is a timesheet: as scheduled, less what a late check-in has missed. */
  paidMinutes: number,
  hourlyPence: number,
  grossPence: number,
  holidayPence: number,
  timesheetId: string.nullable(),
  isApproved: flag,
  /** Why a no-show does not count. */
  excuse: oneOf(['reported', 'overturned']).nullable(),
  openCase: oneOf(caseKinds).nullable(),
});
export type ScheduledBooking = InferType<typeof scheduledBooking>;

export const attendanceRoutes = {
  schedule: route({
    method: 'GET',
    path: '/schedule',
    summary: 'My bookings: those to come, soonest first, or those past, latest first',
    access: workers,
    input: object({ view: oneOf(['upcoming', 'past']).optional(), ...paging }),
    reply: page(scheduledBooking).shape({
      /** Of everything to come. Null in the past view. */
      totals: object({ shifts: number, paidMinutes: number, grossPence: number }).nullable(),
      leave: list(object({ date: string, minutes: number })),
      noShows: number,
    }),
  }),
  booking: route({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One of my bookings, with all that I need on the day',
    access: workers,
    input: byId,
    reply: scheduledBooking.shape({
      companyName: string,
      address: string,
      contactName: string,
      contactPhone: string,
      kit: string,
      safetyNotes: string,
      trip: object({ pickupPoint: string, returnPoint: string, accommodation: string }).nullable(),
      cases: list(caseSummary),
    }),
  }),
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
    summary: 'Check out, which makes the timesheet. With nothing worked, it undoes the check-in',
    access: workers,
    input: object({ id, finishedAt: instant.label('Finishing time').optional() }),
    reply: booking,
    refusals: ['not_checked_in', 'bad_times'],
  }),
  cantAttend: route({
    method: 'POST',
    path: '/bookings/:id/cant-attend',
    summary: 'Ask a manager to release a booking that can no longer be cancelled',
    access: workers,
    input: object({ id, note: text(500).label('Reason') }),
    reply: object({ id: string }),
    refusals: ['wrong_state', 'case_open'],
    deduplicated: true,
  }),
  reportMissedCheckIn: route({
    method: 'POST',
    path: '/bookings/:id/missed-check-in',
    summary: 'Report having worked a shift without checking in',
    access: workers,
    input: object({ id, ...statedTimes, note: text(500).label('What happened') }),
    reply: object({ id: string }),
    refusals: ['wrong_state', 'case_open', 'bad_times'],
    deduplicated: true,
  }),
};
