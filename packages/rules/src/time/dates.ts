/** A calendar day with no zone: `2027-01-06`. Dates sort and compare as text. */
export type PlainDate = string;

const DAY_MS = 86_400_000;

export function isPlainDate(text: string): boolean {
  const epochMs = /^(19|20)\d\d-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(epochMs) && new Date(epochMs).toISOString().startsWith(text);
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the later month lacks becomes its last. */
export function addMonths(date: PlainDate, months: number): PlainDate {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, day);
  return new Date(Math.min(sameDay, Date.UTC(year, month + months, 0))).toISOString().slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every date from the first to the last, both included. */
export function datesThrough(first: PlainDate, last: PlainDate): PlainDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, day) => addDays(first, day));
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday that starts the date's pay week. */
export function weekStartOf(date: PlainDate): PlainDate {
  return addDays(date, 1 - weekdayOf(date));
}

export function ageOn(dateOfBirth: PlainDate, date: PlainDate): number {
  const birthdayToCome = date.slice(5) < dateOfBirth.slice(5);
  return Number(date.slice(0, 4)) - Number(dateOfBirth.slice(0, 4)) - (birthdayToCome ? 1 : 0);
}
