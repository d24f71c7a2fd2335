import { sql } from 'kysely';
import { SetupError } from '../refusal';
import type { Database } from './database';
import { applyIsolation } from './isolation';
import type { Db } from './schema';
import { inTransaction, lockNamed } from './transaction';

const SCHEMA_LOCK = 'migrate';

/** SQL by name, in the order that it runs. */
export type Migrations = Record<string, string>;

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select where to_regclass('migration') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from migration order by name`.execute(
    db,
  );
  return rows.map((row) => row.name);
}

/** Makes racing processes take turns at a schema change that runs on connections of its own. */
export function inSchemaTurn<Result>(
  database: Database,
  change: () => Promise<Result>,
): Promise<Result> {
  if (database.isEmbedded) return change();
  return inTransaction(database, (tx) => lockNamed(tx, SCHEMA_LOCK).then(change));
}

/** Call it in a transaction: schema changes then land together, and racing processes take turns. */
export async function migrate({ db }: { db: Db }, migrations: Migrations): Promise<void> {
  await lockNamed({ db }, SCHEMA_LOCK);
  await sql`create table if not exists migration (name text primary key)`.execute(db);
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !(name in migrations))) {
    throw new SetupError(
      'This database was written by a newer flexshift. Upgrade before starting it.',
    );
  }
  const pending = Object.entries(migrations).filter(([name]) => !applied.includes(name));
  for (const [name, statements] of pending) {
    await sql.raw(statements).execute(db);
    await sql`insert into migration values (${name})`.execute(db);
  }
  if (pending.length > 0) await applyIsolation(db);
}
