import { recordedBreaks } from '@flexshift/rules/equal-treatment';
import type { InferType } from 'yup';
import {
  byId,
  date,
  done,
  hourlyPence,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  slug,
  string,
} from './core/fields';
import { route } from './core/route';
import { hirers } from './requests';

const reason = oneOf(recordedBreaks).label('Reason');

const clock = object({
  workerId: string,
  name: string,
  providerId: string,
  companyName: string,
  roleId: string,
  roleName: string,
  weeks: number,
  lastWorkedOn: string,
  /** The role's usual adult pay and all-inclusive rate. A seeker is not shown charges. */
  basePayPence: number,
  chargePence: number.nullable(),
  comparablePayPence: number.nullable(),
  comparableChargePence: number.nullable(),
  breaks: list(object({ id: string, reason, firstDate: string, lastDate: string })),
});
export type EqualClock = InferType<typeof clock>;

export const equalTreatmentRoutes = {
  list: route({
    method: 'GET',
    path: '/equal-treatment',
    summary: 'The 12-week clocks, furthest on first',
    access: [...hirers, 'seeker'],
    input: object(paging),
    reply: page(clock),
  }),
  setRate: route({
    method: 'PUT',
    path: '/equal-treatment/rate',
    summary:
      "Set what a provider pays its own staff in a role. It applies from each seeker's week 13",
    access: hirers,
    input: object({ providerId: id, role: slug, payPence: hourlyPence.label('Hourly pay') }),
    reply: object({ extraChargePence: number }),
    refusals: ['unknown_role', 'below_minimum_wage'],
  }),
  addBreak: route({
    method: 'POST',
    path: '/equal-treatment/breaks',
    summary: 'Record a time that pauses a clock, or keeps it running',
    access: ['coordinator'],
    input: object({
      workerId: id,
      providerId: id,
      role: slug,
      reason,
      firstDate: date.label('First day'),
      lastDate: date.label('Last day'),
    }),
    reply: done,
    refusals: ['bad_dates'],
    deduplicated: true,
  }),
  removeBreak: route({
    method: 'DELETE',
    path: '/equal-treatment/breaks/:id',
    summary: 'Remove a break that was recorded by mistake',
    access: ['coordinator'],
    input: byId,
    reply: done,
  }),
};
