import type { InputOf } from '@flexshift/contract/core/route';
import type { CaseKind, exceptionRoutes } from '@flexshift/contract/exceptions';
import { formatDay, formatHours } from '@flexshift/rules/format';
import { recordAudit } from '#modules/audit/record-audit';
import type { BookingRow } from '#modules/bookings/own-booking';
import { releaseBookings } from '#modules/bookings/release-bookings';
import { notify } from '#modules/notices/notify';
import { setHours } from '#modules/timesheets/change-hours';
import { createTimesheets } from '#modules/timesheets/create-timesheets';
import { readStatedTime } from '#modules/timesheets/stated-time';
import type { Context } from '#platform/context';
import { inTransaction, isDatabaseError } from '#platform/database/transaction';
import { conflict, notFound } from '#platform/refusal';
import { caseIsOpen, casesOf, lapseCantAttend } from './cases';
import { excuseNoShow, reviewSuspension, suspendForNoShows } from './no-shows';

const EXCLUSION_VIOLATION = '23P01';

const OUTCOMES: Record<CaseKind, [upheld: string, declined: string]> = {
  dispute: ['Dispute upheld', 'Dispute declined'],
  missedCheckIn: ['Missed check-in confirmed', 'Missed check-in declined'],
  cantAttend: ['Released from the shift', 'Not released from the shift'],
  extraTime: ['Extra time approved', 'Extra time declined'],
};

function lockBooking(ctx: Context, id: string): Promise<BookingRow> {
  return ctx.db
    .selectFrom('booking')
    .selectAll()
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('booking'));
}

/** A trip is released whole. If the answer comes after the shift, its no-show is excused instead. */
async function release(ctx: Context, booking: BookingRow): Promise<void> {
  const days = booking.tripDays
    ? await ctx.db
        .selectFrom('booking')
        .select('id')
        .where('groupId', '=', booking.groupId)
        .execute()
    : [booking];
  await releaseBookings(
    ctx,
    days.map((day) => day.id),
  );
  await excuseNoShow(ctx, booking);
}

async function confirmAttendance(ctx: Context, { id }: BookingRow): Promise<void> {
  await ctx.db
    .updateTable('booking')
    .set({ state: 'completed', excuse: null })
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => {
      if (!isDatabaseError(error, EXCLUSION_VIOLATION)) throw error;
      throw conflict('bad_times', 'They were booked on another shift at that time');
    });
  await createTimesheets(ctx, [id]);
}

async function restoreNoShow(ctx: Context, { id, workerId, excuse }: BookingRow): Promise<void> {
  if (excuse !== 'reported') return;
  await ctx.db.updateTable('booking').set({ excuse: null }).where('id', '=', id).execute();
  await suspendForNoShows(ctx, [workerId]);
}

export function decideCase(
  ctx: Context,
  { id, upheld, note = '', ...times }: InputOf<typeof exceptionRoutes.decide>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const { bookingId, kind, claimed, standing } = await tx.db
      .selectFrom('attendanceCase')
      .selectAll()
      .where('id', '=', id)
      .where('tenantId', '=', tx.tenantId)
      .executeTakeFirstOrThrow(() => notFound('case'));
    const booking = await lockBooking(tx, bookingId);
    await tx.db
      .updateTable('attendanceCase')
      .set({ state: upheld ? 'upheld' : 'declined', decisionNote: note })
      .where('id', '=', id)
      .where('state', '=', 'open')
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('already_decided', 'This has already been settled'));

    const outcome = OUTCOMES[kind][upheld ? 0 : 1];
    const paid = upheld && claimed ? await readStatedTime(tx, booking, times, claimed) : standing;
    if (kind === 'cantAttend' && upheld) await release(tx, booking);
    if (kind === 'missedCheckIn') await (upheld ? confirmAttendance : restoreNoShow)(tx, booking);
    if (paid) await setHours(tx, bookingId, paid, outcome);
    else await recordAudit(tx, { subject: 'booking', subjectId: bookingId, summary: outcome });

    const day = formatDay(booking.startsAt);
    await notify(tx, [booking.workerId], {
      kind: paid ? 'timesheet' : 'shift',
      title: outcome,
      body: [
        paid ? `${day} is paid as ${formatHours(paid.paidMinutes)}.` : `This is about ${day}.`,
        note,
      ]
        .join(' ')
        .trim(),
      link: `/bookings/${bookingId}`,
    });
    return { ok: true };
  });
}

export function recordHours(
  ctx: Context,
  { id, ...times }: InputOf<typeof exceptionRoutes.recordHours>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    if (booking.state !== 'noShow') throw conflict('wrong_state', 'This is not a no-show');
    const time = await readStatedTime(tx, booking, times);
    await lapseCantAttend(tx, [id]);
    if ((await casesOf(tx, id)).some(({ state }) => state === 'open')) throw caseIsOpen();
    await confirmAttendance(tx, booking);
    await setHours(tx, id, time, 'Recorded by a manager');
    await reviewSuspension(tx, booking.workerId);
    await notify(tx, [booking.workerId], {
      kind: 'timesheet',
      title: 'Your hours were recorded',
      body: `${formatDay(booking.startsAt)} is paid as ${formatHours(time.paidMinutes)}.`,
      link: `/bookings/${id}`,
    });
    return { ok: true };
  });
}

export function overturnNoShow(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    if (booking.state !== 'noShow') throw conflict('wrong_state', 'This is not a no-show');
    if (booking.excuse === 'overturned') return { ok: true };
    await excuseNoShow(tx, booking);
    const day = formatDay(booking.startsAt);
    await recordAudit(tx, {
      subject: 'booking',
      subjectId: id,
      summary: `No-show on ${day} overturned`,
    });
    await notify(tx, [booking.workerId], {
      kind: 'shift',
      title: 'No-show overturned',
      body: `${day} no longer counts against you.`,
      link: `/bookings/${id}`,
    });
    return { ok: true };
  });
}
