import { divideRounded, sumOf } from '../money';

export const adjustmentKinds = ['bonus', 'extraPay', 'sickPay', 'overpayment'] as const;
export type AdjustmentKind = (typeof adjustmentKinds)[number];

export const adjustmentNames: Record<AdjustmentKind, string> = {
  bonus: 'Bonus',
  extraPay: 'Other pay for work',
  sickPay: 'Sick pay',
  overpayment: 'Overpayment taken back',
};

export interface Adjustment {
  kind: AdjustmentKind;
  /** Negative for an overpayment. */
  pence: number;
}

export function earnsHoliday({ kind }: Adjustment): boolean {
  return kind === 'bonus' || kind === 'extraPay';
}

/** What a run pays for one pay week's work, beside what earlier runs paid for the same week. */
export interface WeekOfWork {
  workPence: number;
  /** The sum of each shift's real minutes × (its minimum wage + 1p). */
  minimumPenceMinutes: number;
  earlierWorkPence: number;
  earlierMinimumPenceMinutes: number;
}

function minimumPay(penceMinutes: number): number {
  return divideRounded(penceMinutes, 60);
}

/** Works the whole week out again, and gives the difference from any top-up already paid. */
export function topUpFor(week: WeekOfWork): number {
  const shortfall = (penceMinutes: number, paidPence: number): number =>
    Math.max(minimumPay(penceMinutes) - paidPence, 0);
  const { earlierMinimumPenceMinutes, earlierWorkPence } = week;
  return (
    shortfall(
      earlierMinimumPenceMinutes + week.minimumPenceMinutes,
      earlierWorkPence + week.workPence,
    ) - shortfall(earlierMinimumPenceMinutes, earlierWorkPence)
  );
}

export interface WeekDue extends WeekOfWork {
  /** How far earlier runs have cut the week's `minimumPenceMinutes` from the most that they paid for. */
  cutPenceMinutes?: number;
}

/** The minimum wage for a week's time in this run, apart from some that has been paid for before. */
function minimumDue(week: WeekOfWork, repeatedPenceMinutes = 0): number {
  const { earlierMinimumPenceMinutes: earlier, minimumPenceMinutes: added } = week;
  const repeated = Math.min(repeatedPenceMinutes, Math.max(added, 0));
  return minimumPay(earlier + added) - minimumPay(earlier + repeated);
}

export interface Earned {
  weeks: WeekDue[];
  adjustments: Adjustment[];
  holidayPaidPence: number;
  /** What was still to be taken back after the last payslip. */
  owedPence: number;
}

/** Work, top-up, adjustments, holiday and what is carried add up to the gross. */
export interface GrossPay {
  workPence: number;
  /** The least that the run's real minutes may be paid. */
  minimumPence: number;
  topUpPence: number;
  adjustmentPence: number;
  holidayPaidPence: number;
  /** Positive when an overpayment is put off to later payslips, negative when one is taken back. */
  carriedPence: number;
  grossPence: number;
  owedPence: number;
}

/**
 * Gross pay is never negative. An overpayment is taken back only from what is left above the
 * minimum wage, holiday pay and sick pay, and the rest waits. Hours that are put back after a cut
 * have had their minimum wage once, so all of their pay goes to what is still owed.
 */
export function grossPayFor({ weeks, adjustments, holidayPaidPence, owedPence }: Earned): GrossPay {
  const totalOf = (kind: AdjustmentKind): number =>
    sumOf(adjustments, (adjustment) => (adjustment.kind === kind ? adjustment.pence : 0));
  const workPence = sumOf(weeks, (week) => week.workPence);
  const topUpPence = sumOf(weeks, topUpFor);
  const minimumPence = sumOf(weeks, (week) => minimumDue(week));
  const adjustmentPence = sumOf(adjustments, (adjustment) => adjustment.pence);
  const itemsPence = workPence + topUpPence + adjustmentPence + holidayPaidPence;

  const earnedPence = itemsPence - totalOf('overpayment');
  const newMinimumPence = sumOf(weeks, (week) => minimumDue(week, week.cutPenceMinutes));
  const protectedPence = Math.max(newMinimumPence, 0) + holidayPaidPence + totalOf('sickPay');
  const grossPence = Math.max(itemsPence - owedPence, Math.min(earnedPence, protectedPence), 0);
  const carriedPence = grossPence - itemsPence;
  return {
    workPence,
    minimumPence,
    topUpPence,
    adjustmentPence,
    holidayPaidPence,
    carriedPence,
    grossPence,
    owedPence: owedPence + carriedPence,
  };
}
