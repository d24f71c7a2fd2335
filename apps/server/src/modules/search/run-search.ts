import { CompiledQuery } from 'kysely';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import type { Db } from '#platform/database/schema';
import { inSearchQueue } from './search-queue';
import type { Statement } from './search-statement';

// Filters combine into thousands of statements, which must not crowd out the other prepared ones.
const MAX_PREPARED_SHAPES = 150;
const preparedShapes = new Set<string>();

async function runOn<Row>(db: Db, { text, values }: Statement): Promise<Row[]> {
  if (preparedShapes.size < MAX_PREPARED_SHAPES) preparedShapes.add(text);
  return preparedShapes.has(text)
    ? queryPrepared<Row>(db, text, values)
    : (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

export function runSearch<Row>(ctx: Context, statement: Statement): Promise<Row[]> {
  const { replica } = ctx.services;
  return replica && !ctx.db.isTransaction
    ? runOn(replica, statement)
    : inSearchQueue(ctx, () => runOn<Row>(ctx.db, statement));
}
