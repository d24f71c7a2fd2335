import { URGENT_SPAN_MINUTES } from '@flexshift/rules/ladder';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import { reviewStaffing, URGENT_LEVEL } from './review-staffing';

export interface StaffingTerms {
  upliftCapPence?: number;
  hardToStaff?: boolean;
}

export function flaggedBy({ actor }: Context): string {
  return actor?.role === 'coordinator' ? 'Flagged by a coordinator.' : 'Flagged by the provider.';
}

export async function watchRequests(
  ctx: Context,
  requestIds: string[],
  { upliftCapPence = 0, hardToStaff }: StaffingTerms = {},
): Promise<void> {
  const reason = hardToStaff || upliftCapPence > 0 ? flaggedBy(ctx) : null;
  // One that is already watched has been brought forward.
  await sql`
    insert into staffing as st (request_id, tenant_id, hard_reason, uplift_cap_pence, urgent_at, urgent_until, risk_level, risk_score, review_at)
    select q.id, q.tenant_id, ${reason}, ${upliftCapPence}, urgency.*, ${Date.parse(ctx.now)}, ${ctx.now}
    from request q left join lateral (
      select ${ctx.now}::timestamptz, starts_at + make_interval(mins => ${URGENT_SPAN_MINUTES}), ${URGENT_LEVEL}::smallint from shift
      where q.urgent and request_id = q.id and cancelled_at is null and starts_at > ${ctx.now} order by starts_at limit 1
    ) urgency on true
    where q.id = any(${requestIds}) and q.kind <> 'hub'
    on conflict (request_id) do update set (opened, escalated_at, urgent_at, urgent_until, risk_level, risk_score, review_at) =
      (false, null, excluded.urgent_at, excluded.urgent_until, excluded.risk_level, excluded.risk_score, excluded.review_at)
    where excluded.urgent_until is not null and excluded.urgent_until is distinct from st.urgent_until`.execute(
    ctx.db,
  );
}

/** Call it in the transaction that posts the requests. The pushes and the ladder follow once that commits. */
export async function startStaffing(
  ctx: Context,
  requestIds: string[],
  terms: StaffingTerms = {},
): Promise<void> {
  await watchRequests(ctx, requestIds, terms);
  await queueTask(ctx, reviewStaffing, {});
}
