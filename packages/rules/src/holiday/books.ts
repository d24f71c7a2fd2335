import { sumOf } from '../money';
import type { PlainDate } from '../time/dates';

export const entryNames = {
  work: 'Shift',
  workCorrection: 'Corrected timesheet',
  topUp: 'Minimum wage top-up',
  adjustment: 'Pay adjustment',
  absence: 'Sick or family leave',
  opening: 'Opening balance',
  correction: 'Correction',
  writeOff: 'Written off',
  leave: 'Leave taken',
  timeOff: 'Time off, already paid',
  rolledUp: 'Rolled-up holiday pay',
  leftover: 'Money left with no time',
  payOut: 'Paid out on leaving',
} as const;
export type EntryKind = keyof typeof entryNames;

export interface Amounts {
  pence: number;
  minutes: number;
  /** Time off that rolled-up pay has already paid for. It is never priced. */
  prepaidMinutes: number;
}

export interface Entry extends Amounts {
  kind: EntryKind;
  weekStart: PlainDate | null;
  topUpPence: number;
  /** The sum in words, as it stood when the entry was made. */
  working: string;
  sourceId: string | null;
}

export interface WeekOfWork {
  weekStart: PlainDate;
  paidMinutes: number;
  /** Pay for work: top-ups and bonuses in, holiday pay out. */
  payPence: number;
  holidayPence: number;
}

export interface Week extends WeekOfWork {
  /** Fixed by the worker's choice when the week first accrues, so corrections follow it too. */
  rolledUp: boolean;
  realMinutes: number;
  pendingPence: number;
  pendingMinutes: number;
  writtenOffPence: number;
  writtenOffMinutes: number;
}

/** One worker's holiday while an operation works on it. The rules change it in place. */
export interface Books {
  rolledUp: boolean;
  /** The sums of every entry. */
  balance: Amounts;
  /** Booked leave that no run has paid yet. */
  reserved: Omit<Amounts, 'pence'>;
  /** Every week with something pending, and any other that the operation touches. */
  weeks: Week[];
  /** Made by this operation, and not yet saved. */
  entries: Entry[];
}

export function post(
  books: Books,
  details: Partial<Entry> & Pick<Entry, 'kind' | 'working'>,
): void {
  const entry: Entry = {
    kind: details.kind,
    weekStart: details.weekStart ?? null,
    pence: details.pence ?? 0,
    minutes: details.minutes ?? 0,
    prepaidMinutes: details.prepaidMinutes ?? 0,
    topUpPence: details.topUpPence ?? 0,
    working: details.working,
    sourceId: details.sourceId ?? null,
  };
  if (!entry.pence && !entry.minutes && !entry.prepaidMinutes) return;
  books.entries.push(entry);
  books.balance.pence += entry.pence;
  books.balance.minutes += entry.minutes;
  books.balance.prepaidMinutes += entry.prepaidMinutes;
}

/** What approved runs have released, reserved time included. */
export function availableIn({ balance, weeks }: Books): Amounts {
  return {
    pence: balance.pence - sumOf(weeks, (week) => week.pendingPence),
    minutes: balance.minutes - sumOf(weeks, (week) => (week.rolledUp ? 0 : week.pendingMinutes)),
    prepaidMinutes:
      balance.prepaidMinutes - sumOf(weeks, (week) => (week.rolledUp ? week.pendingMinutes : 0)),
  };
}

/** What can still be booked. */
export function freeMinutesIn(books: Books, prepaid: boolean): number {
  const ledger = prepaid ? 'prepaidMinutes' : 'minutes';
  return availableIn(books)[ledger] - books.reserved[ledger];
}

export function timeOn(prepaid: boolean, minutes: number): Partial<Amounts> {
  return prepaid ? { prepaidMinutes: minutes } : { minutes };
}

export function weekIn(books: Books, weekStart: PlainDate): Week {
  const known = books.weeks.find((week) => week.weekStart === weekStart);
  if (known) return known;
  const week: Week = {
    weekStart,
    rolledUp: books.rolledUp,
    paidMinutes: 0,
    realMinutes: 0,
    payPence: 0,
    holidayPence: 0,
    pendingPence: 0,
    pendingMinutes: 0,
    writtenOffPence: 0,
    writtenOffMinutes: 0,
  };
  books.weeks.push(week);
  return week;
}
