import { sumOf } from '../money';
import { DAY, HOUR, wallMinutesOf, type Instant } from '../time/instants';
import { AVERAGING_WEEKS } from './facts';
import { hasYoungWeeklyRest } from './rest';
import { weekOfDay, type Span } from './span';

export function minutesInWeek(diary: Span[], week: number): number {
  return sumOf(diary, (span) => (span.week === week ? span.minutes : 0));
}

/** Whether the shift takes any week's running average above 48 hours. Later weeks count, since bookings come in any order. */
export function averagesOver48Hours(
  diary: Span[],
  wanted: Span,
  firstWorkAt: Instant | null,
): boolean {
  // A 7-day trip is one 84-hour week, whichever day it starts on.
  const weekOf = (span: Span): number =>
    span.work.tripDays === 7
      ? (diary.find((day) => day.work.requestId === span.work.requestId) ?? span).week
      : span.week;
  const totals = new Map<number, number>();
  let busiest = 0;
  for (const span of diary) {
    const week = weekOf(span);
    const total = (totals.get(week) ?? 0) + span.minutes;
    totals.set(week, total);
    busiest = Math.max(busiest, total);
  }
  if (busiest <= 48 * HOUR) return false;

  const startedInWeek = firstWorkAt
    ? weekOfDay(Math.floor(wallMinutesOf(firstWorkAt) / DAY))
    : Infinity;
  const firstWeek = Math.min(startedInWeek, ...totals.keys());
  const wantedWeek = weekOf(wanted);
  for (const lastWeek of totals.keys()) {
    if (lastWeek < wantedWeek || lastWeek >= wantedWeek + AVERAGING_WEEKS) continue;
    const weeks = Math.min(AVERAGING_WEEKS, lastWeek - firstWeek + 1);
    let minutes = 0;
    for (let back = 0; back < weeks; back++) minutes += totals.get(lastWeek - back) ?? 0;
    if (minutes > weeks * 48 * HOUR) return true;
  }
  return false;
}

/** Which limit for ages 16 and 17 the shift breaks, in words. */
export function youngWorkerLimit(diary: Span[], wanted: Span): string | null {
  const midnight = wanted.day * DAY;
  if (wanted.work.tripDays) return 'Hub trips are for ages 18 and over';
  if (wanted.start < midnight + 6 * HOUR || wanted.end > midnight + 22 * HOUR) {
    return "Under 18s can't work between 22:00 and 06:00";
  }
  if (sumOf(diary, (span) => (span.day === wanted.day ? span.minutes : 0)) > 8 * HOUR) {
    return 'Under 18s can work 8 hours a day at most';
  }
  if (minutesInWeek(diary, wanted.week) > 40 * HOUR)
    return 'Under 18s can work 40 hours a week at most';
  return hasYoungWeeklyRest(diary, wanted) ? null : 'Under 18s need 48 hours of rest each week';
}
