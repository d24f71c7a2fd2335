import { DateTime } from 'luxon';
import { remembered } from '../remembered';
import type { PlainDate } from './dates';
import { ukOffsetMinutes, ukZone } from './uk-zone';

/** A moment in `toISOString()` form, so instants sort and compare as text. */
export type Instant = string;

/** A UK wall-clock time of day: `20:00`. */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const HOUR = 60;
export const DAY = 24 * HOUR;

export function instantAt(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

const epochMsOf = remembered<Instant, number>(Date.parse);

export function addMinutes(instant: Instant, minutes: number): Instant {
  return instantAt(epochMsOf(instant) + minutes * MINUTE_MS);
}

/** Real elapsed minutes. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (epochMsOf(to) - epochMsOf(from)) / MINUTE_MS;
}

export function dropSeconds(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}

export function earliest(a: Instant, b: Instant): Instant {
  return a < b ? a : b;
}

export function latest(a: Instant, b: Instant): Instant {
  return a > b ? a : b;
}

/** What a UK clock reads, as minutes since 1970: differences ignore the clock changes. */
export const wallMinutesOf = remembered((instant: Instant): number => {
  const epochMs = epochMsOf(instant);
  return epochMs / MINUTE_MS + ukOffsetMinutes(epochMs);
});

const dateOfDay = remembered((day: number) => instantAt(day * DAY * MINUTE_MS).slice(0, 10));
const timeOfMinute = remembered((minute: number) => instantAt(minute * MINUTE_MS).slice(11, 16));

export function ukDateOf(instant: Instant): PlainDate {
  return dateOfDay(Math.floor(wallMinutesOf(instant) / DAY));
}

export function ukTimeOf(instant: Instant): ClockTime {
  return timeOfMinute(Math.floor(wallMinutesOf(instant)) % DAY);
}

/** A time that the clocks skip moves an hour on; one that they repeat is the first of the two. */
export function ukInstant(date: PlainDate, time: ClockTime = '00:00'): Instant {
  const asGmt = Date.parse(`${date}T${time}Z`);
  const asBst = asGmt - HOUR * MINUTE_MS;
  return instantAt(ukOffsetMinutes(asBst) ? asBst : asGmt);
}

/** Reads `2027-02-01T20:00` as UK time, or a time with an offset. Null when it is neither. */
export function parseInstant(text: string): Instant | null {
  if (!/^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d/.test(text)) return null;
  const parsed = DateTime.fromISO(text, { zone: ukZone, setZone: true });
  if (!parsed.isValid) return null;
  // Which of a repeated hour luxon picks depends on today's offset.
  return parsed.zone === ukZone
    ? ukInstant(text.slice(0, 10), text.slice(11, 16))
    : dropSeconds(instantAt(parsed.toMillis()));
}
