import type { Insertable } from 'kysely';
import type { Db, Tables } from './schema';

// PostgreSQL takes 65,535 parameters in a statement.
const ROWS_PER_STATEMENT = 1000;

/** Inserts any number of rows, none included. */
export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(from, from + ROWS_PER_STATEMENT) as never)
      .execute();
  }
}
