import type { attendanceRoutes } from '@flexshift/contract/attendance';
import type { Booking } from '@flexshift/contract/bookings';
import type { InputOf } from '@flexshift/contract/core/route';
import { dropSeconds } from '@flexshift/rules/time/instants';
import { bookingReply, lockOwnBooking } from '#modules/bookings/own-booking';
import { createTimesheets } from '#modules/timesheets/create-timesheets';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid } from '#platform/refusal';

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
    await tx.db
      .updateTable('booking')
      .set({ state: 'completed', checkOutAt: dropSeconds(tx.now), finishedAt })
      .where('id', '=', id)
      .execute();
    await createTimesheets(tx, [id]);
    return bookingReply({ ...booking, state: 'completed' });
  });
}
