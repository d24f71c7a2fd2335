import { sql } from 'kysely';
import type { Context } from './context';
import { tooManyRequests } from './refusal';
import { signatureOf } from './secrets';

export interface Limit {
  /** What is counted, such as an email with an address. Only its digest is stored. */
  key: string;
  attempts: number;
}

const WINDOW_MINUTES = 15;

function storedKeyOf(ctx: Context, { key }: Limit): string {
  return signatureOf(ctx.services.secrets.signingKey, key);
}

/**
 * Counts an attempt in the database, so that every process shares the limits, and refuses past one.
 * List the narrowest first: what it refuses does not use up the rest, which other people share.
 */
export async function throttle(ctx: Context, limits: Limit[]): Promise<void> {
  for (const limit of limits) {
    const { rows } = await sql<{ count: number }>`
      insert into throttle as t
      values (${storedKeyOf(ctx, limit)}, 1, now() + make_interval(mins => ${WINDOW_MINUTES}))
      on conflict (key) do update set
        count = case when t.resets_at < now() then 1 else t.count + 1 end,
        resets_at = case when t.resets_at < now() then excluded.resets_at else t.resets_at end
      where t.resets_at < now() or t.count < ${limit.attempts}
      returning count`.execute(ctx.db);
    if (rows.length === 0)
      throw tooManyRequests(`Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`);
  }
}

/** Takes back an attempt that turned out to be honest. */
export async function forgive(ctx: Context, limits: Limit[]): Promise<void> {
  for (const limit of limits) {
    await ctx.db
      .updateTable('throttle')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('key', '=', storedKeyOf(ctx, limit))
      .execute();
  }
}
