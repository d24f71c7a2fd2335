import { countOf, formatDuration, formatPence } from '../format';
import { divideRounded, sumOf } from '../money';
import { addDays, datesThrough, daysBetween, weekStartOf, type PlainDate } from '../time/dates';
import { HOUR } from '../time/instants';
import { LOOK_BACK_WEEKS, payAtAverage, type AveragePay } from './average-pay';
import type { Amounts, Books, WeekOfWork } from './books';
import { correct } from './correction';
import { leaveMinutesFor } from './leave-time';

export const absenceNames = { sick: 'Sick leave', family: 'Family leave' } as const;
export type AbsenceKind = keyof typeof absenceNames;

export interface Absence {
  id: string;
  startsOn: PlainDate;
  /** The last day, or null while it goes on. */
  endsOn: PlainDate | null;
  accruedThrough: PlainDate | null;
}

export interface WorkHistory {
  weeks: WeekOfWork[];
  firstWeek: PlainDate | null;
  absences: Absence[];
}

export interface AbsenceAccrual {
  weekStart: PlainDate;
  pence: number;
  minutes: number;
  working: string;
}

/** The 52 weeks before an absence. Weeks without work count, and those of other absences are replaced. */
function weeksBefore(absence: Absence, history: WorkHistory): PlainDate[] {
  const startWeek = weekStartOf(absence.startsOn);
  const earlier = Array.from({ length: LOOK_BACK_WEEKS }, (_, back) =>
    addDays(startWeek, -7 * (back + 1)),
  ).filter(
    (week) =>
      week >= (history.firstWeek ?? startWeek) &&
      !history.absences.some(
        ({ startsOn, endsOn }) => weekStartOf(startsOn) <= week && week <= (endsOn ?? week),
      ),
  );
  // Someone who falls ill in their first week has only that week to go by.
  return earlier.length > 0 ? earlier.slice(0, 52) : [startWeek];
}

/** What each week of an absence accrues, from where the last run stopped. A part week accrues by its days. */
export function absenceAccruals(
  absence: Absence,
  through: PlainDate,
  history: WorkHistory,
  terms: { rolledUp: boolean; average: AveragePay },
): AbsenceAccrual[] {
  const last = absence.endsOn && absence.endsOn < through ? absence.endsOn : through;
  if (absence.accruedThrough && absence.accruedThrough >= last) return [];
  const counted = weeksBefore(absence, history);
  const worked = history.weeks.filter((week) => counted.includes(week.weekStart));
  const share = (days: number, amountOf: (week: WeekOfWork) => number): number =>
    divideRounded(sumOf(worked, amountOf) * days, counted.length * 7);
  const usualWeek = formatDuration(share(7, (week) => week.paidMinutes));

  const accruals: AbsenceAccrual[] = [];
  let from = absence.accruedThrough ? addDays(absence.accruedThrough, 1) : absence.startsOn;
  while (from <= last) {
    const weekStart = weekStartOf(from);
    const nextWeek = addDays(weekStart, 7);
    const days = Math.min(daysBetween(from, nextWeek), daysBetween(from, last) + 1);
    const minutes = leaveMinutesFor(share(days, (week) => week.paidMinutes));
    const pence = terms.rolledUp
      ? share(days, (week) => week.holidayPence)
      : payAtAverage(minutes, terms.average);
    const money = terms.rolledUp
      ? `Average weekly holiday pay for those days = ${formatPence(pence)}`
      : `${formatDuration(minutes)} × ${formatPence(payAtAverage(HOUR, terms.average))} = ${formatPence(pence)}`;
    const time = `${countOf(days, 'day')} of an average ${usualWeek} week earns ${formatDuration(minutes)} off`;
    accruals.push({ weekStart, pence, minutes, working: `${time}\n${money}` });
    from = nextWeek;
  }
  return accruals;
}

/** What an absence has left in the ledgers for one week. Rolled-up pay has been paid, and leaves no money. */
export interface AccruedWeek extends Amounts {
  weekStart: PlainDate;
}

/** Takes back what was accrued for the days after an absence really ended. */
export function takeBackAbsence(
  books: Books,
  absence: Absence,
  lastDay: PlainDate,
  weeks: AccruedWeek[],
): void {
  for (const { weekStart, pence, minutes, prepaidMinutes } of weeks) {
    const accrued = datesThrough(weekStart, addDays(weekStart, 6)).filter(
      (date) => date >= absence.startsOn && date <= (absence.accruedThrough ?? ''),
    );
    const days = accrued.filter((date) => date > lastDay).length;
    if (days === 0) continue;
    const part = (amount: number): number => divideRounded(-amount * days, accrued.length);
    correct(books, {
      weekStart,
      sourceId: absence.id,
      pence: part(pence),
      minutes: part(minutes),
      prepaidMinutes: part(prepaidMinutes),
      working: `${countOf(days, 'day')} had been recorded as absence by mistake`,
    });
  }
}
