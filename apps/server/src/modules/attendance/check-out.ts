import type { attendanceRoutes } from '@flexshift/contract/attendance';
import type { Booking } from '@flexshift/contract/bookings';
import type { InputOf } from '@flexshift/contract/core/route';
import {
  CHECK_OUT_CAP_MINUTES,
  countedStart,
  isNothingWorked,
  workedTime,
} from '@flexshift/rules/attendance';
import { addMinutes, dropSeconds, earliest, type Instant } from '@flexshift/rules/time/instants';
import { bookingReply, lockOwnBooking, type BookingRow } from '#modules/bookings/own-booking';
import { clockingsOf, createTimesheets } from '#modules/timesheets/create-timesheets';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid } from '#platform/refusal';

/** When the worker's next shift began to count, if they have checked in to it or it has hours. */
async function nextShiftBegan(ctx: SignedIn, booking: BookingRow): Promise<Instant | undefined> {
  const next = await ctx.db
    .selectFrom('booking')
    .leftJoin('timesheet', 'timesheet.bookingId', 'booking.id')
    .select(['startsAt', 'checkInAt', 'startedEarly', 'countedFrom'])
    .where('booking.workerId', '=', booking.workerId)
    .where('startsAt', '>', booking.startsAt)
    .where('booking.state', 'in', ['checkedIn', 'completed'])
    .orderBy('startsAt')
    .executeTakeFirst();
  if (!next) return undefined;
  return (
    next.countedFrom ?? countedStart(next, { ...next, checkInAt: next.checkInAt ?? next.startsAt })
  );
}

/** The worker can check in again, and is a no-show if they do not. */
async function undoCheckIn(ctx: SignedIn, booking: BookingRow): Promise<Booking> {
  await ctx.db
    .updateTable('booking')
    .set({ state: 'booked', checkInAt: null, startedEarly: false })
    .where('id', '=', booking.id)
    .execute();
  return bookingReply({ ...booking, state: 'booked' });
}

export function checkOut(
  ctx: SignedIn,
  { id, finishedAt }: InputOf<typeof attendanceRoutes.checkOut>,
): Promise<Booking> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.state === 'completed') return bookingReply(booking);
    if (!booking.checkInAt)
      throw conflict('not_checked_in', "You haven't checked in to this shift");
    if (finishedAt && (finishedAt < booking.checkInAt || finishedAt > tx.now)) {
      throw invalid(
        'bad_times',
        'Your finishing time must be between your check-in and now',
        'finishedAt',
      );
    }
    // No minute is paid on two shifts.
    const movedOnAt = await nextShiftBegan(tx, booking);
    // A stated finish lifts the cap on real minutes, so moving on stands in for one only within the cap.
    const claimedTo =
      finishedAt ?? earliest(tx.now, addMinutes(booking.endsAt, CHECK_OUT_CAP_MINUTES));
    const finish = movedOnAt && movedOnAt < claimedTo ? movedOnAt : finishedAt;
    const leaving = { checkOutAt: dropSeconds(tx.now), finishedAt: finish ?? null };
    if (isNothingWorked(booking, workedTime(booking, clockingsOf({ ...booking, ...leaving }))))
      return undoCheckIn(tx, booking);
    await tx.db
      .updateTable('booking')
      .set({ state: 'completed', ...leaving })
      .where('id', '=', id)
      .execute();
    await createTimesheets(tx, [id]);
    return bookingReply({ ...booking, state: 'completed' });
  });
}
