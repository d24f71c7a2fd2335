import { postcodeRoutes } from '@flexshift/contract/postcodes';
import { handle, type Module } from '#platform/module';
import { findExact, requireDistrict } from './resolve-postcode';

export const postcodes: Module = {
  handlers: [
    handle(postcodeRoutes.get, async (ctx, { postcode }) => {
      const place = requireDistrict(postcode);
      const exact = await findExact(ctx, place.postcode);
      return { ...place, ...exact, isApproximate: !exact };
    }),
  ],
};
