import { formatDuration, formatHours, formatPence } from '../format';
import { divideRounded, HOLIDAY_BASIS_POINTS, holidayPayFor } from '../money';
import type { PlainDate } from '../time/dates';
import {
  availableIn,
  freeMinutesIn,
  post,
  timeOn,
  weekIn,
  type Books,
  type Entry,
  type Week,
} from './books';
import { WRITTEN_OFF } from './correction';
import { leaveMinutesFor } from './leave-time';

/** An approved timesheet's figures, or the difference that a correction made to them. */
export interface PostedWork {
  timesheetId: string;
  weekStart: PlainDate;
  paidMinutes: number;
  realMinutes: number;
  grossPence: number;
  holidayPence: number;
  isCorrection: boolean;
  /** The whole timesheet as it now stands. */
  timesheetMinutes: number;
  basePayPence: number;
}

/** Pay for work that is on no timesheet. */
export interface Extra {
  weekStart: PlainDate;
  kind: 'topUp' | 'adjustment';
  pence: number;
  sourceId?: string | undefined;
}

interface Placed {
  pending: number;
  writtenOff: number;
}

/**
 * A gain first cancels the week's write-off, so that a correction and its reversal add nothing.
 * A loss comes off what is pending, then off what is spare, and the rest is written off.
 */
function place(change: number, pending: number, spare: number, writtenOff: number): Placed {
  if (change >= 0) {
    const cancelled = Math.min(change, writtenOff);
    return { pending: pending + change - cancelled, writtenOff: writtenOff - cancelled };
  }
  return {
    pending: Math.max(0, pending + change),
    writtenOff: writtenOff + Math.max(0, -change - pending - spare),
  };
}

type Accrual = Pick<Entry, 'kind' | 'working' | 'sourceId' | 'pence' | 'minutes'>;

function accrue(books: Books, week: Week, { minutes, ...accrual }: Accrual): void {
  const { weekStart, rolledUp } = week;
  // Rolled-up money has been paid, and is not taken back out of a balance built up separately.
  const sparePence = rolledUp ? 0 : availableIn(books).pence;
  const money = place(accrual.pence, week.pendingPence, sparePence, week.writtenOffPence);
  const spareMinutes = freeMinutesIn(books, rolledUp);
  const time = place(minutes, week.pendingMinutes, spareMinutes, week.writtenOffMinutes);

  post(books, { ...accrual, weekStart, ...timeOn(rolledUp, minutes) });
  post(books, {
    kind: 'writeOff',
    weekStart,
    sourceId: accrual.sourceId,
    pence: money.writtenOff - week.writtenOffPence,
    ...timeOn(rolledUp, time.writtenOff - week.writtenOffMinutes),
    working:
      accrual.pence < 0 || minutes < 0 ? WRITTEN_OFF : 'Cancels an earlier write-off for this week',
  });
  week.holidayPence += accrual.pence;
  week.pendingPence = money.pending;
  week.pendingMinutes = time.pending;
  week.writtenOffPence = money.writtenOff;
  week.writtenOffMinutes = time.writtenOff;
}

function workedIn(week: Week): number {
  return Math.max(week.paidMinutes, week.realMinutes);
}

export function accrueWork(books: Books, work: PostedWork): void {
  const week = weekIn(books, work.weekStart);
  const leaveBefore = leaveMinutesFor(workedIn(week));
  week.paidMinutes += work.paidMinutes;
  week.realMinutes += work.realMinutes;
  week.payPence += work.grossPence;
  const leave = leaveMinutesFor(workedIn(week));

  const whole = holidayPayFor(work.timesheetMinutes, work.basePayPence);
  const sum = `${formatHours(work.timesheetMinutes)} × ${formatPence(work.basePayPence)} × 12.07% = ${formatPence(whole)}`;
  const change = work.isCorrection ? `, in place of ${formatPence(whole - work.holidayPence)}` : '';
  accrue(books, week, {
    kind: work.isCorrection ? 'workCorrection' : 'work',
    sourceId: work.timesheetId,
    pence: work.holidayPence,
    minutes: leave - leaveBefore,
    working: `${sum}${change}\nThe week's ${formatDuration(workedIn(week))} so far earns ${formatDuration(leave)} off`,
  });
}

/** Gives the money accrued. */
export function accrueExtra(books: Books, extra: Extra): number {
  const week = weekIn(books, extra.weekStart);
  const pence = divideRounded(extra.pence * HOLIDAY_BASIS_POINTS, 10_000);
  week.payPence += extra.pence;
  accrue(books, week, {
    kind: extra.kind,
    sourceId: extra.sourceId ?? null,
    pence,
    minutes: 0,
    working: `${formatPence(extra.pence)} × 12.07% = ${formatPence(pence)}`,
  });
  return pence;
}
