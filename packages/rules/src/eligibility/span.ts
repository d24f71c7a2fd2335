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

export function weekOfDay(day: number): number {
  // Day 0, 1 January 1970, was a Thursday.
  return Math.floor((day + 3) / 7);
}

export function spanOf(work: Work): Span {
  const start = wallMinutesOf(work.startsAt);
  const day = Math.floor(start / DAY);
  const end = wallMinutesOf(work.endsAt);
  return { work, start, end, day, week: weekOfDay(day), minutes: scheduledMinutes(work) };
}

// The board checks one diary against a page of shifts, and a team plan against hundreds.
const bookedSpans = new WeakMap<Work, Span>();

function bookedSpanOf(work: Work): Span {
  let span = bookedSpans.get(work);
  if (!span) bookedSpans.set(work, (span = spanOf(work)));
  return span;
}

/** The bookings and the wanted shift, by start. */
export function diaryOf(bookings: Work[], wanted: Span): Span[] {
  const diary = bookings.map(bookedSpanOf);
  diary.push(wanted);
  return diary.sort((a, b) => a.start - b.start);
}
