import { scheduledMinutes, toQuarterHour } from '@flexshift/rules/attendance';
import type { Books } from '@flexshift/rules/holiday/books';
import type { ExpectedWork } from '@flexshift/rules/holiday/outlook';
import type { PayHistory } from '@flexshift/rules/holiday/weekly-run';
import { bookedPayFor } from '@flexshift/rules/pay-rate';
import { weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, DAY, ukDateOf } from '@flexshift/rules/time/instants';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { booksOf, loadBooks } from './books';
import type { Holder } from './holder';
import { loadPayHistory } from './pay-history';

// A booking is closed within hours of its end, so years of older ones need not be read.
const LONGEST_OPEN_MINUTES = 7 * DAY;

/** Where one worker's holiday stands, which every estimate starts from. */
export interface Position {
  books: Books;
  history: PayHistory;
  thisWeek: PlainDate;
}

export async function loadPosition(ctx: Context, workerId: string): Promise<Position> {
  const thisWeek = weekStartOf(ukDateOf(ctx.now));
  return {
    books: booksOf(await loadBooks(ctx, [workerId]), workerId),
    history: await loadPayHistory(ctx, workerId, thisWeek),
    thisWeek,
  };
}

export async function loadExpectedWork(ctx: Context, holder: Holder): Promise<ExpectedWork[]> {
  const unapproved = await ctx.db
    .selectFrom('timesheet')
    .select(['weekStart', 'paidMinutes as minutes', 'basePayPence'])
    .where('workerId', '=', holder.id)
    .where('approvedAt', 'is', null)
    .execute();
  const bookings = await ctx.db
    .selectFrom('booking as b')
    .innerJoin('shift', 'shift.id', 'b.shiftId')
    .select([
      'b.startsAt',
      'b.endsAt',
      'b.breakMinutes',
      'b.roleId',
      'claimedPayPence',
      'comparablePayPence',
      'upliftPence',
    ])
    .where('workerId', '=', holder.id)
    .where('state', 'in', ['booked', 'checkedIn'])
    .where('b.startsAt', '>', addMinutes(ctx.now, -LONGEST_OPEN_MINUTES))
    .execute();
  if (bookings.length === 0) return unapproved;

  const tables = await loadPayTables(ctx);
  return unapproved.concat(
    bookings.map((booking) => {
      const date = ukDateOf(booking.startsAt);
      return {
        weekStart: weekStartOf(date),
        minutes: toQuarterHour(scheduledMinutes(booking)),
        basePayPence: bookedPayFor(tables, holder, booking, date),
      };
    }),
  );
}
