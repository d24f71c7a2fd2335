import { sql } from 'kysely';
import { accrueHoliday } from '#modules/holiday/accrue-holiday';
import type { Context } from '#platform/context';

/**
 * Posts whatever these timesheets' figures differ by from what has been posted, and accrues holiday
 * on it. It works rate by rate, so hours at a charge or minimum wage that has changed are reversed.
 */
export async function postWorkEntries(ctx: Context, timesheetIds: string[]): Promise<void> {
  if (timesheetIds.length === 0) return;
  const { rows } = await sql<{ id: number }>`
    insert into work_entry (tenant_id, timesheet_id, worker_id, provider_id, week_start, minimum_wage_pence,
      charge_pence, paid_minutes, real_minutes, gross_pence, holiday_pence, is_correction, posted_at)
    select t.tenant_id, t.id, t.worker_id, t.provider_id, t.week_start, owed.minimum,
      owed.charge, owed.paid, owed.real, owed.gross, owed.holiday, owed.is_correction, ${ctx.now}
    from timesheet t, lateral (
      select minimum, charge, sum(paid) as paid, sum(real) as real, sum(gross) as gross, sum(holiday) as holiday,
        bool_or(bool_or(posted)) over () as is_correction
      from (
        select t.minimum_wage_pence, t.charge_pence, t.paid_minutes, t.real_minutes, t.gross_pence, t.holiday_pence, false
        union all
        select minimum_wage_pence, charge_pence, -paid_minutes, -real_minutes, -gross_pence, -holiday_pence, true
        from work_entry where timesheet_id = t.id
      ) figures (minimum, charge, paid, real, gross, holiday, posted)
      group by minimum, charge
    ) owed
    where t.id = any(${timesheetIds})
      and (not owed.is_correction or (owed.paid, owed.real, owed.gross) <> (0, 0, 0))
    order by owed.paid < 0
    returning id`.execute(ctx.db);
  await accrueHoliday(
    ctx,
    rows.map((entry) => entry.id),
  );
}
