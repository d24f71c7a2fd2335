import type { Payday, Payee } from '@flexshift/rules/payroll/deductions';
import { firstPayWeekOf } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, DAY } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { unseal } from '#modules/pay-details/sealed';
import type { Context } from '#platform/context';
import { arrayOf } from '#platform/database/array-of';
import { notFound } from '#platform/refusal';
import { readFound, withinBatch } from './bulk-sql';
import { firstOpenWeek, latestRun } from './runs';
import { loadPayday } from './settings';

export interface KnownPayee extends Payee {
  workerId: string;
  hasBank: boolean;
  hasNewBank: boolean;
  owedPence: number;
  leftOn: PlainDate | null;
}

/** Each worker's details as they stand for a week's run, with what their last payslip carried forward. */
export async function loadPayees(
  ctx: Context,
  weekStart: PlainDate,
  { payDate, taxYear }: Payday,
  workerIds: string[],
): Promise<KnownPayee[]> {
  const yearsFirstWeek = firstPayWeekOf(taxYear);
  const rows = await readFound<KnownPayee & { sealedStarter: string | null }>(
    ctx.db,
    sql`with found as (
    select w.id as "workerId", w.dob, null as starter, d.sealed_starter as "sealedStarter", n.notice,
      d.student_loan_plan as "studentLoanPlan", d.has_postgraduate_loan is true as "hasPostgraduateLoan",
      d.is_apprentice is true as "isApprentice", d.sealed_bank is not null as "hasBank",
      (d.bank_changed_at > ${addMinutes(ctx.now, -7 * DAY)}) is true as "hasNewBank",
      d.pension_choice as "pensionChoice", d.pension_chosen_on as "pensionChosenOn",
      coalesce(l.pension_status, 'none') as "pensionStatus", l.pension_date as "pensionDate",
      coalesce(l.owed_pence, 0) as "owedPence",
      case when l.week_start >= ${yearsFirstWeek} then l.taxable_to_date_pence else 0 end as "taxableToDatePence",
      case when l.week_start >= ${yearsFirstWeek} then l.tax_to_date_pence else 0 end as "taxToDatePence",
      (w.status = 'left' and l.left_on = w.left_on) is true as "isPaidAfterLeaving",
      case when w.status = 'left' and w.left_on <= ${payDate} then (
        select w.left_on where not exists (select from timesheet where worker_id = w.id and week_start > ${weekStart})
      ) end as "leftOn",
      case when d.pension_choice = 'out' and l.pension_status = 'member' then (
        select json_build_object('pensionPence', sum(pension_pence), 'employerPensionPence', sum(employer_pension_pence))
        from pay_line where worker_id = w.id and week_start < ${weekStart}
          and pension_status = 'member' and pension_date = l.pension_date
      ) end as "paidIn"
    from worker w left join pay_detail d on d.worker_id = w.id and ${withinBatch(workerIds)}
    left join lateral (
      select * from pay_line where worker_id = w.id and week_start < ${weekStart} order by week_start desc limit 1
    ) l on true
    left join (
      select distinct on (worker_id) worker_id,
        json_build_object('taxCode', tax_code, 'week1', week1, 'effectiveFrom', effective_from) as notice
      from tax_code_notice where ${withinBatch(workerIds)} and effective_from <= ${payDate}
      order by worker_id, effective_from desc
    ) n on n.worker_id = w.id
    where w.id = any(${arrayOf('uuid', workerIds)}) and w.tenant_id = ${ctx.tenantId})`,
  );
  for (const row of rows) row.starter = unseal(ctx, 'starter', row.workerId, row.sealedStarter);
  return rows;
}

/** One worker's position for a week's pay: by default, the next that will be worked out. */
export async function loadNextPay(
  ctx: Context,
  workerId: string,
  weekStart?: PlainDate,
): Promise<{ payday: Payday; payee: KnownPayee }> {
  const week = weekStart ?? firstOpenWeek(ctx, await latestRun(ctx));
  const payday = await loadPayday(ctx, week);
  const [payee] = await loadPayees(ctx, week, payday, [workerId]);
  if (!payee) throw notFound('person');
  return { payday, payee };
}
