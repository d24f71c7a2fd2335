import { countOf, formatDay } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import type { Instant } from '@flexshift/rules/time/instants';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { releaseBookings } from './release-bookings';

interface FutureBooking {
  id: string;
  shiftId: string;
  requestId: string;
  providerId: string;
  tripDays: number | null;
  startsAt: Instant;
  endsAt: Instant;
  mayLeaveFreely: boolean;
}

/** In date order. */
export function futureBookings(ctx: Context, workerId: string): Promise<FutureBooking[]> {
  return ctx.db
    .selectFrom('booking')
    .innerJoin('request', 'request.id', 'booking.requestId')
    .select(['booking.id', 'shiftId', 'requestId', 'providerId', 'booking.tripDays'])
    .select(['booking.startsAt', 'booking.endsAt', 'mayLeaveFreely'])
    .where('workerId', '=', workerId)
    .where('booking.tenantId', '=', ctx.tenantId)
    .where('state', '=', 'booked')
    .where('booking.startsAt', '>', ctx.now)
    .orderBy('booking.startsAt')
    .execute();
}

/** Releases one worker's bookings, and tells each provider which of their shifts have reopened. */
export async function releaseAndTell(ctx: Context, bookings: FutureBooking[]): Promise<void> {
  await releaseBookings(
    ctx,
    bookings.map(({ id }) => id),
  );
  for (const [requestId, lost] of groupBy(bookings, (booking) => booking.requestId)) {
    const { providerId, startsAt } = lost[0];
    await notify(
      ctx,
      { providerId },
      {
        kind: 'shift',
        title: `${countOf(lost.length, 'place')} reopened, from ${formatDay(startsAt)}`,
        body: 'Somebody who was booked is no longer coming. Other seekers can now take the work.',
        link: `/requests/${requestId}`,
      },
    );
  }
}
