import { sql } from 'kysely';
import type { Events } from './events';
import type { Db } from './schema';

/** Either engine, opened. */
export interface Database {
  db: Db;
  replica: Db | null;
  events: Events;
  isEmbedded: boolean;
  close(): Promise<void>;
}

/** Reclaims space, refreshes the planner's statistics and shortens crash recovery. */
export async function tidy(db: Db): Promise<void> {
  await sql`vacuum analyze`.execute(db);
  await sql`checkpoint`.execute(db);
}
