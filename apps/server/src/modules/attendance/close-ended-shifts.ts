import { AUTO_CLOSE_MINUTES } from '@flexshift/rules/attendance';
import { addMinutes, type Instant } from '@flexshift/rules/time/instants';
import { createTimesheets } from '#modules/timesheets/create-timesheets';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { markNoShows } from './no-shows';

/**
 * Marks no-shows, and closes at its end any shift that nobody checked out of within six hours.
 * Payroll cannot wait that long for shifts that started before `closeStartedBefore`.
 */
export function closeEndedShifts(ctx: Context, closeStartedBefore?: Instant): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await markNoShows(tx);
    const closed = await tx.db
      .updateTable('booking')
      .set({ state: 'completed' })
      .where('tenantId', '=', tx.tenantId)
      .where('state', '=', 'checkedIn')
      .where('endsAt', '<=', tx.now)
      .where((row) =>
        row.or([
          row('endsAt', '<=', addMinutes(tx.now, -AUTO_CLOSE_MINUTES)),
          ...(closeStartedBefore ? [row('startsAt', '<', closeStartedBefore)] : []),
        ]),
      )
      .returning('id')
      .execute();
    await createTimesheets(
      tx,
      closed.map((booking) => booking.id),
    );
  });
}
