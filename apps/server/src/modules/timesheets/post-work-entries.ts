import { sql } from 'kysely';
import { accrueHoliday } from '#modules/holiday/accrue-holiday';
import type { Context } from '#platform/context';

/** Posts whatever these timesheets' figures differ by from what has been posted, and accrues holiday on it. */
export async function postWorkEntries(ctx: Context, timesheetIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: number }>`
    insert into work_entry (tenant_id, timesheet_id, worker_id, provider_id, week_start, minimum_wage_pence,
      paid_minutes, real_minutes, gross_pence, holiday_pence, is_correction, posted_at)
    select t.tenant_id, t.id, t.worker_id, t.provider_id, t.week_start, t.minimum_wage_pence,
      t.paid_minutes - posted.paid, t.real_minutes - posted.real, t.gross_pence - posted.gross,
      t.holiday_pence - posted.holiday, posted.entries > 0, ${ctx.now}
    from timesheet t, lateral (
      select count(*) as entries, coalesce(sum(paid_minutes), 0) as paid, coalesce(sum(real_minutes), 0) as real,
        coalesce(sum(gross_pence), 0) as gross, coalesce(sum(holiday_pence), 0) as holiday
      from work_entry where timesheet_id = t.id
    ) posted
    where t.id = any(${timesheetIds}) and (posted.entries = 0
      or (t.paid_minutes, t.real_minutes, t.gross_pence) <> (posted.paid, posted.real, posted.gross))
    returning id`.execute(ctx.db);
  await accrueHoliday(
    ctx,
    rows.map((entry) => entry.id),
  );
}
