import { id, instant, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { requestRoutes, RequestSummary } from '@flexshift/contract/requests';
import { describeDays, EVERY_DAY, type Pattern } from '@flexshift/rules/pattern';
import type { Instant } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';

type Schedule = NonNullable<RequestSummary['schedule']>;

interface Row extends Omit<RequestSummary, 'state' | 'schedule'> {
  pattern: Pattern | null;
  cancelledAt: Instant | null;
  firstAt: Instant | null;
  overAt: Instant;
}

export function scheduleOf(pattern: Pattern): Schedule {
  const { startTime, endTime, breakMinutes, until, rotation, weekdays = EVERY_DAY } = pattern;
  return {
    ...{ startTime, endTime, breakMinutes, until },
    days: describeDays(pattern),
    weekdays: rotation ? null : weekdays,
    rotation: rotation ? { on: rotation.on, off: rotation.off } : null,
  };
}

function stateOf(now: Instant, row: Row): RequestSummary['state'] {
  if (row.cancelledAt) return 'cancelled';
  if (row.overAt <= now) return 'completed';
  if (row.firstAt && row.firstAt <= now) return 'inProgress';
  return row.filled < row.needed ? 'open' : 'filled';
}

function summaryOf(now: Instant, row: Row): RequestSummary {
  const { pattern, cancelledAt, firstAt, overAt, ...summary } = row;
  return { ...summary, state: stateOf(now, row), schedule: pattern && scheduleOf(pattern) };
}

/** `chosen` is SQL for rows of `request`. */
async function summarise(
  ctx: Context,
  chosen: RawBuilder<unknown>,
  order = sql`asc`,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select q.id, q.kind, q.urgent, q.pattern, q.cancelled_at, q.ends_at as over_at, ro.name as role_name,
      si.name as site_name, p.company_name, shown.*, totals.*
    from (${chosen}) q
    join role ro on ro.tenant_id = q.tenant_id and ro.id = q.role_id
    join site si on si.id = q.site_id join provider p on p.id = q.provider_id
    cross join lateral (
      select starts_at, ends_at, headcount + moved_places as headcount from shift where request_id = q.id
      order by cancelled_at is not null, ends_at <= ${ctx.now}, abs(extract(epoch from starts_at - ${ctx.now})) limit 1
    ) shown cross join lateral (
      select count(*) as shift_count, min(starts_at) as first_at,
        coalesce(case when q.kind = 'hub' then max(filled) else sum(filled) filter (where counts) end, 0) as filled,
        coalesce(case when q.kind = 'hub' then max(headcount) else sum(headcount) filter (where counts) end, 0) as needed
      from (select *, ends_at > ${ctx.now} or q.ends_at <= ${ctx.now} as counts
        from shift where request_id = q.id and cancelled_at is null) live
    ) totals
    order by q.ends_at ${order}, q.id ${order}`.execute(ctx.db);
  return rows;
}

export async function summariseRequest(ctx: Context, requestId: string): Promise<RequestSummary> {
  const [row] = await summarise(ctx, sql`select * from request where id = ${requestId}`);
  return summaryOf(ctx.now, row as Row);
}

/** Soonest to finish first, or for the past the latest. */
export async function listRequests(
  ctx: Context,
  { view = 'upcoming', providerId, ...paging }: InputOf<typeof requestRoutes.list>,
): Promise<Page<RequestSummary>> {
  const [order, beyond] = view === 'past' ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const after = readCursor(paging, [instant, id]);
  const conditions = [
    sql`tenant_id = ${ctx.tenantId}`,
    view === 'past' ? sql`ends_at <= ${ctx.now}` : sql`ends_at > ${ctx.now}`,
    view === 'longTerm' && sql`kind = 'longTerm'`,
    ctx.actor?.orgId && sql`provider_id = ${ctx.actor.orgId}`,
    providerId && sql`provider_id = ${providerId}`,
    after && sql`(ends_at, id) ${beyond} (${after[0]}, ${after[1]})`,
  ].filter(Boolean);
  const rows = await summarise(
    ctx,
    sql`select * from request where ${sql.join(conditions, sql` and `)}
      order by ends_at ${order}, id ${order} limit ${fetchSize(paging)}`,
    order,
  );
  const { items, nextCursor } = pageOf(rows, paging, (row) => [row.overAt, row.id]);
  return { items: items.map((row) => summaryOf(ctx.now, row)), nextCursor };
}
