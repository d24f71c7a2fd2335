import type { Earnings } from '@flexshift/contract/earnings';
import { topUpFor } from '@flexshift/rules/payroll/gross-pay';
import { addDays, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import { holidayBalance } from '#modules/holiday/holiday-balance';
import { hasPayDetails } from '#modules/pay-details/read-pay-details';
import { whosePay } from '#modules/pay-details/whose-pay';
import { latestRun, runWeekFor } from '#modules/payroll/runs';
import { loadNetPayEstimate } from '#modules/payroll/take-home';
import type { SignedIn } from '#platform/context';
import { loadPayslips, summaryOf } from './payslips';

const WEEKS_CHARTED = 8;

interface WorkedWeek {
  weekStart: PlainDate;
  paidMinutes: number;
  workPence: number;
  holidayPence: number;
  minimumPenceMinutes: number;
}

function grossOf(week: WorkedWeek | undefined): number {
  if (!week) return 0;
  return week.workPence + topUpFor({ ...week, earlierWorkPence: 0, earlierMinimumPenceMinutes: 0 });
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
      sum(holiday_pence) as holiday_pence, sum(real_minutes * (minimum_wage_pence + 1)) as minimum_pence_minutes
    from timesheet where worker_id = ${id} and work_date >= ${weeks[0]} group by week_start`.execute(
    ctx.db,
  );
  const worked = new Map(rows.map((week) => [week.weekStart, week]));
  const thisWeek = worked.get(weekStart);
  const grossPence = grossOf(thisWeek);
  const holidayAccruedPence = thisWeek?.holidayPence ?? 0;
  const holiday = await holidayBalance(ctx, id);
  const rolledUpPence = holiday.rolledUp ? holidayAccruedPence : 0;
  const netPayOf = await loadNetPayEstimate(ctx, id, weekStart);
  const { taxPence, netPence } = netPayOf(grossPence + rolledUpPence);
  const taxRefundPence = Math.max(-taxPence, 0);
  const [latest] = await loadPayslips(ctx, id, 1);
  const lastWeek = addDays(weekStart, -7);
  const waitingPence = latest?.weekStart === lastWeek ? 0 : grossOf(worked.get(lastWeek));
  const waitingPayday = paydayOf(runWeekFor(lastWeek, await latestRun(ctx)));
  return {
    week: {
      weekStart,
      payday: paydayOf(weekStart),
      paidMinutes: thisWeek?.paidMinutes ?? 0,
      grossPence,
      holidayAccruedPence,
      rolledUpPence,
      taxRefundPence,
      deductedPence: grossPence + rolledUpPence + taxRefundPence - netPence,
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
