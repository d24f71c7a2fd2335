import { sql } from 'kysely';
import { futureBookings, releaseAndTell } from '#modules/bookings/future-bookings';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

/** Takes a worker off all future work, or one provider's: bookings, placements, offers and waitlists. */
export function withdrawWorker(ctx: Context, workerId: string, providerId?: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockWorkers(tx, [workerId]);
    const bookings = await futureBookings(tx, workerId);
    await releaseAndTell(
      tx,
      bookings.filter((booking) => !providerId || booking.providerId === providerId),
    );
    const theirs = sql`worker_id = ${workerId} and w.tenant_id = ${tx.tenantId}
      and ${providerId ? sql`w.provider_id = ${providerId}` : sql`true`}`;
    await sql`
      with ended as (
        update placement p set state = 'ended' from request w
        where w.id = p.request_id and p.state in ('applied', 'active') and ${theirs}
      ), closed as (
        update offer o set state = 'closed' from request w
        where w.id = o.request_id and o.state = 'open' and ${theirs}
      )
      delete from waitlist_entry e using shift w where w.id = e.shift_id and ${theirs}`.execute(
      tx.db,
    );
  });
}
