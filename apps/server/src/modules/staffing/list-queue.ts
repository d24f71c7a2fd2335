import { id, number, wholeNumber, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { QueueItem, staffingRoutes } from '@flexshift/contract/staffing';
import { riskLevels, type RiskLevel } from '@flexshift/rules/ladder';
import { sql } from 'kysely';
import { titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { queuedShifts } from './count-queue';
import { URGENT_LEVEL } from './review-staffing';

type Row = Omit<QueueItem, 'level' | 'title'> & {
  riskLevel: number;
  riskScore: number;
  roleName: string;
  siteName: string;
};

export async function listQueue(
  ctx: Context,
  input: InputOf<typeof staffingRoutes.queue>,
): Promise<Page<QueueItem>> {
  const after = readCursor<[number, number, string]>(input, [
    wholeNumber(0, URGENT_LEVEL),
    number,
    id,
  ]);
  const { rows } = await sql<Row>`
    select top.*, r.name as role_name, site.name as site_name, site.locality, p.company_name
    from (
      select st.request_id as id, risk_level, risk_score, gaps.*, hard_reason is not null as hard_to_staff,
        escalated_at is not null and risk_level = ${URGENT_LEVEL} as escalated, coalesce(step = 'coordinator', false) as with_coordinator
      from staffing st, lateral (
        select s.id as first_gap_id, starts_at, ends_at, sum(headcount - filled) over () as open_places
        from ${queuedShifts(ctx)} order by starts_at limit 1
      ) gaps
      where st.tenant_id = ${ctx.tenantId}
        and risk_level between ${input.only === 'urgent' ? URGENT_LEVEL : 0} and ${input.only === 'atRisk' ? URGENT_LEVEL - 1 : URGENT_LEVEL}
        and ${after ? sql`(risk_level, risk_score, request_id) < (${sql.join(after)})` : sql`true`}
      order by risk_level desc, risk_score desc, request_id desc limit ${fetchSize(input)}
    ) top
    join request q on q.id = top.id
    join site on site.id = q.site_id
    join provider p on p.id = q.provider_id
    join role r on r.tenant_id = q.tenant_id and r.id = q.role_id
    order by risk_level desc, risk_score desc, top.id desc`.execute(ctx.db);
  const { items, nextCursor } = pageOf(rows, input, (row) => [
    row.riskLevel,
    row.riskScore,
    row.id,
  ]);
  return {
    nextCursor,
    items: items.map(({ riskLevel, riskScore, roleName, siteName, ...item }) => ({
      ...item,
      level: riskLevels[riskLevel] as RiskLevel,
      title: titleOf({ roleName, siteName }),
    })),
  };
}
