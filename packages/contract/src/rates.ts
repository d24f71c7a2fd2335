import { ageBands } from '@flexshift/rules/pay-rate';
import { date, done, hourlyPence, object, oneOf, slug } from './core/fields';
import { route } from './core/route';

export const rateRoutes = {
  set: route({
    method: 'POST',
    path: '/rates',
    summary: "Set a role's base pay from a date",
    access: ['coordinator'],
    input: object({
      role: slug.label('Role'),
      band: oneOf(ageBands).label('Ages').optional(),
      effectiveFrom: date.label('Start date'),
      basePayPence: hourlyPence.label('Hourly pay'),
    }),
    reply: done,
    refusals: ['below_minimum_wage', 'unknown_role'],
  }),
};
