import { divideRounded, sumOf } from '../money';
import { addDays, type PlainDate } from '../time/dates';
import { HOUR } from '../time/instants';
import type { Nation } from '../vocabulary';
import type { WeekOfWork } from './books';

export const LOOK_BACK_WEEKS = 104;

/** A rate kept as its two totals, so that pricing rounds only once. */
export interface AveragePay {
  payPence: number;
  paidMinutes: number;
  /** Newest first. Empty when the rate is the fallback. */
  weeks: WeekOfWork[];
}

export function referenceWeekCount(nation: Nation): number {
  return nation === 'northernIreland' ? 12 : 52;
}

/** Over the last paid weeks up to and including one. Weeks without pay are skipped. */
export function averagePay(
  history: WeekOfWork[],
  lastWeek: PlainDate,
  nation: Nation,
  fallbackHourlyPence: number,
): AveragePay {
  const tooOld = addDays(lastWeek, -7 * LOOK_BACK_WEEKS);
  const weeks = history
    .filter((week) => week.payPence > 0 && week.weekStart > tooOld && week.weekStart <= lastWeek)
    .sort((a, b) => (a.weekStart < b.weekStart ? 1 : -1))
    .slice(0, referenceWeekCount(nation));
  const paidMinutes = sumOf(weeks, (week) => week.paidMinutes);
  return paidMinutes > 0
    ? { payPence: sumOf(weeks, (week) => week.payPence), paidMinutes, weeks }
    : { payPence: fallbackHourlyPence, paidMinutes: HOUR, weeks: [] };
}

export function payAtAverage(minutes: number, average: AveragePay): number {
  return divideRounded(minutes * average.payPence, average.paidMinutes);
}

export interface LeavePrice {
  /** This time's share of the money, which the ledger falls by. */
  sharePence: number;
  averagePence: number;
  topUpPence: number;
  /** The higher of the two. */
  pence: number;
}

export function priceLeave(
  minutes: number,
  available: { pence: number; minutes: number },
  average: AveragePay,
): LeavePrice {
  const sharePence = minutes > 0 ? divideRounded(available.pence * minutes, available.minutes) : 0;
  const averagePence = payAtAverage(minutes, average);
  const pence = Math.max(sharePence, averagePence);
  return { sharePence, averagePence, topUpPence: pence - sharePence, pence };
}
