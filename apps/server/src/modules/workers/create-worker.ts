import type { Insertable } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { homeOf } from './home-of';

export type NewWorker = Omit<Insertable<Tables['worker']>, 'tenantId' | 'createdAt'>;

/** Gives the worker's id. */
export async function createWorker(ctx: Context, worker: NewWorker): Promise<string> {
  const home = await homeOf(ctx, worker.postcode);
  const { id } = await ctx.db
    .insertInto('worker')
    .values({ ...worker, ...home, tenantId: ctx.tenantId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
