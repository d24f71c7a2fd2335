import { sql } from 'kysely';
import { SetupError } from '../refusal';
import { applyIsolation } from './isolation';
import type { Db } from './schema';
import { lockNamed } from './transaction';

/** SQL by name, in the order that it runs. */
export type Migrations = Record<string, string>;

export async function appliedMigrations(db: Db): Promise<string[]> {
  await sql`create table if not exists migration (name text primary key)`.execute(db);
  const { rows } = await sql<{ name: string }>`select name from migration order by name`.execute(
    db,
  );
  return rows.map((row) => row.name);
}

/** Call it in a transaction: schema changes then land together, and racing processes take turns. */
export async function migrate({ db }: { db: Db }, migrations: Migrations): Promise<void> {
  await lockNamed({ db }, 'migrate');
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
