import { divideRounded, HOLIDAY_BASIS_POINTS } from '../money';
import { HOUR } from '../time/instants';

export const MAX_LEAVE_DAY_MINUTES = 12 * HOUR;

/** The law's figure for a pay period: 12.07% of its hours, to the nearest whole hour. */
export function statutoryLeaveMinutes(workedMinutes: number): number {
  return divideRounded(workedMinutes * HOLIDAY_BASIS_POINTS, 10_000 * HOUR) * HOUR;
}

/** The greater of 12.07% to the minute and the law's figure. */
export function leaveMinutesFor(workedMinutes: number): number {
  return Math.max(
    divideRounded(workedMinutes * HOLIDAY_BASIS_POINTS, 10_000),
    statutoryLeaveMinutes(workedMinutes),
  );
}

/** Shares time between days as evenly as whole minutes allow, the earlier days taking the odd ones. */
export function spreadMinutes(minutes: number, dayCount: number): number[] {
  return Array.from(
    { length: dayCount },
    (_, day) => Math.floor(minutes / dayCount) + (day < minutes % dayCount ? 1 : 0),
  );
}
