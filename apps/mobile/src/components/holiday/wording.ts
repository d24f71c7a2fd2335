import {
  countOf,
  formatDate,
  formatDay,
  formatDuration,
  formatPence,
} from '@flexshift/rules/format';
import { daysBetween, type PlainDate } from '@flexshift/rules/time/dates';

/** `£75.32 · 6 h` */
export function formatAmounts({ pence, minutes }: { pence: number; minutes: number }): string {
  return `${formatPence(pence)} · ${formatDuration(minutes)}`;
}

/** `Mon 1 Feb`, `Mon 1 Feb to Wed 3 Feb`, or each date where there are gaps. */
export function formatLeaveDates(dates: PlainDate[]): string {
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return '';
  if (dates.length > 2 && daysBetween(first, last) === dates.length - 1)
    return `${formatDay(first)} to ${formatDay(last)}`;
  return dates.length > 4
    ? `${countOf(dates.length, 'day')} between ${formatDay(first)} and ${formatDay(last)}`
    : dates.map(formatDay).join(', ');
}

export function formatSpan(from: PlainDate, to: PlainDate | null): string {
  return to ? `${formatDate(from)} to ${formatDate(to)}` : `From ${formatDate(from)}`;
}
