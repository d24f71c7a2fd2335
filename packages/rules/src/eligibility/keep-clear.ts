import { addDays } from '../time/dates';
import {
  addMinutes,
  DAY,
  HOUR,
  minutesBetween,
  ukInstant,
  wallMinutesOf,
  type Instant,
} from '../time/instants';
import type { WorkerFacts } from './facts';
import { loosestDailyLimits } from './rest';

export type Stretch = [from: Instant, until: Instant];

function clocksChangeNear(instant: Instant): boolean {
  const [before, after] = [addMinutes(instant, -2 * DAY), addMinutes(instant, 3 * DAY)];
  return wallMinutesOf(after) - wallMinutesOf(before) !== minutesBetween(before, after);
}

/**
 * Times that no shift the worker can take overlaps: their leave, their bookings, and the rest around
 * each. A search skips these in bulk, and still checks whatever it finds.
 */
export function timesToKeepClear({ bookings, leaveDates }: WorkerFacts, now: Instant): Stretch[] {
  const stretches = leaveDates.map((date): Stretch => [
    ukInstant(date),
    ukInstant(addDays(date, 1)),
  ]);
  for (const booked of bookings) {
    const { startsAt, endsAt, blocksUntil } = booked;
    if (minutesBetween(blocksUntil, now) > DAY) continue;
    stretches.push([startsAt, blocksUntil]);
    if (clocksChangeNear(startsAt)) continue;
    const { restHours, dayHours } = loosestDailyLimits(booked, bookings);
    stretches.push(
      [addMinutes(startsAt, -restHours * HOUR), addMinutes(endsAt, -dayHours * HOUR)],
      [addMinutes(startsAt, dayHours * HOUR), addMinutes(endsAt, restHours * HOUR)],
    );
  }
  return stretches.filter(([from, until]) => from < until);
}
