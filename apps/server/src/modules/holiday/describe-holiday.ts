import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { holidayRoutes, HolidaySummary } from '@flexshift/contract/holiday';
import { payAtAverage, referenceWeekCount } from '@flexshift/rules/holiday/average-pay';
import { leaveMinutesFor, statutoryLeaveMinutes } from '@flexshift/rules/holiday/leave-time';
import {
  afterWork,
  averageAt,
  expectedPrice,
  forecast,
  type Forecast,
} from '@flexshift/rules/holiday/outlook';
import { holidayPayFor, payFor, sumOf } from '@flexshift/rules/money';
import { addDays } from '@flexshift/rules/time/dates';
import { HOUR, ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { SignedIn } from '#platform/context';
import { invalid } from '#platform/refusal';
import { findHolder, LEAVER_STATUSES, type Whose } from './holder';
import { balanceOf } from './holiday-balance';
import { loadExpectedWork, loadPosition } from './position';

type Routes = typeof holidayRoutes;

const ABSENCES_SHOWN = 20;
const FORECAST_DAYS = 366;

export function estimateHoliday({
  hours,
  basePayPence,
}: InputOf<Routes['estimate']>): ReplyOf<Routes['estimate']> {
  const minutes = Math.round(hours * HOUR);
  return {
    grossPence: payFor(minutes, basePayPence),
    holidayPence: holidayPayFor(minutes, basePayPence),
    leaveMinutes: leaveMinutesFor(minutes),
    statutoryMinutes: statutoryLeaveMinutes(minutes),
  };
}

export async function describeHoliday(ctx: SignedIn, input: Whose): Promise<HolidaySummary> {
  const holder = await findHolder(ctx, input);
  const { books, history, thisWeek } = await loadPosition(ctx, holder.id);
  const work = await loadExpectedWork(ctx, holder);
  const { entries } = afterWork(books, work);
  const balance = balanceOf(books);
  return {
    name: holder.name,
    isActive: holder.status === 'active',
    isLeaver: LEAVER_STATUSES.includes(holder.status),
    canRollUp: holder.nation !== 'northernIreland',
    balance,
    worthPence: expectedPrice(books, history, thisWeek, balance.availableMinutes).pence,
    toCome: {
      pence: sumOf(entries, (entry) => entry.pence),
      minutes: sumOf(entries, (entry) => entry.minutes + entry.prepaidMinutes),
      shiftCount: work.length,
    },
    averageHourlyPence: payAtAverage(HOUR, averageAt(books, history, thisWeek)),
    absences: await ctx.db
      .selectFrom('absence')
      .select([
        'id',
        'kind',
        'startsOn',
        'endsOn',
        sql<boolean>`accrued_through is not null`.as('hasAccrued'),
      ])
      .where('workerId', '=', holder.id)
      .orderBy('startsOn', 'desc')
      .limit(ABSENCES_SHOWN)
      .execute(),
  };
}

export async function describeAverage(
  ctx: SignedIn,
  input: Whose,
): Promise<ReplyOf<Routes['average']>> {
  const holder = await findHolder(ctx, input);
  const { books, history, thisWeek } = await loadPosition(ctx, holder.id);
  const average = averageAt(books, history, thisWeek);
  return {
    ...average,
    hourlyPence: payAtAverage(HOUR, average),
    referenceWeeks: referenceWeekCount(holder.nation),
    weeks: average.weeks.map(({ weekStart, paidMinutes, payPence }) => ({
      weekStart,
      paidMinutes,
      payPence,
    })),
  };
}

export async function forecastHoliday(
  ctx: SignedIn,
  input: InputOf<Routes['forecast']>,
): Promise<Forecast> {
  const holder = await findHolder(ctx, input);
  const today = ukDateOf(ctx.now);
  if (input.date < today || input.date > addDays(today, FORECAST_DAYS)) {
    throw invalid('bad_dates', 'Choose a date in the next 12 months', 'date');
  }
  const { books, history } = await loadPosition(ctx, holder.id);
  return forecast(books, history, await loadExpectedWork(ctx, holder), today, input.date);
}
