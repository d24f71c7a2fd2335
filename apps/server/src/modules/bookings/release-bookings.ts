import { sql } from 'kysely';
import type { Context } from '#platform/context';

export interface Released {
  id: string;
  workerId: string;
  shiftId: string;
}

/** Cancels those of the bookings that have not begun, and frees their places. No deadline applies. */
export async function releaseBookings(ctx: Context, bookingIds: string[]): Promise<Released[]> {
  const { rows } = await sql<Released>`
    with released as (
      update booking set state = 'cancelled', cancelled_at = ${ctx.now}
      where id = any(${bookingIds}) and tenant_id = ${ctx.tenantId} and state = 'booked'
      returning id, worker_id, shift_id
    ), locked as (
      select id from shift where id in (select shift_id from released) order by id for no key update
    ), freed as (
      update shift s set filled = filled - (select count(*) from released where shift_id = s.id)
      where s.id in (select id from locked)
    )
    select * from released`.execute(ctx.db);
  return rows;
}
