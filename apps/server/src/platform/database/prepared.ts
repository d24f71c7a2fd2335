import { CompiledQuery } from 'kysely';
import pg from 'pg';
import type { Db } from './schema';

// Each connection keeps every prepared plan, so their number is bounded.
const MAX_PREPARED = 300;
const statementNames = new Map<string, string>();

/** Runs SQL that is planned once on each connection. For hot paths. */
export async function queryPrepared<Row>(
  db: Db,
  text: string,
  values: readonly unknown[],
): Promise<Row[]> {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, [...values]))).rows;
}

/** Kysely cannot name a statement, so the client does it by the statement's text. */
export class PreparingClient extends pg.Client {
  override query(text: unknown, ...rest: unknown[]): never {
    const name = statementNames.get(text as string);
    return Reflect.apply(super.query, this, [name ? { name, text } : text, ...rest]) as never;
  }
}
