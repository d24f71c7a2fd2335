import type { Adjustment, WeekDue } from '@flexshift/rules/payroll/gross-pay';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { sql, type RawBuilder } from 'kysely';
import { workersOwedHoliday } from '#modules/holiday/run-holiday';
import type { Context } from '#platform/context';
import { arrayOf } from '#platform/database/array-of';
import { readMany } from '#platform/database/read-many';
import type { RunRow } from './tables';

// What a run has to pay. A draft only reads it. Approval claims it in the statement that reads
// it, so what is marked as paid is exactly what was priced.

export type Purpose = 'draft' | 'approval';

export interface DueWork extends WeekDue {
  workerId: string;
  weekStart: PlainDate;
  paidMinutes: number;
  realMinutes: number;
  holidayPence: number;
}

export interface DueAdjustment extends Adjustment {
  id: string;
  workerId: string;
}

/** Everyone who may belong in the run, or is in its draft, in id order. */
export async function workersDue(ctx: Context, { id, weekStart }: RunRow): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`
    select array_to_json(array(select worker_id from (
      select worker_id from work_entry
      where tenant_id = ${ctx.tenantId} and payroll_run_id is null and week_start <= ${weekStart}
      union select worker_id from pay_adjustment where tenant_id = ${ctx.tenantId} and payroll_run_id is null
      union select worker_id from pay_line where run_id = ${id}
      union select unnest(${await workersOwedHoliday(ctx, weekStart)}::uuid[])
      -- Opting out of the pension may be owed a refund.
      union select worker_id from pay_detail d where tenant_id = ${ctx.tenantId} and pension_choice = 'out'
        and 'member' = (select pension_status from pay_line
          where worker_id = d.worker_id and week_start < ${weekStart} order by week_start desc limit 1)
    ) due order by worker_id)) as ids`.execute(ctx.db);
  return rows[0]?.ids ?? [];
}

function unpaid(
  table: 'work_entry' | 'pay_adjustment',
  run: RunRow,
  purpose: Purpose,
  wanted: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const where = sql`where tenant_id = ${run.tenantId} and payroll_run_id is null and ${wanted}`;
  return purpose === 'draft'
    ? sql`select * from ${sql.table(table)} ${where}`
    : sql`update ${sql.table(table)} set payroll_run_id = ${run.id} ${where} returning *`;
}

const PAY_AND_MINIMUM = sql`sum(gross_pence) as pence, sum(real_minutes * (minimum_wage_pence + 1)) as minimum`;

// The highest that a week's minimum has stood after any run.
const MOST_PAID_FOR = sql`(select coalesce(max(so_far), 0) from (
  select sum(sum(real_minutes * (minimum_wage_pence + 1))) over (order by min(id)) as so_far from work_entry
  where worker_id = w.worker_id and week_start = w.week_start and payroll_run_id is not null
  group by payroll_run_id) runs)`;

/** A row for each worker and pay week. Only a week before the run's own can have been paid in part. */
export function loadDueWork(
  ctx: Context,
  run: RunRow,
  workerIds: string[],
  purpose: Purpose,
): Promise<DueWork[]> {
  const wanted = sql`worker_id = any(${arrayOf('uuid', workerIds)}) and week_start <= ${run.weekStart}`;
  return readMany<DueWork>(
    ctx.db,
    {
      workerId: sql`worker_id`,
      weekStart: sql`week_start`,
      paidMinutes: sql`paid_minutes`,
      realMinutes: sql`real_minutes`,
      workPence: sql`w.pence`,
      holidayPence: sql`holiday_pence`,
      minimumPenceMinutes: sql`w.minimum`,
      earlierWorkPence: sql`coalesce(earlier.pence, 0)`,
      earlierMinimumPenceMinutes: sql`coalesce(earlier.minimum, 0)`,
      cutPenceMinutes: sql`case when earlier.minimum is null then 0 else ${MOST_PAID_FOR} - earlier.minimum end`,
    },
    sql`(
      select worker_id, week_start, sum(paid_minutes) as paid_minutes, sum(real_minutes) as real_minutes,
        sum(holiday_pence) as holiday_pence, ${PAY_AND_MINIMUM}
      from due group by worker_id, week_start
    ) w, lateral (
      select ${PAY_AND_MINIMUM} from work_entry where w.week_start < ${run.weekStart}
        and worker_id = w.worker_id and week_start = w.week_start and payroll_run_id is not null
    ) earlier`,
    sql`with due as (${unpaid('work_entry', run, purpose, wanted)})`,
  );
}

export async function loadDueAdjustments(
  ctx: Context,
  run: RunRow,
  workerIds: string[],
  purpose: Purpose,
): Promise<DueAdjustment[]> {
  const { rows } = await sql<DueAdjustment>`
    with due as (${unpaid('pay_adjustment', run, purpose, sql`worker_id = any(${arrayOf('uuid', workerIds)})`)})
    select id, worker_id, kind, pence from due order by created_at, id`.execute(ctx.db);
  return rows;
}
