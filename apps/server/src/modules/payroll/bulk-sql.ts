import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/schema';

// A run moves millions of values, and the driver's handling of each would be most of its cost.

/** Narrows a read to a batch, whose ids are in order. It costs less to plan than the ids do. */
export function withinBatch(workerIds: string[]): RawBuilder<boolean> {
  return sql`worker_id between ${workerIds[0]} and ${workerIds.at(-1)}`;
}

/** Fetches the rows of the common table expression `found` as one JSON value. Name its columns in camel case. */
export async function readFound<Row>(db: Db, withFound: RawBuilder<unknown>): Promise<Row[]> {
  const { rows } = await sql<{
    found: Row[] | null;
  }>`${withFound} select json_agg(found) as found from found`.execute(db);
  return rows[0]?.found ?? [];
}
