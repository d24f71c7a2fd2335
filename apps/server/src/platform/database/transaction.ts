import { sql } from 'kysely';
import type pg from 'pg';
import type { Db } from './schema';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

export function isDatabaseError(error: unknown, code: string): error is pg.DatabaseError {
  return error instanceof Error && (error as pg.DatabaseError).code === code;
}

async function inSavepoint<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  await sql`savepoint nested`.execute(db);
  try {
    const result = await work();
    await sql`release nested`.execute(db);
    return result;
  } catch (error) {
    await sql`rollback to nested; release nested`.execute(db);
    throw error;
  }
}

/** All or nothing, and safe to nest. A deadlock's loser runs again, so keep outside effects out of it. */
export async function inTransaction<Ctx extends { db: Db }, Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return inSavepoint(ctx.db, () => work(ctx));
  for (let attempt = 1; ; attempt++) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      if (!isDatabaseError(error, DEADLOCK) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Waits for a named lock, which the transaction then holds until it ends. */
export async function lockNamed({ db }: { db: Db }, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
