import { CompiledQuery } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context, Services } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import type { Db } from '#platform/database/schema';
import type { Statement } from './search-statement';

// Filters combine into thousands of statements, which must not crowd out the other prepared ones.
const MAX_PREPARED_SHAPES = 150;
const preparedShapes = new Set<string>();

const queues = new WeakMap<Services, LimitFunction>();

/** Searches get half of the connections, so that a rush of them leaves some for claims. */
function queueOf(services: Services): LimitFunction {
  const queue =
    queues.get(services) ?? pLimit(Math.floor(services.settings.DATABASE_POOL_SIZE / 2));
  queues.set(services, queue);
  return queue;
}

async function runOn<Row>(db: Db, { text, values }: Statement): Promise<Row[]> {
  if (preparedShapes.size < MAX_PREPARED_SHAPES) preparedShapes.add(text);
  return preparedShapes.has(text)
    ? queryPrepared<Row>(db, text, values)
    : (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

export function runSearch<Row>({ db, services }: Context, statement: Statement): Promise<Row[]> {
  // A transaction has its connection already.
  if (db.isTransaction) return runOn(db, statement);
  if (services.replica) return runOn(services.replica, statement);
  return queueOf(services)(() => runOn<Row>(db, statement));
}
