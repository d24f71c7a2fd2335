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

function digestsOf(ctx: Context, limits: Limit[]): string[] {
  return limits.map(({ key }) => signatureOf(ctx.services.secrets.signingKey, key));
}

/** Counts an attempt in the database, so that every process shares the limit, and refuses past it. */
export async function throttle(ctx: Context, limits: Limit[]): Promise<void> {
  const keys = digestsOf(ctx, limits);
  const { rows } = await sql<{ key: string; count: number }>`
    insert into throttle as t
    select key, 1, now() + make_interval(mins => ${WINDOW_MINUTES}) from unnest(${keys}::text[]) key order by key
    on conflict (key) do update set
      count = case when t.resets_at < now() then 1 else t.count + 1 end,
      resets_at = case when t.resets_at < now() then excluded.resets_at else t.resets_at end
    returning key, count`.execute(ctx.db);
  if (rows.some(({ key, count }) => count > (limits[keys.indexOf(key)]?.attempts ?? 0))) {
    throw tooManyRequests(`Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`);
  }
}

/** Takes back an attempt that turned out to be honest. */
export async function forgive(ctx: Context, limits: Limit[]): Promise<void> {
  for (const key of digestsOf(ctx, limits)) {
    await ctx.db
      .updateTable('throttle')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}
