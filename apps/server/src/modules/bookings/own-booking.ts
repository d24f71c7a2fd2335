import type { Booking } from '@flexshift/contract/bookings';
import type { Selectable } from 'kysely';
import type { SignedIn } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { notFound } from '#platform/refusal';

export type BookingRow = Selectable<Tables['booking']>;

/** The signed-in worker's booking, locked until the transaction ends. */
export function lockOwnBooking(ctx: SignedIn, id: string): Promise<BookingRow> {
  return ctx.db
    .selectFrom('booking')
    .selectAll()
    .where('id', '=', id)
    .where('workerId', '=', ctx.actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('booking'));
}

export function bookingReply({ id, shiftId, state, startsAt, endsAt }: BookingRow): Booking {
  return { id, shiftId, state, startsAt, endsAt };
}
