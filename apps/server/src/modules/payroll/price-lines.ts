import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import { packConcerns } from '@flexshift/rules/payroll/concerns';
import { deductionsFor, type Payday } from '@flexshift/rules/payroll/deductions';
import { earnsHoliday, grossPayFor, topUpFor } from '@flexshift/rules/payroll/gross-pay';
import { sql } from 'kysely';
import {
  planHoliday,
  settleHoliday,
  type ExtraPay,
  type RunHoliday,
} from '#modules/holiday/run-holiday';
import type { Context } from '#platform/context';
import { withinBatch } from './within-batch';
import {
  loadDueAdjustments,
  loadDueWork,
  type DueAdjustment,
  type DueWork,
  type Purpose,
} from './due-pay';
import { loadPayees, type KnownPayee } from './payees';
import type { PayLine, RunRow } from './tables';

interface Unchecked {
  workerId: string;
  autoApproved: boolean;
  flagged: boolean;
}

interface Due {
  weeks: DueWork[];
  adjustments: DueAdjustment[];
  holiday: RunHoliday;
  unchecked: Unchecked | undefined;
}

/** Null when the worker turns out to have nothing to be paid. */
function lineFor(payday: Payday, payee: KnownPayee, due: Due): PayLine | null {
  const { weeks, adjustments, holiday, unchecked } = due;
  const gross = grossPayFor({
    weeks,
    adjustments,
    holidayPaidPence: holiday.paidPence,
    owedPence: payee.owedPence,
  });
  const deductions = deductionsFor(payday, payee, gross.grossPence);
  const hasPay = weeks.length + adjustments.length + holiday.paidPence > 0;
  if (!hasPay && deductions.pensionPence === 0) return null;
  // Spreading this many fields would make each line a slow, dictionary-backed object.
  return {
    workPence: gross.workPence,
    minimumPence: gross.minimumPence,
    topUpPence: gross.topUpPence,
    adjustmentPence: gross.adjustmentPence,
    holidayPaidPence: gross.holidayPaidPence,
    carriedPence: gross.carriedPence,
    grossPence: gross.grossPence,
    owedPence: gross.owedPence,
    taxCode: deductions.taxCode,
    week1: deductions.week1,
    taxablePence: deductions.taxablePence,
    taxPence: deductions.taxPence,
    taxableToDatePence: deductions.taxableToDatePence,
    taxToDatePence: deductions.taxToDatePence,
    niCategory: deductions.niCategory,
    employeeNiPence: deductions.employeeNiPence,
    employerNiPence: deductions.employerNiPence,
    atLowerLimitPence: deductions.atLowerLimitPence,
    toThresholdPence: deductions.toThresholdPence,
    toUpperLimitPence: deductions.toUpperLimitPence,
    studentLoanPlan: deductions.studentLoanPlan,
    studentLoanPence: deductions.studentLoanPence,
    postgraduateLoanPence: deductions.postgraduateLoanPence,
    pensionStatus: deductions.pensionStatus,
    pensionDate: deductions.pensionDate,
    pensionPence: deductions.pensionPence,
    employerPensionPence: deductions.employerPensionPence,
    netPence: deductions.netPence,
    workerId: payee.workerId,
    paidMinutes: sumOf(weeks, (week) => week.paidMinutes),
    realMinutes: sumOf(weeks, (week) => week.realMinutes),
    holidayAccruedPence: sumOf(weeks, (week) => week.holidayPence) + holiday.extraAccruedPence,
    holidayItems: holiday.items.length > 0 ? JSON.stringify(holiday.items) : null,
    holidayBalancePence: holiday.balancePence,
    holidayBalanceMinutes: holiday.balanceMinutes,
    leftOn: payee.leftOn,
    concerns: packConcerns({
      noBank: !payee.hasBank && deductions.netPence > 0,
      newBank: payee.hasNewBank,
      earlierJobRefund: deductions.taxPence < 0 && deductions.taxToDatePence < 0,
      flagged: unchecked?.flagged ?? false,
      autoApproved: unchecked?.autoApproved ?? false,
      topUp: gross.topUpPence > 0,
      adjusted: adjustments.length > 0 || weeks.some((week) => week.earlierWorkPence > 0),
      owing: gross.owedPence > 0,
      noStarter: !payee.starter && !payee.notice,
    }),
  };
}

/** Pay for work that no timesheet has accrued holiday on. */
function extrasIn(run: RunRow, work: DueWork[], adjustments: DueAdjustment[]): ExtraPay[] {
  const extras: ExtraPay[] = [];
  for (const week of work) {
    const pence = topUpFor(week);
    if (pence)
      extras.push({ kind: 'topUp', workerId: week.workerId, weekStart: week.weekStart, pence });
  }
  for (const { id, workerId, pence } of adjustments.filter(earnsHoliday))
    extras.push({ kind: 'adjustment', workerId, weekStart: run.weekStart, pence, sourceId: id });
  return extras;
}

async function loadUnchecked(
  ctx: Context,
  run: RunRow,
  workerIds: string[],
): Promise<Map<string, Unchecked>> {
  const { rows } = await sql<Unchecked>`
    select worker_id, bool_or(auto_approved) as auto_approved, bool_or(flag is not null) as flagged
    from timesheet where ${withinBatch(workerIds)} and week_start = ${run.weekStart}
      and (auto_approved or flag is not null)
    group by worker_id`.execute(ctx.db);
  return new Map(rows.map((row) => [row.workerId, row]));
}

/**
 * Works out a batch of workers' lines, gross to net. For an approval it also marks what it priced
 * as paid and posts the holiday ledgers, so it must run in the approval's transaction.
 */
export async function priceLines(
  ctx: Context,
  run: RunRow,
  payday: Payday,
  workerIds: string[],
  purpose: Purpose,
): Promise<PayLine[]> {
  const work = await loadDueWork(ctx, run, workerIds, purpose);
  const adjustments = await loadDueAdjustments(ctx, run, workerIds, purpose);
  const extras = extrasIn(run, work, adjustments);
  const holidays = await (purpose === 'draft'
    ? planHoliday(ctx, run.weekStart, workerIds, extras)
    : settleHoliday(ctx, run, workerIds, extras));
  const unchecked = await loadUnchecked(ctx, run, workerIds);
  const payees = await loadPayees(ctx, run.weekStart, payday, workerIds);

  const weeksOf = groupBy(work, (week) => week.workerId);
  const adjustmentsOf = groupBy(adjustments, (adjustment) => adjustment.workerId);
  return payees.flatMap((payee) => {
    const holiday = holidays.get(payee.workerId);
    if (!holiday) throw new Error('A worker in the run has no holiday figures');
    return (
      lineFor(payday, payee, {
        weeks: weeksOf.get(payee.workerId) ?? [],
        adjustments: adjustmentsOf.get(payee.workerId) ?? [],
        holiday,
        unchecked: unchecked.get(payee.workerId),
      }) ?? []
    );
  });
}
