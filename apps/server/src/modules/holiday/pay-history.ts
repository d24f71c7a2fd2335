import { LOOK_BACK_WEEKS } from '@flexshift/rules/holiday/average-pay';
import type { PayHistory } from '@flexshift/rules/holiday/weekly-run';
import { bandOn, minimumWageOn } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { notFound } from '#platform/refusal';

interface Row extends Omit<PayHistory, 'fallbackHourlyPence'> {
  id: string;
  dob: PlainDate;
  lastRatePence: number;
}

/** SQL for an `absence` row that a run has yet to accrue in full. */
export const STILL_ACCRUING = sql<boolean>`(accrued_through >= ends_on) is not true`;

/** The weeks that averages need, for pricing this week's leave or any later. */
export async function loadPayHistories(
  ctx: Context,
  workerIds: string[],
  weekStart: PlainDate,
): Promise<Map<string, PayHistory>> {
  const { minimumWages } = await loadPayTables(ctx);
  const today = ukDateOf(ctx.now);
  const { rows } = await sql<Row>`
    select w.id, w.dob, w.nation,
      coalesce((select base_pay_pence from timesheet where worker_id = w.id order by work_date desc limit 1),
        w.own_pay_pence, 0) as last_rate_pence,
      (select min(week_start) from holiday_week where worker_id = w.id) as first_week,
      (select coalesce(json_agg(json_build_object('weekStart', week_start, 'paidMinutes', paid_minutes,
          'payPence', pay_pence, 'holidayPence', holiday_pence)), '[]')
        from holiday_week where worker_id = w.id and week_start >= away.since - ${7 * (LOOK_BACK_WEEKS + 1)}::int) as weeks,
      away.absences
    from worker w, lateral (
      select least(${weekStart}::date, min(starts_on) filter (where ${STILL_ACCRUING})) as since,
        coalesce(json_agg(json_build_object('id', id, 'startsOn', starts_on, 'endsOn', ends_on,
          'accruedThrough', accrued_through) order by starts_on), '[]') as absences
      from absence where worker_id = w.id
    ) away
    where w.id = any(${workerIds}) and w.tenant_id = ${ctx.tenantId}`.execute(ctx.db);
  return new Map(
    rows.map(({ id, dob, lastRatePence, ...history }) => {
      const minimum = minimumWageOn(minimumWages, bandOn(dob, today), today);
      return [id, { ...history, fallbackHourlyPence: Math.max(lastRatePence, minimum + 1) }];
    }),
  );
}

export async function loadPayHistory(
  ctx: Context,
  workerId: string,
  weekStart: PlainDate,
): Promise<PayHistory> {
  const history = (await loadPayHistories(ctx, [workerId], weekStart)).get(workerId);
  if (!history) throw notFound('person');
  return history;
}
