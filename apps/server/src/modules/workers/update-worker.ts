import type { Updateable } from 'kysely';
import { recheckBookings } from '#modules/bookings/recheck-bookings';
import { repriceWorker } from '#modules/timesheets/reprice-timesheets';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { lockWorker } from './find-worker';
import { homeOf } from './home-of';

type WorkerChanges = Omit<Updateable<Tables['worker']>, 'id' | 'tenantId' | 'status'>;

/** Changes any column but the status, and whatever follows from it. */
export function updateWorker(ctx: Context, id: string, changes: WorkerChanges): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const before = await lockWorker(tx, id);
    const { name = before.name, dob = before.dob, rtwExpiresOn = before.rtwExpiresOn } = changes;
    const home = await homeOf(tx, changes.postcode);
    await tx.db
      .updateTable('worker')
      .set({ ...changes, ...home, name })
      .where('id', '=', id)
      .execute();
    if (name !== before.name)
      await tx.db.updateTable('account').set({ name }).where('id', '=', id).execute();
    if (rtwExpiresOn !== before.rtwExpiresOn || dob !== before.dob) await recheckBookings(tx, id);
    // Age sets the minimum wage, and may set the rate.
    if (dob !== before.dob) await repriceWorker(tx, id);
  });
}
