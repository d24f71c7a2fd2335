import type { HolidaySummary } from '@flexshift/contract/holiday';
import { availableIn, freeMinutesIn, type Books } from '@flexshift/rules/holiday/books';
import { divideRounded } from '@flexshift/rules/money';
import type { Context } from '#platform/context';
import { booksOf, loadBooks } from './books';

/** Available, reserved and pending add up to the total. */
export type HolidayBalance = HolidaySummary['balance'];

export function balanceOf(books: Books): HolidayBalance {
  const { balance, reserved, rolledUp } = books;
  const released = availableIn(books);
  const reservedPence =
    reserved.minutes && divideRounded(released.pence * reserved.minutes, released.minutes);
  return {
    availablePence: released.pence - reservedPence,
    availableMinutes: freeMinutesIn(books, false),
    reservedPence,
    reservedMinutes: reserved.minutes,
    pendingPence: balance.pence - released.pence,
    pendingMinutes: balance.minutes - released.minutes,
    totalPence: balance.pence,
    totalMinutes: balance.minutes,
    prepaidMinutes: freeMinutesIn(books, true),
    rolledUp,
  };
}

export async function holidayBalance(ctx: Context, workerId: string): Promise<HolidayBalance> {
  return balanceOf(booksOf(await loadBooks(ctx, [workerId]), workerId));
}
