import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { notFound } from '#platform/refusal';

export type Worker = Selectable<Tables['worker']>;

function selectWorker(ctx: Context, id: string): SelectQueryBuilder<Tables, 'worker', Worker> {
  return ctx.db
    .selectFrom('worker')
    .selectAll()
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId);
}

export function findWorker(ctx: Context, id: string): Promise<Worker> {
  return selectWorker(ctx, id).executeTakeFirstOrThrow(() => notFound('person'));
}

/** Holds the worker until the transaction ends. */
export function lockWorker(ctx: Context, id: string): Promise<Worker> {
  return selectWorker(ctx, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('person'));
}
