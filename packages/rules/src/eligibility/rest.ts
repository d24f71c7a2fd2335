import { DAY, HOUR, minutesBetween } from '../time/instants';
import type { Work } from './facts';
import type { Span } from './span';

// Every `diary` here is sorted by start, and includes the wanted shift.

const ADULT = { restHours: 11, dayHours: 13 };
const COMPENSATED = { restHours: 8, dayHours: 16 };
const YOUNG = { restHours: 12, dayHours: 12 };

function dailyLimits(spans: Span[], young: boolean): typeof ADULT {
  if (young) return YOUNG;
  return spans.every((span) => span.work.compensatoryRest) ? COMPENSATED : ADULT;
}

/** The loosest limits that could hold between a booking and any shift, given the bookings that could lie between them. */
export function loosestDailyLimits(booked: Work, bookings: Work[]): typeof ADULT {
  const isNear = (work: Work): boolean =>
    minutesBetween(work.endsAt, booked.startsAt) < DAY &&
    minutesBetween(booked.endsAt, work.startsAt) < DAY;
  return bookings.some((work) => work.compensatoryRest && isNear(work)) ? COMPENSATED : ADULT;
}

/** Shifts without a full rest between them are one working day. Gives the rest that this one lacks. */
export function missingDailyRestHours(diary: Span[], wanted: Span, young: boolean): number | null {
  const joinsNext = (index: number): boolean => {
    const [before, after] = [diary[index], diary[index + 1]];
    if (!before || !after) return false;
    return after.start - before.end < dailyLimits([before, after], young).restHours * HOUR;
  };
  let first = diary.indexOf(wanted);
  let last = first;
  while (joinsNext(first - 1)) first--;
  while (joinsNext(last)) last++;
  if (first === last) return null;

  const workingDay = diary.slice(first, last + 1);
  const { restHours, dayHours } = dailyLimits(workingDay, young);
  const length =
    Math.max(...workingDay.map((span) => span.end)) -
    Math.min(...workingDay.map((span) => span.start));
  return length > dayHours * HOUR ? restHours : null;
}

/**
 * Whether every run of `days` days around the shift has two full days of rest, in at most `parts`
 * stretches. A rest across its edge counts whole.
 */
function everyPeriodRests(diary: Span[], wanted: Span, days: number, parts: 1 | 2): boolean {
  const rests: { from: number; to: number }[] = [];
  let from = -Infinity;
  for (const { start, end } of diary) {
    if (start - from >= (2 * DAY) / parts) rests.push({ from, to: start });
    from = end;
  }
  rests.push({ from, to: Infinity });
  // A shift just outside a run can cut short the rest across its edge.
  for (let day = wanted.day - days - 2; day * DAY < wanted.end + 2 * DAY; day++) {
    let fullDays = 0;
    for (const rest of rests) {
      if (rest.to > day * DAY && rest.from < (day + days) * DAY)
        fullDays += rest.to - rest.from >= 2 * DAY ? 2 : 1;
      if (fullDays >= 2) break;
    }
    if (fullDays < 2) return false;
  }
  return true;
}

export function hasFortnightlyRest(diary: Span[], wanted: Span): boolean {
  return everyPeriodRests(diary, wanted, 14, 2);
}

export function hasYoungWeeklyRest(diary: Span[], wanted: Span): boolean {
  return everyPeriodRests(diary, wanted, 7, 1);
}

export function crowdsSevenDayTrip(diary: Span[], wanted: Span): boolean {
  return diary.some(
    (other) =>
      other.work.requestId !== wanted.work.requestId &&
      (other.work.tripDays === 7 || wanted.work.tripDays === 7) &&
      Math.max(other.start - wanted.end, wanted.start - other.end) < DAY,
  );
}
