import pLimit, { type LimitFunction } from 'p-limit';
import type { Context, Services } from '#platform/context';

const queues = new WeakMap<Services, LimitFunction>();

/** Searches take turns on half of the connections, so that a rush of them leaves some for claims. */
export function inSearchQueue<Result>(
  { db, services }: Context,
  query: () => Promise<Result>,
): Promise<Result> {
  // A transaction has its connection already, and those in the queue may be waiting for it.
  if (db.isTransaction) return query();
  const queue =
    queues.get(services) ?? pLimit(Math.floor(services.settings.DATABASE_POOL_SIZE / 2));
  queues.set(services, queue);
  return queue(query);
}
