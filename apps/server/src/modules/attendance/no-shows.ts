import { NO_SHOWS_TO_SUSPEND } from '@flexshift/rules/attendance';
import { formatDay } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import type { BookingRow } from '#modules/bookings/own-booking';
import { notify, notifyEach } from '#modules/notices/notify';
import { withdrawWorker } from '#modules/placements/withdraw-worker';
import { AGENCY_ID, type Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';

/** SQL for how many no-shows count against a worker. A whole trip counts once. */
export function noShowCountSql(workerId: string): string {
  return `(select count(distinct case when trip_days is null then id else group_id end)
    from booking missed where missed.worker_id = ${workerId} and state = 'noShow' and excuse is null
      and starts_at >= coalesce((select no_shows_from from worker where id = missed.worker_id), '-infinity'))`;
}

const IS_OVER_LIMIT = sql.raw<boolean>(`${noShowCountSql('w.id')} >= ${NO_SHOWS_TO_SUSPEND}`);

export async function suspendForNoShows(ctx: Context, workerIds: string[]): Promise<void> {
  if (ctx.tenantId !== AGENCY_ID) return;
  const { rows } = await sql<{ id: string }>`
    update worker w set status = 'suspended'
    where id = any(${workerIds}) and status = 'active' and ${IS_OVER_LIMIT}
    returning id`.execute(ctx.db);
  if (rows.length === 0) return;
  const suspended = rows.map((row) => row.id);
  await insertMany(
    ctx.db,
    'noShowSuspension',
    suspended.map((workerId) => ({ tenantId: ctx.tenantId, workerId })),
  );
  for (const workerId of suspended) await withdrawWorker(ctx, workerId);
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
    body: 'You have missed three shifts. If you worked one, report a missed check-in. You will still be paid all that you have earned.',
    link: '/schedule?view=past',
  });
}

/** Lifts a suspension that no longer has three no-shows behind it. */
export async function reviewSuspension(ctx: Context, workerId: string): Promise<void> {
  const { numAffectedRows } = await sql`
    update worker w set status = 'active' where id = ${workerId} and not (${IS_OVER_LIMIT})
      and exists (select from no_show_suspension where worker_id = w.id)`.execute(ctx.db);
  if (!numAffectedRows) return;
  await recordAudit(ctx, {
    subject: 'worker',
    subjectId: workerId,
    summary: 'Active again: a no-show no longer counts',
  });
  await notify(ctx, [workerId], {
    kind: 'account',
    title: 'You are Active again',
    body: 'You can book shifts as before.',
  });
}

/** Stops a no-show counting. On a trip that is every day missed, since they count as one. */
export async function excuseNoShow(ctx: Context, booking: BookingRow): Promise<void> {
  await ctx.db
    .updateTable('booking')
    .set({ excuse: 'overturned' })
    .where(
      booking.tripDays ? 'groupId' : 'id',
      '=',
      booking.tripDays ? booking.groupId : booking.id,
    )
    .where('state', '=', 'noShow')
    .execute();
  await reviewSuspension(ctx, booking.workerId);
}

export async function markNoShows(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .updateTable('booking')
    .set({ state: 'noShow' })
    .where('tenantId', '=', ctx.tenantId)
    .where('state', '=', 'booked')
    .where('endsAt', '<=', ctx.now)
    .returning(['id', 'workerId', 'startsAt', 'excuse'])
    .execute();
  const missed = ended.filter((booking) => !booking.excuse);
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
  await suspendForNoShows(
    ctx,
    missed.map((booking) => booking.workerId),
  );
}
