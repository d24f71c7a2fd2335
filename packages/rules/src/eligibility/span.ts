import { scheduledMinutes } from '../attendance';
import { DAY, wallMinutesOf } from '../time/instants';
import type { Work } from './facts';

/** Work in numbers: wall-clock minutes, and the day and Monday-to-Sunday week that it starts in. */
export interface Span {
  work: Work;
  start: number;
  end: number;
  day: number;
  week: number;
  minutes: number;
}

// The board checks one diary against a page of shifts, and a team plan against hundreds.
const spans = new WeakMap<Work, Span>();

export function weekOfDay(day: number): number {
  // Day 0, 1 January 1970, was a Thursday.
  return Math.floor((day + 3) / 7);
}

export function spanOf(work: Work): Span {
  let span = spans.get(work);
  if (!span) {
    const start = wallMinutesOf(work.startsAt);
    const day = Math.floor(start / DAY);
    span = {
      work,
      start,
      end: wallMinutesOf(work.endsAt),
      day,
      week: weekOfDay(day),
      minutes: scheduledMinutes(work),
    };
    spans.set(work, span);
  }
  return span;
}
