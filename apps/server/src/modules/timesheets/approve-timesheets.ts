import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { closeEndedShifts } from '#modules/attendance/close-ended-shifts';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { postWorkEntries } from './post-work-entries';

export function approveTimesheets(
  ctx: Context,
  { ids }: { ids: string[] },
): Promise<{ approved: number }> {
  return inTransaction(ctx, async (tx) => {
    let waiting = tx.db
      .updateTable('timesheet')
      .set({ state: 'approved', approvedBy: tx.actor?.id, approvedAt: tx.now })
      .where('id', 'in', ids)
      .where('tenantId', '=', tx.tenantId)
      .where('state', '=', 'pending');
    if (tx.actor?.orgId) waiting = waiting.where('providerId', '=', tx.actor.orgId);
    const approved = await waiting.returning('id').execute();
    await postWorkEntries(
      tx,
      approved.map((timesheet) => timesheet.id),
    );
    return { approved: approved.length };
  });
}

/** Pay never waits on a provider: closes every ended shift up to a week, and approves the unanswered as clocked. */
export function settleTimesheets(ctx: Context, weekStart: PlainDate): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await closeEndedShifts(tx, ukInstant(addDays(weekStart, 7)));
    const approved = await tx.db
      .updateTable('timesheet')
      .set({ state: 'approved', autoApproved: true, approvedAt: tx.now })
      .where('tenantId', '=', tx.tenantId)
      .where('state', '=', 'pending')
      .where('weekStart', '<=', weekStart)
      .returning('id')
      .execute();
    await postWorkEntries(
      tx,
      approved.map((timesheet) => timesheet.id),
    );
  });
}
