import type { InferType } from 'yup';
import {
  done,
  flag,
  id,
  instant,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { managers, route } from './core/route';

export const caseKinds = ['dispute', 'missedCheckIn', 'cantAttend', 'extraTime'] as const;
export type CaseKind = (typeof caseKinds)[number];

export const caseStates = ['open', 'upheld', 'declined', 'lapsed'] as const;
export type CaseState = (typeof caseStates)[number];

export const statedTimes = {
  startedAt: instant.label('Start'),
  finishedAt: instant.label('Finish'),
  breakMinutes: wholeNumber(0, 480).label('Unpaid break').optional(),
};

/** Whatever is left out stays as it was. */
export const changedTimes = {
  ...statedTimes,
  startedAt: statedTimes.startedAt.optional(),
  finishedAt: statedTimes.finishedAt.optional(),
};

export const countedTime = object({
  countedFrom: string,
  countedTo: string,
  breakMinutes: number,
  paidMinutes: number,
  realMinutes: number,
});

export const caseSummary = object({
  id: string,
  kind: oneOf(caseKinds),
  state: oneOf(caseStates),
  note: string,
  /** The time that the worker asks to be paid for. */
  claimed: countedTime.nullable(),
  decisionNote: string,
  createdAt: string,
});
export type CaseSummary = InferType<typeof caseSummary>;

const missedOrQueried = {
  bookingId: string,
  workerName: string,
  roleName: string,
  siteName: string,
  startsAt: string,
  endsAt: string,
  tripDays: number.nullable(),
};

const exception = caseSummary.shape({
  ...missedOrQueried,
  timesheetId: string.nullable(),
  /** What stands if the case is declined. */
  standing: countedTime.nullable(),
  changeReason: string.nullable(),
});
export type Exception = InferType<typeof exception>;

export const exceptionRoutes = {
  list: route({
    method: 'GET',
    path: '/exceptions',
    summary: 'Cases that await a decision, oldest first, or those decided, latest first',
    access: managers,
    input: object({ view: oneOf(['open', 'decided']).optional(), ...paging }),
    reply: page(exception),
  }),
  decide: route({
    method: 'POST',
    path: '/exceptions/:id/decide',
    summary: 'Uphold a case, on the times claimed or on others, or decline it',
    access: managers,
    input: object({
      id,
      upheld: flag,
      note: text(500)
        .label('Reason')
        .optional()
        .when('upheld', { is: false, then: (note) => note.required() }),
      ...changedTimes,
    }),
    reply: done,
    refusals: ['already_decided', 'bad_times'],
  }),
  noShows: route({
    method: 'GET',
    path: '/no-shows',
    summary: 'No-shows that count against a worker, latest first',
    access: managers,
    input: object(paging),
    reply: page(
      object({ ...missedOrQueried, breakMinutes: number, noShows: number, isSuspended: flag }),
    ),
  }),
  recordHours: route({
    method: 'POST',
    path: '/bookings/:id/hours',
    summary: 'Record and approve the hours of a shift that was worked with no check-in',
    access: managers,
    input: object({ id, ...statedTimes }),
    reply: done,
    refusals: ['wrong_state', 'case_open', 'bad_times'],
  }),
  overturn: route({
    method: 'POST',
    path: '/bookings/:id/overturn',
    summary: 'Stop a no-show counting, which lifts a suspension that rested on it',
    access: managers,
    input: object({ id }),
    reply: done,
    refusals: ['wrong_state'],
  }),
};
