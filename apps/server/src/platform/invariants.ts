import { sql } from 'kysely';
import type { Db } from './database/schema';
import type { Module } from './module';

/** Names each invariant that does not hold, with how many rows break it. */
export async function brokenInvariants(db: Db, modules: Module[]): Promise<string[]> {
  const faults: string[] = [];
  for (const { name, query } of modules.flatMap((module) => module.invariants ?? [])) {
    const { rows } = await sql.raw<{ broken: number }>(query).execute(db);
    if (rows[0]?.broken) faults.push(`${name}: broken by ${rows[0].broken}`);
  }
  return faults;
}
