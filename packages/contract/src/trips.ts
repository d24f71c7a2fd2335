import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { tripLengths } from '@flexshift/rules/trip-runs';
import { booking } from './bookings';
import {
  byId,
  clockTime,
  date,
  done,
  flag,
  id,
  list,
  number,
  object,
  page,
  paging,
  slug,
  string,
  text,
} from './core/fields';
import { route } from './core/route';
import { headcount, workNotes } from './requests';

const days = number.oneOf(tripLengths).label('Days');

const travel = {
  pickupPoint: text(300).label('Pickup'),
  returnPoint: text(300).label('Return'),
  accommodation: text(500).label('Accommodation'),
};

export const MAX_TRIPS_AT_ONCE = 30;

export const tripRoutes = {
  create: route({
    method: 'POST',
    path: '/trips',
    summary: 'Create a Hub trip of 12-hour days',
    access: ['coordinator'],
    input: object({
      siteId: id.label('Site'),
      role: slug.label('Role'),
      startDate: date.label('First day'),
      startTime: clockTime.label('Daily start'),
      days,
      capacity: headcount.label('Places'),
      ...travel,
      ...workNotes,
    }),
    reply: object({ id: string }),
    refusals: ['provider_not_approved', 'unknown_role', 'bad_times'],
    deduplicated: true,
  }),
  list: route({
    method: 'GET',
    path: '/hub-trips',
    summary:
      'Hub trips that are still to start, soonest first, or else those that have, latest first',
    access: ['coordinator'],
    input: object({ past: flag.optional(), ...paging }),
    reply: page(
      object({
        id: string,
        title: string,
        locality: string,
        startsAt: string,
        days: number,
        capacity: number,
        booked: number,
        pickupPoint: string,
        cancelled: flag,
        /** It covers another request's gaps. */
        fromGaps: flag,
      }),
    ),
  }),
  cancel: route({
    method: 'POST',
    path: '/hub-trips/:id/cancel',
    summary: 'Cancel a trip. Places that it took from a request go back there',
    access: ['coordinator'],
    input: byId,
    reply: done,
    refusals: ['not_changeable'],
  }),
  runs: route({
    method: 'GET',
    path: '/requests/:id/trip-runs',
    summary: "The runs of a request's gaps that could become Hub trips",
    access: ['coordinator'],
    input: object({ id, days }),
    reply: page(object({ startDate: string, startTime: string, places: number })),
  }),
  convert: route({
    method: 'POST',
    path: '/requests/:id/trips',
    summary: "Move runs of a request's unfilled places to Hub trips, all or none",
    access: ['coordinator'],
    input: object({
      id,
      days,
      runs: list(object({ startDate: date, places: headcount }).required(), MAX_TRIPS_AT_ONCE)
        .min(1, 'Choose at least one trip')
        .label('Trips'),
      ...travel,
    }),
    reply: object({ tripIds: list(string) }),
    refusals: ['places_taken', 'not_changeable', 'not_applicable', 'provider_not_approved'],
    deduplicated: true,
  }),
  join: route({
    method: 'POST',
    path: '/trips/:id/join',
    summary: "Book a whole Hub trip. Gives the first day's booking, and the same one on a repeat",
    access: ['seeker'],
    input: byId,
    reply: booking,
    refusals: ineligibleCodes,
  }),
};
