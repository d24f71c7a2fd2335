import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

/**
 * Reads thousands of rows as one JSON array a column, which costs the database and this process
 * far less than rows do. `source` is what follows `from`, and `prefix` any `with` clause.
 */
export async function readMany<Row>(
  db: Db,
  columns: Record<keyof Row, RawBuilder<unknown>>,
  source: RawBuilder<unknown>,
  prefix: RawBuilder<unknown> = sql``,
): Promise<Row[]> {
  const names = Object.keys(columns) as (keyof Row)[];
  const arrays = names.map((name) => sql`array_to_json(array_agg(${columns[name]}))`);
  const { rows } = await sql<{
    values: Row[keyof Row][][];
  }>`${prefix} select json_build_array(${sql.join(arrays)}) as values from ${source} having count(*) > 0`.execute(
    db,
  );
  const values = rows[0]?.values ?? [];
  // Copies of one object share its layout. Built a field at a time, each would be a slow dictionary.
  const blank = Object.fromEntries(names.map((name) => [name, null])) as Row;
  const found = (values[0] ?? []).map(() => ({ ...blank }));
  for (const [column, name] of names.entries())
    values[column]?.forEach((value, at) => ((found[at] as Row)[name] = value));
  return found;
}
