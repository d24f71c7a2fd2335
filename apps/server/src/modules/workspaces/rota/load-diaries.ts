import { AVERAGING_WEEKS, REST_WEEKS } from '@flexshift/rules/eligibility/facts';
import type { Instant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { LIVE_STATES, loadWorkerFacts, type KnownWorker } from '#modules/bookings/facts';
import type { Context } from '#platform/context';

/**
 * Facts for checking these people's drafts. Only the 48-hour average needs months of bookings, and
 * it cannot be broken unless some week is longer than that, so the others get the nearest weeks alone.
 */
export async function loadDiaries(
  ctx: Context,
  workerIds: string[],
  from: Instant,
  to: Instant,
): Promise<KnownWorker[]> {
  const margin = sql`make_interval(weeks => ${AVERAGING_WEEKS})`;
  // It errs towards long: breaks are counted, and an hour is allowed for a change of the clocks.
  const { rows } = await sql<{ workerId: string }>`
    select distinct worker_id from (
      select worker_id, starts_at, ends_at from booking where state in ${sql.raw(LIVE_STATES)}
      union all select worker_id, starts_at, ends_at from rota_draft
    ) work
    where worker_id = any(${workerIds})
      and starts_at between ${from}::timestamptz - ${margin} and ${to}::timestamptz + ${margin}
    group by worker_id, date_trunc('week', starts_at at time zone 'Europe/London')
    having sum(ends_at - starts_at) > interval '47 hours'`.execute(ctx.db);
  const busy = rows.map((row) => row.workerId);
  const others = workerIds.filter((id) => !busy.includes(id));
  return [
    ...(busy.length > 0 ? await loadWorkerFacts(ctx, busy, from, to) : []),
    ...(await loadWorkerFacts(ctx, others, from, to, REST_WEEKS)),
  ];
}
