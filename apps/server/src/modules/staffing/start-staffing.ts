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
  await sql`
    insert into staffing (request_id, tenant_id, hard_reason, uplift_cap_pence, urgent_until, risk_level, risk_score, review_at)
    select id, tenant_id, ${hardToStaff || upliftCapPence > 0 ? flaggedBy(ctx) : null}, ${upliftCapPence},
      case when urgent then (select min(starts_at) + interval '23 hours' from shift where request_id = q.id) end,
      case when urgent then ${URGENT_LEVEL}::smallint end, extract(epoch from created_at) * 1000, ${ctx.now}
    from request q where id = any(${requestIds}) and kind <> 'hub'
    on conflict do nothing`.execute(ctx.db);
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
