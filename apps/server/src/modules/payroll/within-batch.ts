import { sql, type RawBuilder } from 'kysely';

/** Narrows a read to a batch, whose ids are in order. It costs less to plan than the ids do. */
export function withinBatch(workerIds: string[]): RawBuilder<boolean> {
  return sql`worker_id between ${workerIds[0]} and ${workerIds.at(-1)}`;
}
