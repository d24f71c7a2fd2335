import { nations } from '@flexshift/rules/vocabulary';
import { flag, number, object, oneOf, string, text } from './core/fields';
import { accountRoles, route } from './core/route';

export const postcodeRoutes = {
  get: route({
    method: 'GET',
    path: '/postcodes/:postcode',
    summary: 'Where a full or partial UK postcode is',
    access: accountRoles,
    input: object({ postcode: text(20).label('Postcode') }),
    reply: object({
      postcode: string,
      lat: number,
      lng: number,
      locality: string,
      nation: oneOf(nations),
      isApproximate: flag,
    }),
    refusals: ['bad_postcode'],
  }),
};
