import { gregorianEaster } from 'date-easter';
import { addDays, type PlainDate } from './dates';

/** The Friday after a pay week. Tax always uses this date. */
export function regularPaydayOf(weekStart: PlainDate): PlainDate {
  return addDays(weekStart, 11);
}

// The banks pay on England's calendar, where only these holidays fall on a Thursday or a Friday.
function banksAreClosed(date: PlainDate): boolean {
  const goodFriday = addDays(gregorianEaster(Number(date.slice(0, 4))).toString(), -2);
  return date === goodFriday || ['01-01', '12-25', '12-26'].includes(date.slice(5));
}

/** The day that the money goes: the regular payday, or the working day before a bank holiday. */
export function paydayOf(weekStart: PlainDate): PlainDate {
  let payday = regularPaydayOf(weekStart);
  while (banksAreClosed(payday)) payday = addDays(payday, -1);
  return payday;
}
