import { divideRounded, holidayPayFor, payFor, sumOf } from '../money';
import { addDays, daysBetween, weekStartOf, type PlainDate } from '../time/dates';
import { HOUR } from '../time/instants';
import { accrueWork } from './accrual';
import {
  averagePay,
  payAtAverage,
  priceLeave,
  type AveragePay,
  type LeavePrice,
} from './average-pay';
import { availableIn, type Books } from './books';
import { withWeeksOf, type PayHistory } from './weekly-run';

// Estimates. Each runs the ledgers' own rules on a copy of the books.

const PACE_WEEKS = 12;

/** A booked shift, or a timesheet that is not yet approved. */
export interface ExpectedWork {
  weekStart: PlainDate;
  minutes: number;
  basePayPence: number;
}

/** The books as they will be once this work is approved. Its accrual is in `entries`. */
export function afterWork(books: Books, work: ExpectedWork[]): Books {
  const copy = {
    ...books,
    balance: { ...books.balance },
    weeks: books.weeks.map((week) => ({ ...week })),
    entries: [],
  };
  for (const { weekStart, minutes, basePayPence } of work) {
    accrueWork(copy, {
      timesheetId: '',
      weekStart,
      paidMinutes: minutes,
      realMinutes: minutes,
      timesheetMinutes: minutes,
      basePayPence,
      grossPence: payFor(minutes, basePayPence),
      holidayPence: holidayPayFor(minutes, basePayPence),
      isCorrection: false,
    });
  }
  return copy;
}

export function averageAt(books: Books, history: PayHistory, weekStart: PlainDate): AveragePay {
  return averagePay(
    withWeeksOf(books, history).weeks,
    weekStart,
    history.nation,
    history.fallbackHourlyPence,
  );
}

function availableBefore(books: Books, weekStart: PlainDate): { pence: number; minutes: number } {
  const weeks = books.weeks.filter((week) => week.rolledUp || week.weekStart >= weekStart);
  return availableIn({ ...books, weeks });
}

/** What time taken in a week should pay, once the runs before it have been approved. */
export function expectedPrice(
  books: Books,
  history: PayHistory,
  weekStart: PlainDate,
  minutes: number,
): LeavePrice {
  return priceLeave(
    minutes,
    availableBefore(books, weekStart),
    averageAt(books, history, weekStart),
  );
}

export interface Forecast {
  /** Counting only work that is done or booked. */
  booked: { pence: number; minutes: number };
  /** If every week from next week on has at least the usual hours. */
  usual: { pence: number; minutes: number };
  usualWeekMinutes: number;
}

function usualWeekMinutes(history: PayHistory, thisWeek: PlainDate): number {
  const weekCount = Math.min(PACE_WEEKS, daysBetween(history.firstWeek ?? thisWeek, thisWeek) / 7);
  if (weekCount <= 0) return 0;
  const since = addDays(thisWeek, -7 * weekCount);
  const recent = history.weeks.filter(
    (week) => week.weekStart >= since && week.weekStart < thisWeek,
  );
  return (
    divideRounded(
      sumOf(recent, (week) => week.paidMinutes),
      weekCount * 15,
    ) * 15
  );
}

/** The leave that should be free to book on a date, and what it would pay. */
export function forecast(
  books: Books,
  history: PayHistory,
  work: ExpectedWork[],
  today: PlainDate,
  date: PlainDate,
): Forecast {
  // A week's run is approved by the Tuesday after it.
  const openWeek = weekStartOf(addDays(date, -1));
  const thisWeek = weekStartOf(today);
  const usualMinutes = usualWeekMinutes(history, thisWeek);
  const basePayPence = payAtAverage(HOUR, averageAt(books, history, thisWeek));
  const unbooked: ExpectedWork[] = [];
  for (
    let weekStart = addDays(thisWeek, 7);
    weekStart < openWeek;
    weekStart = addDays(weekStart, 7)
  ) {
    const minutes =
      usualMinutes - sumOf(work, (shift) => (shift.weekStart === weekStart ? shift.minutes : 0));
    if (minutes > 0) unbooked.push({ weekStart, minutes, basePayPence });
  }

  function freeAfter(expected: ExpectedWork[]): Forecast['booked'] {
    const then = afterWork(books, expected);
    const minutes = availableBefore(then, openWeek).minutes - then.reserved.minutes;
    return { minutes, pence: expectedPrice(then, history, openWeek, minutes).pence };
  }
  return {
    booked: freeAfter(work),
    usual: freeAfter([...work, ...unbooked]),
    usualWeekMinutes: usualMinutes,
  };
}
