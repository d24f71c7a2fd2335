import type { Payday, Payee } from '@flexshift/rules/payroll/deductions';
import { firstPayWeekOf } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, DAY } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { notifiedPayOn } from '#modules/pay-details/earlier-pay';
import { unseal } from '#modules/pay-details/sealed';
import type { Context } from '#platform/context';
import { arrayOf } from '#platform/database/array-of';
import { readMany } from '#platform/database/read-many';
import { notFound } from '#platform/refusal';
import { isSameJob } from './past-jobs';
import { firstOpenWeek, latestRun } from './runs';
import { loadPayday } from './settings';
import { withinBatch } from './within-batch';

export interface KnownPayee extends Payee {
  workerId: string;
  hasBank: boolean;
  hasNewBank: boolean;
  owedPence: number;
}

interface SealedPayee extends KnownPayee {
  sealedStarter: string | null;
  sealedFigures: string | null;
}

/** Each worker's details as they stand for a week's run, with what their last payslip carried forward. */
export async function loadPayees(
  ctx: Context,
  weekStart: PlainDate,
  payday: Payday,
  workerIds: string[],
): Promise<KnownPayee[]> {
  const { payDate, taxYear } = payday;
  // Only a leaver's payslip can be the last of a job, which spares nearly everyone the look-up.
  const carriesOn = sql`l.week_start >= ${firstPayWeekOf(taxYear)}
    and (l.left_on is null or ${isSameJob('l', weekStart)})`;
  const carried = (column: string): RawBuilder<unknown> =>
    sql`case when ${carriesOn} then ${sql.ref(column)} else 0 end`;
  const rows = await readMany<SealedPayee>(
    ctx.db,
    {
      workerId: sql`w.id`,
      dob: sql`w.dob`,
      starter: sql`null::text`,
      sealedStarter: sql`d.sealed_starter`,
      notice: sql`n.notice`,
      notifiedPay: sql`null::text`,
      sealedFigures: sql`e.sealed_figures`,
      studentLoanPlan: sql`d.student_loan_plan`,
      hasPostgraduateLoan: sql`d.has_postgraduate_loan is true`,
      isApprentice: sql`d.is_apprentice is true`,
      hasBank: sql`d.sealed_bank is not null`,
      hasNewBank: sql`(d.bank_changed_at > ${addMinutes(ctx.now, -7 * DAY)}) is true`,
      pensionChoice: sql`d.pension_choice`,
      pensionChosenOn: sql`d.pension_chosen_on`,
      pensionStatus: sql`coalesce(l.pension_status, 'none')`,
      pensionDate: sql`l.pension_date`,
      owedPence: sql`coalesce(l.owed_pence, 0)`,
      taxableToDatePence: carried('l.taxable_to_date_pence'),
      taxToDatePence: carried('l.tax_to_date_pence'),
      isPaidAfterLeaving: sql`(w.status = 'left' and l.left_on = w.left_on) is true`,
      leftOn: sql`case when w.status = 'left' and w.left_on <= ${payDate} then (
        select w.left_on where not exists (select from timesheet where worker_id = w.id and week_start > ${weekStart})
          and not exists (select from booking where worker_id = w.id and state = 'checkedIn')
      ) end`,
      paidIn: sql`case when d.pension_choice = 'out' and l.pension_status = 'member' then (
        select json_build_object('pensionPence', sum(pension_pence), 'employerPensionPence', sum(employer_pension_pence))
        from pay_line where worker_id = w.id and week_start < ${weekStart}
          and pension_status = 'member' and pension_date = l.pension_date
      ) end`,
    },
    sql`worker w left join pay_detail d on d.worker_id = w.id and ${withinBatch(workerIds)}
    left join lateral (
      select * from pay_line where worker_id = w.id and week_start < ${weekStart} order by week_start desc limit 1
    ) l on true
    left join (
      select distinct on (worker_id) worker_id,
        json_build_object('taxCode', tax_code, 'week1', week1, 'effectiveFrom', effective_from) as notice
      from tax_code_notice where ${withinBatch(workerIds)} and effective_from <= ${payDate}
      order by worker_id, effective_from desc
    ) n on n.worker_id = w.id
    left join ${notifiedPayOn(payday, withinBatch(workerIds))} e on e.worker_id = w.id
    where w.id = any(${arrayOf('uuid', workerIds)}) and w.tenant_id = ${ctx.tenantId}`,
  );
  for (const row of rows) {
    row.starter = unseal(ctx, 'starter', row.workerId, row.sealedStarter);
    row.notifiedPay = unseal(ctx, 'earlierPay', row.workerId, row.sealedFigures);
  }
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
