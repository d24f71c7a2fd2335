import { randomUUID } from 'node:crypto';
import type { Booking } from '@flexshift/contract/bookings';
import { bookShifts } from '#modules/bookings/book-shifts';
import type { SignedIn } from '#platform/context';
import { notFound } from '#platform/refusal';

export async function joinTrip(ctx: SignedIn, { id }: { id: string }): Promise<Booking> {
  const days = await ctx.db
    .selectFrom('shift')
    .select('id')
    .where('requestId', '=', id)
    .where('kind', '=', 'hub')
    .where('tenantId', '=', ctx.tenantId)
    .execute();
  if (days.length === 0) throw notFound('trip');
  const [firstDay] = await bookShifts(ctx, {
    workerId: ctx.actor.id,
    shiftIds: days.map((day) => day.id),
    source: 'trip',
    groupId: randomUUID(),
  });
  return firstDay;
}
