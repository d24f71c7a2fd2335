import type { attendanceRoutes } from '@flexshift/contract/attendance';
import type { InputOf } from '@flexshift/contract/core/route';
import { formatDayTime } from '@flexshift/rules/format';
import { lockOwnBooking } from '#modules/bookings/own-booking';
import { notify } from '#modules/notices/notify';
import { readStatedTime } from '#modules/timesheets/stated-time';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { lapseCantAttend, openCase } from './cases';
import { reviewSuspension } from './no-shows';

export function reportCantAttend(
  ctx: SignedIn,
  { id, note }: InputOf<typeof attendanceRoutes.cantAttend>,
): Promise<{ id: string }> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.state !== 'booked' || tx.now >= booking.endsAt) {
      throw conflict('wrong_state', 'This shift is no longer waiting for you');
    }
    const opened = await openCase(tx, booking, { kind: 'cantAttend', note });
    await notify(tx, 'managers', {
      kind: 'urgent',
      title: "Somebody can't attend",
      body: `Their shift starts on ${formatDayTime(booking.startsAt)}. Release the place so that it can be filled.`,
      link: '/exceptions',
    });
    return opened;
  });
}

export function reportMissedCheckIn(
  ctx: SignedIn,
  { id, note, ...times }: InputOf<typeof attendanceRoutes.reportMissedCheckIn>,
): Promise<{ id: string }> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.state !== 'booked' && booking.state !== 'noShow') {
      throw conflict('wrong_state', 'Only a shift with no check-in can be reported');
    }
    if (tx.now < booking.endsAt) {
      throw conflict('wrong_state', 'This shift has not ended, so you can still check in');
    }
    const claimed = await readStatedTime(tx, booking, times);
    await lapseCantAttend(tx, [id]);
    const opened = await openCase(tx, booking, { kind: 'missedCheckIn', note, claimed });

    // Reporting again after a refusal must not lift a suspension for ever.
    const declined = await tx.db
      .selectFrom('attendanceCase')
      .select('id')
      .where((row) => row.and({ bookingId: id, kind: 'missedCheckIn', state: 'declined' }))
      .executeTakeFirst();
    if (declined)
      throw conflict(
        'wrong_state',
        `Your report on this shift was declined. Speak to your ${tx.actor.role === 'seeker' ? 'coordinator' : 'manager'}.`,
      );

    await tx.db
      .updateTable('booking')
      .set({ excuse: booking.excuse ?? 'reported' })
      .where('id', '=', id)
      .execute();
    await reviewSuspension(tx, booking.workerId);
    return opened;
  });
}
