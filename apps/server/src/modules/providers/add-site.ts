import { resolvePostcode } from '#modules/postcodes/resolve-postcode';
import type { Context } from '#platform/context';

export interface NewSite {
  name: string;
  postcode: string;
  address?: string;
}

/** Gives the site's id. */
export async function addSite(ctx: Context, providerId: string, site: NewSite): Promise<string> {
  const { postcode, locality, nation, lat, lng } = await resolvePostcode(ctx, site.postcode);
  const { id } = await ctx.db
    .insertInto('site')
    .values({
      tenantId: ctx.tenantId,
      providerId,
      name: site.name,
      address: site.address,
      postcode,
      locality,
      nation,
      lat,
      lng,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
