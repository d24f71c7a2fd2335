import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { bookingStates } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import {
  byId,
  clockTime,
  date,
  done,
  id,
  list,
  number,
  object,
  oneOf,
  slug,
  string,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';

const access = ['wsAdmin'] as const;

const rotaInput = object({
  employeeId: id.label('Employee').optional(),
  siteId: id.label('Site'),
  role: slug.label('Role'),
  date: date.label('Date'),
  startTime: clockTime.label('Start'),
  /** On the next day, when it is not after the start. */
  endTime: clockTime.label('End'),
  breakMinutes: wholeNumber(0, 240).label('Unpaid break').optional(),
});
export type RotaInput = InferType<typeof rotaInput>;

const rotaShift = object({
  id: string,
  /** `open` is published, and has since lost its employee. */
  state: oneOf(['draft', 'open', ...bookingStates.filter((state) => state !== 'cancelled')]),
  employeeId: string.nullable(),
  employeeName: string.nullable(),
  siteId: string,
  siteName: string,
  role: string,
  roleName: string,
  startsAt: string,
  endsAt: string,
  breakMinutes: number,
  /** Why a draft cannot be published as it stands. */
  problem: string.nullable(),
  bookingId: string.nullable(),
  timesheetId: string.nullable(),
});
export type RotaShift = InferType<typeof rotaShift>;

/** Any date in the week. */
const week = object({ weekStart: date.label('Week') });

const refusals = [...ineligibleCodes, 'bad_times', 'unknown_role', 'rota_full', 'needs_employee'];

export const rotaRoutes = {
  week: route({
    method: 'GET',
    path: '/workspace/rota',
    summary:
      "A week's shifts and drafts in date order, with the scheduled hours and wages, and who is on leave",
    access,
    input: week,
    reply: object({
      shifts: list(rotaShift),
      minutes: number,
      wagesPence: number,
      leave: list(object({ employeeId: string, employeeName: string, date: string })),
    }),
  }),
  add: route({
    method: 'POST',
    path: '/workspace/rota/shifts',
    summary:
      'Draft a shift. One that has already started is published at once, to record its hours',
    access,
    input: rotaInput,
    reply: object({ id: string }),
    refusals,
    deduplicated: true,
  }),
  change: route({
    method: 'PUT',
    path: '/workspace/rota/shifts/:id',
    summary: 'Replace a shift with a new one. A published shift changes at once',
    access,
    input: rotaInput.shape({ id }),
    reply: object({ id: string }),
    refusals: [...refusals, 'not_changeable'],
    deduplicated: true,
  }),
  remove: route({
    method: 'DELETE',
    path: '/workspace/rota/shifts/:id',
    summary: 'Delete a draft, or cancel a published shift that has not started',
    access,
    input: byId,
    reply: done,
    refusals: ['not_changeable'],
  }),
  copy: route({
    method: 'POST',
    path: '/workspace/rota/copy',
    summary: 'Copy the week before into this one as drafts, leaving out what is there already',
    access,
    input: week,
    reply: object({ copied: number }),
    refusals: ['bad_times', 'rota_full'],
  }),
  publish: route({
    method: 'POST',
    path: '/workspace/rota/publish',
    summary: "Book and announce a week's drafts. Those with a problem stay as drafts",
    access,
    input: week,
    reply: object({ published: number, held: number }),
  }),
  home: route({
    method: 'GET',
    path: '/workspace/home',
    summary: "What is waiting for an admin, and today's shifts, with last night's while they run",
    access,
    reply: object({
      employees: number,
      sites: number,
      candidates: number,
      interviews: number,
      timesheets: number,
      exceptions: number,
      payRuns: number,
      invoices: number,
      today: list(rotaShift),
    }),
  }),
};
