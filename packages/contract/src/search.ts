import { dayParts } from '@flexshift/rules/availability';
import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { ALL_SLOTS, searchSorts, workKinds } from '@flexshift/rules/search';
import { nations } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import {
  byId,
  commaList,
  date,
  done,
  flag,
  hourlyPence,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';

export const searchCriteria = object({
  /** A role's id, or text as people type it. */
  role: text(100).label('Role').optional(),
  /** Full or partial. The seeker's own by default. */
  postcode: text(20).label('Postcode').optional(),
  /** Anywhere in the UK by default. */
  miles: number.min(1).max(1000).label('Distance').optional(),
  nation: oneOf(nations).label('Nation').optional(),
  from: date.label('From').optional(),
  to: date.label('To').optional(),
  weekdays: commaList(wholeNumber(1, 7), 7).label('Weekdays').optional(),
  times: commaList(oneOf(dayParts), 3).label('Time of day').optional(),
  /** Everything but Hub trips by default. */
  kinds: commaList(oneOf(workKinds), 4).label('Kind of work').optional(),
  minPayPence: hourlyPence.label('Least pay').optional(),
  urgent: flag.optional(),
  canTake: flag.optional(),
  sort: oneOf(searchSorts).label('Sort').optional(),
});
export type SearchCriteria = InferType<typeof searchCriteria>;

const work = object({
  /** A trip's id, or a shift's: for a long-term role, its first open shift that matches. */
  id: string,
  requestId: string,
  kind: oneOf(workKinds),
  roleId: string,
  roleName: string,
  siteName: string,
  locality: string,
  miles: number,
  startsAt: string,
  /** A trip's is the end of its last day. */
  endsAt: string,
  /** What this seeker is paid for an hour. */
  hourlyPence: number,
  upliftPence: number,
  /** For the shift, the whole trip, or a week of a long-term role. */
  paidMinutes: number,
  grossPence: number,
  placesLeft: number,
  urgent: flag,
  isBooked: flag,
  blocker: object({ code: oneOf(ineligibleCodes), message: string }).nullable(),
  /** Why it matches. */
  reasons: list(string),
  /** A long-term role's days: `Mon to Fri`. */
  days: string.nullable(),
  trip: object({
    days: number,
    pickupPoint: string,
    returnPoint: string,
    accommodation: string,
  }).nullable(),
});
export type Work = InferType<typeof work>;

const origin = { origin: string, isApproximate: flag };

const workDetail = work.shape({
  ...origin,
  providerName: string,
  address: string,
  postcode: string,
  contactName: string,
  contactPhone: string,
  breakMinutes: number,
  kit: string,
  safetyNotes: string,
  qualifications: list(string),
  byApplication: flag,
  bookingId: string.nullable(),
  holidayPence: number,
  shifts: list(object({ startsAt: string, endsAt: string })),
  paydays: list(object({ date: string, grossPence: number })),
});
export type WorkDetail = InferType<typeof workDetail>;

const tally = object({ count: number, hasMore: flag });
const savedSearch = object({ id: string, name: string, criteria: searchCriteria });

const availability = object({
  /** Bits from `slotBit`, or null for any time. */
  slots: wholeNumber(1, ALL_SLOTS).nullable().label('Availability'),
  travelMiles: wholeNumber(1, 200).label('Travel distance'),
});

const access = ['seeker'] as const;
const refusals = ['not_active', 'bad_postcode', 'bad_dates'] as const;
const results = page(work).shape(origin);

export const searchRoutes = {
  search: route({
    method: 'GET',
    path: '/shifts',
    summary: 'Search Flex shifts, long-term roles and Hub trips',
    access,
    input: searchCriteria.shape(paging),
    reply: results,
    refusals,
  }),
  trips: route({
    method: 'GET',
    path: '/trips',
    summary: 'The same search, over Hub trips alone',
    access,
    input: searchCriteria.shape(paging),
    reply: results,
    refusals,
  }),
  count: route({
    method: 'GET',
    path: '/search/count',
    summary: 'How many results a search has, exactly up to 200',
    access,
    input: searchCriteria,
    reply: tally,
    refusals,
  }),
  suggestions: route({
    method: 'GET',
    path: '/search/suggestions',
    summary: 'Changes to a search that would find something',
    access,
    input: searchCriteria,
    reply: page(tally.shape({ label: string, criteria: searchCriteria })),
    refusals,
  }),
  shift: route({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'A shift, what it pays this seeker, and whether they can take it',
    access,
    input: byId,
    reply: workDetail,
    refusals,
  }),
  trip: route({
    method: 'GET',
    path: '/trips/:id',
    summary: 'A Hub trip, what it pays this seeker, and whether they can join it',
    access,
    input: byId,
    reply: workDetail,
    refusals,
  }),
  saved: route({
    method: 'GET',
    path: '/saved-searches',
    summary: "The seeker's saved searches",
    access,
    reply: page(savedSearch),
  }),
  save: route({
    method: 'POST',
    path: '/saved-searches',
    summary: 'Save a search, to be told of new work. Saving it again renames it',
    access,
    input: object({ name: text(60).label('Name'), criteria: searchCriteria }),
    reply: savedSearch,
    refusals: [...refusals, 'too_many_searches'],
  }),
  forget: route({
    method: 'DELETE',
    path: '/saved-searches/:id',
    summary: 'Delete a saved search',
    access,
    input: byId,
    reply: done,
  }),
  availability: route({
    method: 'GET',
    path: '/me/availability',
    summary: 'When the seeker can work, and how far they will travel',
    access,
    reply: availability,
  }),
  setAvailability: route({
    method: 'PUT',
    path: '/me/availability',
    summary: 'Set when the seeker can work, and how far they will travel',
    access,
    input: availability,
    reply: availability,
  }),
};
