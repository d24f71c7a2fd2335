import { sumOf } from '../money';
import { addDays, type PlainDate } from '../time/dates';
import type { EntryKind } from './books';

const entryHeadings: Record<EntryKind, 'accrued' | 'adjusted' | 'paid'> = {
  work: 'accrued',
  workCorrection: 'accrued',
  topUp: 'accrued',
  adjustment: 'accrued',
  absence: 'accrued',
  opening: 'adjusted',
  correction: 'adjusted',
  writeOff: 'adjusted',
  leave: 'paid',
  timeOff: 'paid',
  rolledUp: 'paid',
  leftover: 'paid',
  payOut: 'paid',
};

export const paidKinds = (Object.keys(entryHeadings) as EntryKind[]).filter(
  (kind) => entryHeadings[kind] === 'paid',
);

interface Total {
  pence: number;
  minutes: number;
}

/** Entries of one kind, summed. */
export interface Movement extends Total {
  kind: EntryKind;
  /** The first of the month, or null for all that came before the period. */
  month: PlainDate | null;
  topUpPence: number;
}

export interface RollForward {
  opening: Total;
  accrued: Total;
  adjusted: Total;
  paid: Total;
  closing: Total;
  topUpPence: number;
  months: { month: PlainDate; accruedPence: number; closingPence: number }[];
}

function totalOf(movements: Movement[], sign = 1): Total {
  return {
    pence: sumOf(movements, (movement) => sign * movement.pence),
    minutes: sumOf(movements, (movement) => sign * movement.minutes),
  };
}

function monthsThrough(from: PlainDate, to: PlainDate): PlainDate[] {
  const month = `${from.slice(0, 8)}01`;
  return month > to ? [] : [month, ...monthsThrough(addDays(month, 31), to)];
}

export function rollForward(
  movements: Movement[],
  period: { from: PlainDate; to: PlainDate },
): RollForward {
  const within = movements.filter((movement) => movement.month !== null);
  const under = (heading: string): Movement[] =>
    within.filter((movement) => entryHeadings[movement.kind] === heading);
  return {
    opening: totalOf(movements.filter((movement) => movement.month === null)),
    accrued: totalOf(under('accrued')),
    adjusted: totalOf(under('adjusted')),
    paid: totalOf(under('paid'), -1),
    closing: totalOf(movements),
    topUpPence: sumOf(within, (movement) => movement.topUpPence),
    months: monthsThrough(period.from, period.to).map((month) => ({
      month,
      accruedPence: totalOf(under('accrued').filter((movement) => movement.month === month)).pence,
      closingPence: totalOf(movements.filter((movement) => (movement.month ?? month) <= month))
        .pence,
    })),
  };
}
