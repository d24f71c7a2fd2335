import type { Gap } from './ladder';
import { addDays, type PlainDate } from './time/dates';
import {
  addMinutes,
  DAY,
  HOUR,
  minutesBetween,
  ukDateOf,
  ukTimeOf,
  type Instant,
} from './time/instants';

export const HUB_DAY_MINUTES = 12 * HOUR;
export const tripLengths = [3, 4, 7];

export interface TripRun<Shift> {
  startDate: PlainDate;
  startTime: string;
  /** Those that are unfilled on every day. */
  places: number;
  shifts: Shift[];
}

/** The gaps that make a trip from that date: 12 hours at one time on consecutive days, with a day to travel first. */
export function runFrom<Shift extends Gap>(
  gaps: Shift[],
  startDate: PlainDate,
  days: number,
  now: Instant,
): TripRun<Shift> | null {
  const first = gaps.findIndex((gap) => ukDateOf(gap.startsAt) === startDate);
  const shifts = first < 0 ? [] : gaps.slice(first, first + days);
  if (!shifts[0] || shifts.length < days || shifts[0].startsAt < addMinutes(now, DAY)) return null;
  const startTime = ukTimeOf(shifts[0].startsAt);
  const fits = shifts.every(
    ({ startsAt, endsAt }, day) =>
      ukDateOf(startsAt) === addDays(startDate, day) &&
      ukTimeOf(startsAt) === startTime &&
      minutesBetween(startsAt, endsAt) === HUB_DAY_MINUTES,
  );
  return fits
    ? { startDate, startTime, shifts, places: Math.min(...shifts.map((gap) => gap.placesLeft)) }
    : null;
}

/** As many trips of that length as the gaps hold, earliest first, with no day in two. */
export function tripRuns<Shift extends Gap>(
  gaps: Shift[],
  days: number,
  now: Instant,
): TripRun<Shift>[] {
  const runs: TripRun<Shift>[] = [];
  for (let index = 0; index < gaps.length;) {
    const rest = gaps.slice(index, index + days);
    const run = runFrom(rest, ukDateOf((rest[0] as Shift).startsAt), days, now);
    if (run) runs.push(run);
    index += run ? days : 1;
  }
  return runs;
}
