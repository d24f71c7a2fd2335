import type { Booking } from '@flexshift/contract/bookings';
import { cancelDeadline } from '@flexshift/rules/attendance';
import { formatDayTime } from '@flexshift/rules/format';
import { dropSeconds } from '@flexshift/rules/time/instants';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { bookingReply, lockOwnBooking } from './own-booking';
import { releaseBookings } from './release-bookings';

export function cancelBooking(ctx: SignedIn, { id }: { id: string }): Promise<Booking> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.state === 'cancelled') return bookingReply(booking);
    const days = booking.tripDays
      ? await tx.db
          .selectFrom('booking')
          .selectAll()
          .where('groupId', '=', booking.groupId)
          .orderBy('startsAt')
          .execute()
      : [booking];

    const deadline = cancelDeadline((days[0] ?? booking).startsAt);
    if (booking.state !== 'booked' || (dropSeconds(tx.now) > deadline && !booking.mayLeaveFreely)) {
      throw conflict(
        'too_late_to_cancel',
        `Cancelling closed 24 hours before the start, on ${formatDayTime(deadline)}. If you can't attend, tell your coordinator.`,
      );
    }
    await releaseBookings(
      tx,
      days.map((day) => day.id),
    );
    return bookingReply({ ...booking, state: 'cancelled' });
  });
}
