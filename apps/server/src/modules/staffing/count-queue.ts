import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { URGENT_LEVEL } from './review-staffing';

/** The shifts that keep `staffing st` in the queue. They are read live, so a request leaves the moment it fills. */
export function queuedShifts({ now }: Context): RawBuilder<unknown> {
  return sql`shift s where s.request_id = st.request_id and s.is_open and case st.risk_level
    when ${URGENT_LEVEL} then s.starts_at < st.urgent_until and s.ends_at > ${now} else s.starts_at > ${now} end`;
}

export async function countStaffingQueue(
  ctx: Context,
): Promise<{ urgent: number; atRisk: number }> {
  return ctx.db
    .selectFrom('staffing as st')
    .select([
      sql<number>`count(*) filter (where risk_level = ${URGENT_LEVEL})`.as('urgent'),
      sql<number>`count(*) filter (where risk_level < ${URGENT_LEVEL})`.as('atRisk'),
    ])
    .where('tenantId', '=', ctx.tenantId)
    .where('riskLevel', 'is not', null)
    .where(sql<boolean>`exists (select from ${queuedShifts(ctx)})`)
    .executeTakeFirstOrThrow();
}
