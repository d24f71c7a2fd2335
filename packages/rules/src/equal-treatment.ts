import { addDays, datesThrough, daysBetween, type PlainDate } from './time/dates';
import { chargeForPayRise } from './uplift';

// The Agency Workers Regulations 2010, regulations 7 to 9.

export const QUALIFYING_WEEKS = 12;
export const WARNING_WEEK = 10;
const LONGEST_GAP_DAYS = 6 * 7;
const LONGEST_SICK_PAUSE_DAYS = 28 * 7;

/** What a coordinator records, because no other part of the product knows of it. */
export const recordedBreaks = ['jury', 'shutdown', 'strike', 'otherAgency'] as const;
export type RecordedBreak = (typeof recordedBreaks)[number];

export const recordedBreakNames: Record<RecordedBreak, string> = {
  jury: 'Jury service',
  shutdown: 'Planned shutdown',
  strike: 'Industrial action',
  otherAgency: 'Worked there through another agency',
};

export interface Break {
  reason: RecordedBreak | 'sick' | 'leave' | 'family';
  firstDate: PlainDate;
  lastDate: PlainDate;
}

/** One seeker's time in one role with one provider. Its weeks run from the first day worked. */
export interface Clock {
  startedOn: PlainDate;
  lastCountedOn: PlainDate;
  weeks: number;
}

function datesFor(breaks: Break[], ...reasons: Break['reason'][]): PlainDate[] {
  return breaks
    .filter(({ reason }) => reasons.includes(reason))
    .flatMap(({ reason, firstDate, lastDate }) =>
      datesThrough(firstDate, lastDate).slice(
        0,
        reason === 'sick' || reason === 'jury' ? LONGEST_SICK_PAUSE_DAYS : undefined,
      ),
    );
}

function hasReset(clock: Clock, date: PlainDate, paused: Set<PlainDate>): boolean {
  if (daysBetween(clock.lastCountedOn, date) - 1 <= LONGEST_GAP_DAYS) return false;
  const gap = datesThrough(addDays(clock.lastCountedOn, 1), addDays(date, -1));
  return gap.filter((day) => !paused.has(day)).length > LONGEST_GAP_DAYS;
}

/** The clock after a later day's work. */
export function countDay(
  clock: Clock | null,
  date: PlainDate,
  paused = new Set<PlainDate>(),
): Clock {
  if (!clock || hasReset(clock, date, paused))
    return { startedOn: date, lastCountedOn: date, weeks: 1 };
  const weekOf = (day: PlainDate): number => Math.floor(daysBetween(clock.startedOn, day) / 7);
  const isNewWeek = weekOf(date) > weekOf(clock.lastCountedOn);
  return { ...clock, lastCountedOn: date, weeks: clock.weeks + (isNewWeek ? 1 : 0) };
}

/** The clock as it stood on each date worked. */
export function runClock(workDates: PlainDate[], breaks: Break[]): Map<PlainDate, Clock> {
  const worked = new Set([...workDates, ...datesFor(breaks, 'otherAgency')]);
  const paused = new Set(datesFor(breaks, 'sick', 'jury', 'leave', 'shutdown', 'strike'));
  const readings = new Map<PlainDate, Clock>();
  let clock: Clock | null = null;
  for (const date of [...new Set([...worked, ...datesFor(breaks, 'family')])].sort()) {
    // Family leave keeps a clock running, but cannot start one.
    if (!worked.has(date) && (!clock || hasReset(clock, date, paused))) continue;
    clock = countDay(clock, date, paused);
    readings.set(date, clock);
  }
  return readings;
}

export function hasQualified(clock: Clock | undefined): boolean {
  return !!clock && clock.weeks > QUALIFYING_WEEKS;
}

/** What comparable pay adds to the all-inclusive rate: its cost, with no margin. */
export function comparableExtraCharge(comparablePence: number, usualPence: number): number {
  return chargeForPayRise(Math.max(0, comparablePence - usualPence));
}
