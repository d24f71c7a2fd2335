import { AUTO_CLOSE_MINUTES, NO_SHOWS_TO_SUSPEND } from '@flexshift/rules/attendance';
import { formatDay } from '@flexshift/rules/format';
import { addMinutes, type Instant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify, notifyEach } from '#modules/notices/notify';
import { createTimesheets } from '#modules/timesheets/create-timesheets';
import { AGENCY_ID, type Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

async function suspendForNoShows(ctx: Context, workerIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update worker w set status = 'suspended' where id = any(${workerIds}) and status = 'active'
      and (select count(distinct case when trip_days is null then id else group_id end)
        from booking where worker_id = w.id and state = 'noShow') >= ${NO_SHOWS_TO_SUSPEND}
    returning id`.execute(ctx.db);
  const suspended = rows.map((row) => row.id);
  await recordAudit(
    ctx,
    ...suspended.map((subjectId) => ({
      subject: 'worker' as const,
      subjectId,
      summary: 'Suspended after three no-shows',
    })),
  );
  await notify(ctx, suspended, {
    kind: 'account',
    title: 'Your account is suspended',
    body: 'You have missed three shifts. You will still be paid all that you have earned. Contact your coordinator.',
  });
}

async function markNoShows(ctx: Context): Promise<void> {
  const missed = await ctx.db
    .updateTable('booking')
    .set({ state: 'noShow' })
    .where('tenantId', '=', ctx.tenantId)
    .where('state', '=', 'booked')
    .where('endsAt', '<=', ctx.now)
    .returning(['id', 'workerId', 'startsAt'])
    .execute();
  if (missed.length === 0) return;
  await notifyEach(
    ctx,
    missed.map((booking) => ({
      accountId: booking.workerId,
      kind: 'shift',
      title: `No check-in on ${formatDay(booking.startsAt)}`,
      body: 'If you worked this shift, report a missed check-in and you will be paid for it.',
      link: `/bookings/${booking.id}`,
    })),
  );
  if (ctx.tenantId === AGENCY_ID)
    await suspendForNoShows(
      ctx,
      missed.map((booking) => booking.workerId),
    );
}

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
