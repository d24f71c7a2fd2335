import { DateTime } from 'luxon';
import { remembered } from './remembered';
import type { PlainDate } from './time/dates';
import { ukDateOf, ukTimeOf, type Instant } from './time/instants';
import { ukZone } from './time/uk-zone';

/** Formats by luxon's tokens in UK time. Its plain English names need no Intl. */
export function formatAs(when: PlainDate | Instant, tokens: string): string {
  return DateTime.fromISO(when, { zone: ukZone, locale: 'en' }).toFormat(tokens);
}

/** `Wed 6 Jan` */
export const formatDay = remembered((when: PlainDate | Instant) => formatAs(when, 'ccc d LLL'));

/** `6 Jan 2027` */
export const formatDate = remembered((when: PlainDate | Instant) => formatAs(when, 'd LLL yyyy'));

/** `Wed 6 Jan, 20:00` */
export function formatDayTime(instant: Instant): string {
  return `${formatDay(instant)}, ${ukTimeOf(instant)}`;
}

/** `09:00–17:00`, or `20:00–08:00 next day` */
export function formatTimes(start: Instant, end: Instant): string {
  const overnight = ukDateOf(start) === ukDateOf(end) ? '' : ' next day';
  return `${ukTimeOf(start)}–${ukTimeOf(end)}${overnight}`;
}

/** `12,500` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `£1,040.00`, or `−£2.68` */
export function formatPence(pence: number): string {
  const size = Math.abs(pence);
  const pennies = String(size % 100).padStart(2, '0');
  return `${pence < 0 ? '−' : ''}£${formatCount(Math.floor(size / 100))}.${pennies}`;
}

/** Paid time, which comes in quarters: `7.25 h` */
export function formatHours(minutes: number): string {
  const hours = Number((Math.abs(minutes) / 60).toFixed(2));
  return `${minutes < 0 ? '−' : ''}${String(hours).replace(/^\d+/, (whole) => formatCount(Number(whole)))} h`;
}

/** Time to the minute: `5 h 48 min` */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(Math.abs(minutes) / 60);
  const rest = Math.abs(minutes) % 60;
  const parts = [(hours > 0 || rest === 0) && `${formatCount(hours)} h`, rest > 0 && `${rest} min`];
  return (minutes < 0 ? '−' : '') + parts.filter(Boolean).join(' ');
}

/** `1 shift`, `3 shifts` */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
