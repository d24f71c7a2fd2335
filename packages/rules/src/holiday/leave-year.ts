import { addDays, daysBetween, type PlainDate } from '../time/dates';

export interface YearStart {
  startMonth: number;
  startDay: number;
}

export const DEFAULT_YEAR_START: YearStart = { startMonth: 4, startDay: 1 };

export interface LeaveYear {
  /** The calendar year that it starts in. */
  year: number;
  from: PlainDate;
  to: PlainDate;
}

export function leaveYearStarting(year: number, { startMonth, startDay }: YearStart): LeaveYear {
  const monthDay = [startMonth, startDay].map((part) => String(part).padStart(2, '0')).join('-');
  return { year, from: `${year}-${monthDay}`, to: addDays(`${year + 1}-${monthDay}`, -1) };
}

export function leaveYearOf(date: PlainDate, start: YearStart): LeaveYear {
  const year = Number(date.slice(0, 4));
  const sameYear = leaveYearStarting(year, start);
  return sameYear.from <= date ? sameYear : leaveYearStarting(year - 1, start);
}

/** `2026/27`, or `2026` for a calendar year. */
export function leaveYearName({ year, from }: Omit<LeaveYear, 'to'>): string {
  return from.endsWith('-01-01') ? String(year) : `${year}/${String(year + 1).slice(2)}`;
}

/** The latest reminder that is due, by how many weeks before the year's end it goes out. */
export function reminderDue(today: PlainDate, year: LeaveYear): number | undefined {
  return [4, 8].find((weeks) => daysBetween(today, year.to) <= weeks * 7);
}
