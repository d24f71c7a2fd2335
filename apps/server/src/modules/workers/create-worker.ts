import type { Insertable } from 'kysely';
import { resolvePostcode } from '#modules/postcodes/resolve-postcode';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';

export type NewWorker = Omit<Insertable<Tables['worker']>, 'tenantId' | 'createdAt'>;

/** Gives the worker's id. */
export async function createWorker(ctx: Context, worker: NewWorker): Promise<string> {
  const place = worker.postcode ? await resolvePostcode(ctx, worker.postcode) : null;
  const home = place && {
    postcode: place.postcode,
    lat: place.lat,
    lng: place.lng,
    nation: place.nation,
  };
  const { id } = await ctx.db
    .insertInto('worker')
    .values({ ...worker, ...home, tenantId: ctx.tenantId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
