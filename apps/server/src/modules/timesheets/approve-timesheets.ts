import {
  timeWithinSchedule,
  UNQUESTIONED_EXTRA_MINUTES,
  workedTime,
} from '@flexshift/rules/attendance';
import { formatDay, formatHours } from '@flexshift/rules/format';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { OPEN_CASE, openCase } from '#modules/attendance/cases';
import { closeEndedShifts } from '#modules/attendance/close-ended-shifts';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { setHours } from './change-hours';
import { clockingsOf } from './create-timesheets';
import { postWorkEntries } from './post-work-entries';
import { visibleTo } from './read-timesheets';

export function approveTimesheets(
  ctx: Context,
  { ids }: { ids: string[] },
): Promise<{ approved: number }> {
  return inTransaction(ctx, async (tx) => {
    const approved = await tx.db
      .updateTable('timesheet as t')
      .set({ state: 'approved', approvedBy: tx.actor?.id, approvedAt: tx.now })
      .where('id', 'in', ids)
      .where(visibleTo(tx))
      .where('state', '=', 'pending')
      .returning(['id', 'workDate', 'paidMinutes'])
      .execute();
    await postWorkEntries(
      tx,
      approved.map((timesheet) => timesheet.id),
    );
    await recordAudit(
      tx,
      ...approved.map(({ id, workDate, paidMinutes }) => ({
        subject: 'timesheet' as const,
        subjectId: id,
        summary: `${formatHours(paidMinutes)} for ${formatDay(workDate)} approved as clocked`,
      })),
    );
    return { approved: approved.length };
  });
}

const HAS_MUCH_EXTRA = sql<boolean>`
  greatest(least(t.counted_to, b.starts_at) - t.counted_from, '0')
    + greatest(t.counted_to - greatest(t.counted_from, b.ends_at), '0')
    > make_interval(mins => ${UNQUESTIONED_EXTRA_MINUTES})`;

/** Where hours are in question, the clocked time within the schedule is paid, and the rest waits. */
async function payWhatIsCertain(ctx: Context, weekStart: PlainDate): Promise<void> {
  const due = ctx.db
    .selectFrom('timesheet as t')
    .innerJoin('booking as b', 'b.id', 't.bookingId')
    .selectAll('b')
    .select(['t.paidMinutes', 't.realMinutes', 't.changeReason', OPEN_CASE.as('openCase')])
    .where('t.tenantId', '=', ctx.tenantId)
    .where('t.weekStart', '<=', weekStart)
    .forNoKeyUpdate(['b', 't']);

  for (const booking of await due
    .where('t.state', '=', 'pending')
    .where(HAS_MUCH_EXTRA)
    .execute()) {
    const standing = timeWithinSchedule(booking, clockingsOf(booking));
    await setHours({ ...ctx, actor: null }, booking.id, standing, 'Extra time awaits a decision');
    if (booking.openCase) continue;
    const { capped, ...claimed } = workedTime(booking, clockingsOf(booking));
    await openCase(ctx, booking, { kind: 'extraTime', claimed, standing });
    await notify(ctx, [booking.workerId], {
      kind: 'timesheet',
      title: `Extra time on ${formatDay(booking.startsAt)} is being checked`,
      body: `${formatHours(standing.paidMinutes)} is paid as usual. The rest follows once it is approved.`,
      link: `/bookings/${booking.id}`,
    });
  }

  // A second dispute on one shift changes nothing until it is decided.
  const firstDisputes = sql<string>`(select booking_id from attendance_case c
    where tenant_id = ${ctx.tenantId} and state = 'open' and kind = 'dispute' and not exists (
      select from attendance_case where booking_id = c.booking_id and kind <> 'cantAttend' and state <> 'open'))`;
  for (const booking of await due.where('b.id', 'in', firstDisputes).execute()) {
    // Hours that a manager recorded have no clocked time to fall back on.
    if (!booking.checkInAt) continue;
    const clocked = timeWithinSchedule(booking, clockingsOf(booking));
    if (clocked.paidMinutes <= booking.paidMinutes && clocked.realMinutes <= booking.realMinutes)
      continue;
    // Whoever decides still needs the other side's reason.
    const why = booking.changeReason
      ? `. The reason for the change was “${booking.changeReason}”`
      : '';
    await setHours(
      { ...ctx, actor: null },
      booking.id,
      clocked,
      `Paid as clocked until the dispute is decided${why}`,
    );
  }
}

/** Pay never waits on a provider: closes every ended shift up to a week, and approves the unanswered as clocked. */
export function settleTimesheets(ctx: Context, weekStart: PlainDate): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await closeEndedShifts(tx, ukInstant(addDays(weekStart, 7)));
    await payWhatIsCertain(tx, weekStart);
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
