import { ageBands } from '@flexshift/rules/pay-rate';
import type { InferType } from 'yup';
import {
  date,
  done,
  flag,
  hourlyPence,
  number,
  object,
  oneOf,
  page,
  slug,
  string,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';

const rate = object({
  roleId: string,
  roleName: string,
  band: oneOf(ageBands),
  effectiveFrom: string,
  basePayPence: number,
  /** Set from 8 weeks before the minimum wage reaches this rate. */
  warning: object({ overtakenOn: string, minimumPence: number }).nullable(),
});
export type Rate = InferType<typeof rate>;

const rateKey = {
  role: slug.label('Role'),
  band: oneOf(ageBands).label('Ages').optional(),
  effectiveFrom: date.label('Start date'),
};

const wagePence = wholeNumber(100, 5000);

const minimumWage = object({
  effectiveFrom: date.label('Start date'),
  adultPence: wagePence.label('21 and over'),
  youngAdultPence: wagePence.label('18 to 20'),
  youthPence: wagePence.label('Under 18'),
  /** Published, but not yet law. */
  announced: flag,
});

export const rateRoutes = {
  list: route({
    method: 'GET',
    path: '/rates',
    summary: 'Base pay rates that are in force or to come, by role',
    access: ['coordinator'],
    reply: page(rate),
  }),
  set: route({
    method: 'POST',
    path: '/rates',
    summary:
      "Set a role's base pay from a date. A backdated rise is added to shifts already worked",
    access: ['coordinator'],
    input: object({ ...rateKey, basePayPence: hourlyPence.label('Hourly pay') }),
    reply: done,
    refusals: ['below_minimum_wage', 'unknown_role'],
  }),
  remove: route({
    method: 'DELETE',
    path: '/rates',
    summary: 'Remove a rate that has not started',
    access: ['coordinator'],
    input: object(rateKey),
    reply: done,
    refusals: ['in_force', 'unknown_role'],
  }),
  minimumWages: route({
    method: 'GET',
    path: '/minimum-wages',
    summary: 'The minimum wage from each date, newest first',
    access: ['coordinator'],
    reply: page(minimumWage),
  }),
  setMinimumWage: route({
    method: 'PUT',
    path: '/minimum-wages',
    summary: 'Add or correct the minimum wage from today or a later date',
    access: ['coordinator'],
    input: minimumWage,
    reply: done,
    refusals: ['in_force', 'wage_falls'],
  }),
};
