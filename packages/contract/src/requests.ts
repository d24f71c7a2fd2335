import { MAX_DAYS_AHEAD } from '@flexshift/rules/pattern';
import { bookingStates, qualifications, requestKinds } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import {
  byId,
  clockTime,
  date,
  done,
  flag,
  freeText,
  id,
  instant,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  slug,
  string,
  wholeNumber,
} from './core/fields';
import { importInput, importRefusals, importReply } from './core/import';
import { route } from './core/route';
import { staffingTerms } from './staffing-terms';

export const MAX_UPLOAD_ROWS = 5000;

/** Those who look after a request. */
export const hirers = ['provider', 'coordinator'] as const;

export const headcount = wholeNumber(1, 200).label('Headcount');
export const breakMinutes = wholeNumber(0, 240).label('Unpaid break');

/** Monday is 1. */
export const weekdays = list(wholeNumber(1, 7).label('A weekday'), 7)
  .min(1, 'Choose at least one day')
  .label('Days');
export const dates = list(date.label('Each date'), MAX_DAYS_AHEAD);

/** What a seeker must be told before taking the work. */
export const workNotes = {
  kit: freeText(500).label('Kit').optional(),
  safetyNotes: freeText(1000).label('Safety notes').optional(),
};

export const rotation = object({
  on: wholeNumber(1, 14).label('Days on'),
  off: wholeNumber(1, 14).label('Days off'),
});

export const newRequest = object({
  siteId: id.label('Site'),
  role: slug.label('Role'),
  start: instant.label('Start'),
  end: instant.label('End'),
  headcount,
  term: oneOf(['oneOff', 'longTerm']).optional(),
  urgent: flag.optional(),
  /** Repeats the first shift. With no `until`, the work is ongoing. */
  pattern: object({
    weekdays: weekdays.optional(),
    rotation: rotation.optional().default(undefined),
    until: date.label('Last date').nullable().optional(),
    skip: dates.label('Skipped dates').optional(),
  })
    .optional()
    .default(undefined),
  /** More dates for a one-off shift, at the same times. */
  alsoOn: dates.label('More dates').optional(),
  breakMinutes: breakMinutes.optional(),
  qualifications: list(oneOf(qualifications), qualifications.length).optional(),
  byApplication: flag.optional(),
  favouritesFirstHours: wholeNumber(0, 168).label('First refusal').optional(),
  ...staffingTerms,
  ...workNotes,
});
export type RequestInput = InferType<typeof newRequest>;

/** A long-term request's days and times. */
export const schedule = object({
  days: string,
  weekdays: list(number).nullable(),
  rotation: object({ on: number, off: number }).nullable(),
  startTime: string,
  endTime: string,
  breakMinutes: number,
  until: string.nullable(),
});

const requestStates = ['open', 'filled', 'inProgress', 'completed', 'cancelled'] as const;

const requestSummary = object({
  id: string,
  kind: oneOf(requestKinds),
  state: oneOf(requestStates),
  urgent: flag,
  roleName: string,
  siteName: string,
  companyName: string,
  headcount: number,
  /** The next shift, or else the last. */
  startsAt: string,
  endsAt: string,
  shiftCount: number,
  /** Places on the shifts still to come; on all of them, once it is over. */
  filled: number,
  needed: number,
  schedule: schedule.nullable(),
});
export type RequestSummary = InferType<typeof requestSummary>;

const coverShift = object({
  id: string,
  startsAt: string,
  endsAt: string,
  breakMinutes: number,
  headcount: number,
  filled: number,
  movedPlaces: number,
  cancelled: flag,
  /** The first three. */
  names: list(string),
});
export type CoverShift = InferType<typeof coverShift>;

const requestDetail = requestSummary.shape({
  /** As posted, before any uplift. */
  chargePence: number,
  qualifications: list(oneOf(qualifications)),
  kit: string,
  safetyNotes: string,
  byApplication: flag,
  favouritesUntil: string.nullable(),
  shifts: list(coverShift),
  team: list(object({ id: string, name: string, shiftCount: number })),
  teamSize: number,
  /** The share of booked places that regulars hold. */
  continuityPercent: number.nullable(),
});
export type RequestDetail = InferType<typeof requestDetail>;

const postRefusals = ['provider_not_approved', 'unknown_role', 'bad_times', 'bad_pattern'] as const;
const changeRefusals = [...postRefusals, 'places_taken', 'not_changeable'] as const;

const shiftChange = {
  startTime: clockTime.label('Start').optional(),
  endTime: clockTime.label('End').optional(),
  breakMinutes: breakMinutes.optional(),
  headcount: headcount.optional(),
};

export const requestRoutes = {
  post: route({
    method: 'POST',
    path: '/requests',
    summary: 'Post a request for staff. Its shifts come back in date order',
    access: ['provider'],
    input: newRequest,
    reply: object({ id: string, shifts: list(object({ id: string })) }),
    refusals: postRefusals,
    deduplicated: true,
  }),
  estimate: route({
    method: 'POST',
    path: '/requests/estimate',
    summary: 'What a request would cost before VAT. Hours are for one person',
    access: ['provider'],
    input: newRequest,
    reply: object({
      shiftCount: number,
      hours: number,
      ratePence: number,
      totalPence: number,
      urgent: flag,
      tooMuchForOne: flag,
    }),
    refusals: postRefusals,
  }),
  upload: route({
    method: 'POST',
    path: '/requests/upload',
    summary: 'Check a CSV of one-off requests and, with `commit`, post all of its rows or none',
    access: ['provider'],
    upload: true,
    input: object(importInput),
    reply: importReply,
    refusals: [...postRefusals, ...importRefusals],
  }),
  template: route({
    method: 'GET',
    path: '/requests/template',
    summary: 'A CSV to fill in and upload',
    access: ['provider'],
    reply: 'file',
  }),
  list: route({
    method: 'GET',
    path: '/requests',
    summary: "A provider's requests, or every provider's for a coordinator",
    access: hirers,
    input: object({
      view: oneOf(['upcoming', 'longTerm', 'past']).optional(),
      providerId: id.optional(),
      ...paging,
    }),
    reply: page(requestSummary),
  }),
  get: route({
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request, with the cover of each shift and its team',
    access: hirers,
    input: byId,
    reply: requestDetail,
  }),
  change: route({
    method: 'PUT',
    path: '/requests/:id',
    summary: "Change a request's shifts from a date on. Those that have started never change",
    access: hirers,
    input: object({
      id,
      from: date.label('From').optional(),
      weekdays: weekdays.optional(),
      /** In place of weekdays. Its first day on is `from`. */
      rotation: rotation.optional().default(undefined),
      ...shiftChange,
    }),
    reply: done,
    refusals: changeRefusals,
  }),
  setEnd: route({
    method: 'PUT',
    path: '/requests/:id/end',
    summary: 'Extend or end a long-term request. With no date it becomes ongoing',
    access: hirers,
    input: object({ id, until: date.label('Last date').nullable() }),
    reply: done,
    refusals: changeRefusals,
  }),
  pause: route({
    method: 'PUT',
    path: '/requests/:id/pause',
    summary:
      "Cancel a long-term request's shifts between two dates, or with `resume` post them again",
    access: hirers,
    input: object({
      id,
      first: date.label('First date'),
      last: date.label('Last date'),
      resume: flag.optional(),
    }),
    reply: done,
    refusals: changeRefusals,
  }),
  cancel: route({
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel every shift of a request that has not started',
    access: hirers,
    input: byId,
    reply: done,
    refusals: ['not_changeable'],
  }),
  shiftPeople: route({
    method: 'GET',
    path: '/shifts/:id/people',
    summary: 'Who is on a shift, and how many are waiting for a place',
    access: hirers,
    input: byId,
    reply: object({
      people: list(object({ id: string, name: string, state: oneOf(bookingStates) })),
      waiting: number,
    }),
  }),
  changeShift: route({
    method: 'PUT',
    path: '/shifts/:id',
    summary: "Change one shift's date, times or headcount",
    access: hirers,
    input: object({ id, date: date.label('Date').optional(), ...shiftChange }),
    reply: done,
    refusals: changeRefusals,
  }),
  cancelShift: route({
    method: 'POST',
    path: '/shifts/:id/cancel',
    summary: 'Cancel one shift of a request',
    access: hirers,
    input: byId,
    reply: done,
    refusals: ['not_changeable'],
  }),
};
