import { countedStart, statedTime, type CountedTime } from '@flexshift/rules/attendance';
import { formatDay } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import {
  addMinutes,
  DAY,
  HOUR,
  minutesBetween,
  ukDateOf,
  type Instant,
} from '@flexshift/rules/time/instants';
import type { BookingRow } from '#modules/bookings/own-booking';
import type { Context } from '#platform/context';
import { invalid, type Refusal } from '#platform/refusal';
import { clockingsOf } from './create-timesheets';

// Far enough for any overrun, and near enough to catch a wrong date.
const REACH_MINUTES = 12 * HOUR;

interface Changes {
  startedAt?: Instant;
  finishedAt?: Instant;
  breakMinutes?: number;
}

const badTimes = (field: keyof Changes, message: string): Refusal =>
  invalid('bad_times', message, field);

/** No minute is paid on two shifts. */
async function refuseOverlap(
  ctx: Context,
  booking: BookingRow,
  from: Instant,
  to: Instant,
): Promise<void> {
  const clash = await ctx.db
    .selectFrom('timesheet')
    .select('workDate')
    .where('workerId', '=', booking.workerId)
    .where('workDate', '>=', addDays(ukDateOf(booking.startsAt), -2))
    .where('bookingId', '<>', booking.id)
    .where('countedFrom', '<', to)
    .where('countedTo', '>', from)
    .executeTakeFirst();
  if (clash)
    throw badTimes(
      'finishedAt',
      `That overlaps another timesheet, for ${formatDay(clash.workDate)}`,
    );

  const unclosed = await ctx.db
    .selectFrom('booking')
    .selectAll()
    .where('workerId', '=', booking.workerId)
    .where('state', '=', 'checkedIn')
    .where('endsAt', '>', from)
    .execute();
  const begun = unclosed.find((other) => countedStart(other, clockingsOf(other)) < to);
  if (begun)
    throw badTimes(
      'finishedAt',
      `That overlaps a shift with no check-out yet, on ${formatDay(begun.startsAt)}`,
    );
}

/** Applies what somebody says was worked on a booking to the time in hand, and refuses the impossible. */
export async function readStatedTime(
  ctx: Context,
  booking: BookingRow,
  changes: Changes,
  current = statedTime(booking.startsAt, booking.endsAt, booking.breakMinutes),
): Promise<CountedTime> {
  const {
    startedAt = current.countedFrom,
    finishedAt = current.countedTo,
    breakMinutes = current.breakMinutes,
  } = changes;
  const elapsed = minutesBetween(startedAt, finishedAt);
  if (elapsed < 0) throw badTimes('finishedAt', 'The finish must be after the start');
  if (finishedAt > ctx.now && finishedAt !== current.countedTo)
    throw badTimes('finishedAt', 'That time has not come yet');
  if (startedAt < addMinutes(booking.startsAt, -REACH_MINUTES))
    throw badTimes('startedAt', 'That is over 12 hours before the shift. Check the date.');
  if (finishedAt > addMinutes(booking.endsAt, REACH_MINUTES))
    throw badTimes('finishedAt', 'That is over 12 hours after the shift. Check the date.');
  if (elapsed > DAY) throw badTimes('finishedAt', 'That is over 24 hours. Check the dates.');
  if (breakMinutes > elapsed)
    throw badTimes('breakMinutes', 'The break is longer than the time worked');

  await refuseOverlap(ctx, booking, startedAt, finishedAt);
  // Agreeing to times as they stand keeps their real minutes, which may run past the cap.
  const isUnchanged =
    startedAt === current.countedFrom &&
    finishedAt === current.countedTo &&
    breakMinutes === current.breakMinutes;
  return isUnchanged ? current : statedTime(startedAt, finishedAt, breakMinutes);
}
