import type { attendanceRoutes } from '@flexshift/contract/attendance';
import type { Booking } from '@flexshift/contract/bookings';
import type { InputOf } from '@flexshift/contract/core/route';
import { checkInOpensAt } from '@flexshift/rules/attendance';
import { formatDayTime } from '@flexshift/rules/format';
import { dropSeconds } from '@flexshift/rules/time/instants';
import { bookingReply, lockOwnBooking } from '#modules/bookings/own-booking';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { lapseCantAttend } from './cases';

export function checkIn(
  ctx: SignedIn,
  { id, startedEarly = false }: InputOf<typeof attendanceRoutes.checkIn>,
): Promise<Booking> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.checkInAt) return bookingReply(booking);
    if (booking.state === 'cancelled')
      throw conflict('check_in_closed', 'This booking was cancelled');
    if (booking.state !== 'booked' || tx.now >= booking.endsAt) {
      throw conflict(
        'check_in_closed',
        'This shift has ended. If you worked it, report a missed check-in.',
      );
    }
    const opensAt = checkInOpensAt(booking.startsAt);
    if (tx.now < opensAt)
      throw conflict('check_in_closed', `Check-in opens on ${formatDayTime(opensAt)}`);

    // Time on a shift that is still running cannot also be an early start on this one.
    const running = await tx.db
      .selectFrom('booking')
      .select('id')
      .where('workerId', '=', tx.actor.id)
      .where('state', '=', 'checkedIn')
      .where('endsAt', '>', tx.now)
      .executeTakeFirst();
    await tx.db
      .updateTable('booking')
      .set({
        state: 'checkedIn',
        checkInAt: dropSeconds(tx.now),
        startedEarly: startedEarly && !running,
      })
      .where('id', '=', id)
      .execute();
    await lapseCantAttend(tx, [id]);
    return bookingReply({ ...booking, state: 'checkedIn' });
  });
}
