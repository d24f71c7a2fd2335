import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { blocksNextRun } from './runs';
import type { RunRow } from './tables';

/**
 * The week to draft next, if any up to `lastWeek` can be. After a gap it is the first with unpaid
 * work or leave, because weeks that were run together would be taxed as one.
 */
export async function nextWeekToDraft(
  ctx: Context,
  latest: RunRow | undefined,
  lastWeek: PlainDate,
): Promise<PlainDate | null> {
  const firstWeek = latest ? addDays(latest.weekStart, 7) : null;
  if ((latest && blocksNextRun(latest)) || (firstWeek && firstWeek > lastWeek)) return null;
  if (firstWeek === lastWeek) return lastWeek;
  const { rows } = await sql<{ week: PlainDate }>`
    select greatest(${firstWeek}::date, least(${lastWeek}::date,
      (select min(week_start) from work_entry where tenant_id = ${ctx.tenantId} and payroll_run_id is null),
      (select min(week_start) from timesheet where tenant_id = ${ctx.tenantId} and state <> 'approved'),
      (select date_trunc('week', min(date))::date from leave_day where tenant_id = ${ctx.tenantId} and run_id is null and not prepaid),
      (select date_trunc('week', min(starts_at) at time zone 'Europe/London')::date
        from booking where tenant_id = ${ctx.tenantId} and state = 'checkedIn')
    )) as week`.execute(ctx.db);
  return rows[0]?.week ?? null;
}
