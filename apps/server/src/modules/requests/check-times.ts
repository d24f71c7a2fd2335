import type { Scheduled } from '@flexshift/rules/attendance';
import { MAX_DAYS_AHEAD } from '@flexshift/rules/pattern';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import {
  HOUR,
  minutesBetween,
  ukDateOf,
  wallMinutesOf,
  type Instant,
} from '@flexshift/rules/time/instants';
import { invalid } from '#platform/refusal';

export function checkWithinAYear(now: Instant, date: PlainDate, field: string): void {
  if (date > addDays(ukDateOf(now), MAX_DAYS_AHEAD))
    throw invalid('bad_times', 'Shifts can start up to 12 months ahead', field);
}

export function checkTimes(now: Instant, { startsAt, endsAt, breakMinutes }: Scheduled): void {
  if (startsAt <= now) throw invalid('bad_times', 'The start must be in the future', 'start');
  checkWithinAYear(now, ukDateOf(startsAt), 'start');
  if (endsAt <= startsAt) throw invalid('bad_times', 'The end must be after the start', 'end');
  if (wallMinutesOf(endsAt) - wallMinutesOf(startsAt) > 16 * HOUR)
    throw invalid('bad_times', 'A shift can be 16 hours at most', 'end');
  if (breakMinutes * 2 > minutesBetween(startsAt, endsAt))
    throw invalid('bad_times', 'The break can be half the shift at most', 'breakMinutes');
}
