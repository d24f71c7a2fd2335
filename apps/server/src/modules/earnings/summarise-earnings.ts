import type { Earnings } from '@flexshift/contract/earnings';
import { grossPayFor, topUpFor, type WeekOfWork } from '@flexshift/rules/payroll/gross-pay';
import { addDays, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import { holidayBalance } from '#modules/holiday/holiday-balance';
import { estimateLeavePay } from '#modules/holiday/list-leave';
import { hasPayDetails } from '#modules/pay-details/read-pay-details';
import { whosePay } from '#modules/pay-details/whose-pay';
import { listAdjustments } from '#modules/payroll/adjustments';
import { latestRun, runWeekFor } from '#modules/payroll/runs';
import { loadNetPayEstimate } from '#modules/payroll/take-home';
import type { SignedIn } from '#platform/context';
import { loadPayslips, summaryOf } from './payslips';

const WEEKS_CHARTED = 8;

interface WorkedWeek extends WeekOfWork {
  weekStart: PlainDate;
  paidMinutes: number;
  holidayPence: number;
}

function grossOf(week: WorkedWeek | undefined): number {
  return week ? week.workPence + topUpFor(week) : 0;
}

/** Timesheets count whether or not they are approved, since an unanswered one is paid anyway. */
export async function summariseEarnings(ctx: SignedIn): Promise<Earnings> {
  const { id } = await whosePay(ctx, undefined);
  const weekStart = weekStartOf(ukDateOf(ctx.now));
  const weeks = Array.from({ length: WEEKS_CHARTED }, (_, index) =>
    addDays(weekStart, (index + 1 - WEEKS_CHARTED) * 7),
  );
  const { rows } = await sql<WorkedWeek>`
    select week_start, sum(paid_minutes) as paid_minutes, sum(gross_pence) as work_pence,
      sum(holiday_pence) as holiday_pence, sum(real_minutes * (minimum_wage_pence + 1)) as minimum_pence_minutes,
      0 as earlier_work_pence, 0 as earlier_minimum_pence_minutes
    from timesheet where worker_id = ${id} and work_date >= ${weeks[0]} group by week_start`.execute(
    ctx.db,
  );
  const worked = new Map(rows.map((week) => [week.weekStart, week]));
  const thisWeek = worked.get(weekStart);
  const grossPence = grossOf(thisWeek);
  const holidayAccruedPence = thisWeek?.holidayPence ?? 0;
  const holiday = await holidayBalance(ctx, id);
  const rolledUpPence = holiday.rolledUp ? holidayAccruedPence : 0;
  const leavePence = await estimateLeavePay(ctx, weekStart);
  const lastWeek = addDays(weekStart, -7);
  const nextRunWeek = runWeekFor(lastWeek, await latestRun(ctx));
  const { netPayOf, owedPence } = await loadNetPayEstimate(ctx, id, weekStart);
  const pay = grossPayFor({
    weeks: thisWeek ? [thisWeek] : [],
    adjustments:
      nextRunWeek === weekStart ? (await listAdjustments(ctx, { workerId: id })).items : [],
    holidayPaidPence: rolledUpPence + leavePence,
    owedPence,
  });
  const { taxPence, netPence } = netPayOf(pay.grossPence);
  const taxRefundPence = Math.max(-taxPence, 0);
  const [latest] = await loadPayslips(ctx, id, 1);
  const waitingPence = latest?.weekStart === lastWeek ? 0 : grossOf(worked.get(lastWeek));
  const waitingPayday = paydayOf(nextRunWeek);
  return {
    week: {
      weekStart,
      payday: paydayOf(weekStart),
      paidMinutes: thisWeek?.paidMinutes ?? 0,
      grossPence,
      holidayAccruedPence,
      rolledUpPence,
      leavePence,
      adjustmentPence: pay.adjustmentPence + pay.carriedPence,
      taxRefundPence,
      deductedPence: pay.grossPence + taxRefundPence - netPence,
      takeHomePence: netPence,
    },
    lastWeek: waitingPence > 0 ? { grossPence: waitingPence, payday: waitingPayday } : null,
    holiday: {
      balancePence: holiday.totalPence,
      balanceMinutes: holiday.totalMinutes,
      availableMinutes: holiday.availableMinutes + holiday.prepaidMinutes,
    },
    recentWeeks: weeks.map((week) => ({ weekStart: week, grossPence: grossOf(worked.get(week)) })),
    latestPayslip: latest ? summaryOf(latest) : null,
    hasPayDetails: await hasPayDetails(ctx, id),
  };
}
