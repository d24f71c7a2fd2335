import type { LeaveQuote, LeaveRequest } from '@flexshift/contract/holiday';
import { payAtAverage } from '@flexshift/rules/holiday/average-pay';
import { afterWork, averageAt, expectedPrice } from '@flexshift/rules/holiday/outlook';
import { sumOf } from '@flexshift/rules/money';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { HOUR } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { loadNetPayEstimate } from '#modules/payroll/take-home';
import type { SignedIn } from '#platform/context';
import { findHolder } from './holder';
import { planLeave } from './plan-leave';
import { loadExpectedWork, loadPosition } from './position';

/** Prices each pay week as its run would, if every booked shift is worked. */
export async function quoteLeave(ctx: SignedIn, request: LeaveRequest): Promise<LeaveQuote> {
  const holder = await findHolder(ctx, request);
  const { books, history, thisWeek } = await loadPosition(ctx, holder.id);
  const days = await planLeave(ctx, holder, books, request);
  const expected = afterWork(books, await loadExpectedWork(ctx, holder));
  const booked = await ctx.db
    .selectFrom('leaveDay')
    .select(['date', 'minutes'])
    .where('workerId', '=', holder.id)
    .where('date', '>=', thisWeek)
    .where('prepaid', '=', false)
    .execute();

  const weeks: LeaveQuote['weeks'] = [];
  let takeHomePence = 0;
  for (const weekStart of request.prepaid
    ? []
    : new Set(days.map((day) => weekStartOf(day.date)))) {
    const minutesIn = (some: typeof days): number =>
      sumOf(some, (day) => (weekStartOf(day.date) === weekStart ? day.minutes : 0));
    const minutes = minutesIn(days);
    const { sharePence, averagePence, pence } = expectedPrice(
      expected,
      history,
      weekStart,
      minutes,
    );
    weeks.push({
      weekStart,
      payday: paydayOf(weekStart),
      minutes,
      sharePence,
      averagePence,
      pence,
    });

    // Tax depends on the week's other pay, so take-home is what this leave adds to it.
    const otherPence =
      (expected.weeks.find((week) => week.weekStart === weekStart)?.payPence ?? 0) +
      expectedPrice(expected, history, weekStart, minutesIn(booked)).pence;
    const { netPayOf } = await loadNetPayEstimate(ctx, holder.id, weekStart);
    takeHomePence += netPayOf(otherPence + pence).netPence - netPayOf(otherPence).netPence;
  }
  return {
    pence: sumOf(weeks, (week) => week.pence),
    takeHomePence,
    averageHourlyPence: payAtAverage(
      HOUR,
      averageAt(expected, history, weeks[0]?.weekStart ?? thisWeek),
    ),
    weeks,
  };
}
