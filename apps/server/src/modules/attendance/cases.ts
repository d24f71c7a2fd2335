import type { CaseKind, CaseSummary } from '@flexshift/contract/exceptions';
import type { CountedTime } from '@flexshift/rules/attendance';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { BookingRow } from '#modules/bookings/own-booking';
import type { Context } from '#platform/context';
import { conflict, type Refusal } from '#platform/refusal';

export const CASE_COLUMNS = [
  'c.id',
  'c.kind',
  'c.state',
  'c.note',
  'c.claimed',
  'c.decisionNote',
  'c.createdAt',
] as const;

/** The kind of the open case on the booking `b`, if it has one. */
export const OPEN_CASE = sql<CaseKind | null>`(select kind from attendance_case where booking_id = b.id and state = 'open')`;

interface NewCase {
  kind: CaseKind;
  note?: string;
  claimed?: CountedTime;
  standing?: CountedTime;
}

export function caseIsOpen(): Refusal {
  return conflict('case_open', 'A decision is already awaited on this shift');
}

export function openCase(
  ctx: Context,
  booking: BookingRow,
  { claimed, standing, ...details }: NewCase,
): Promise<{ id: string }> {
  return ctx.db
    .insertInto('attendanceCase')
    .values({
      ...details,
      tenantId: ctx.tenantId,
      bookingId: booking.id,
      workerId: booking.workerId,
      weekStart: weekStartOf(ukDateOf(booking.startsAt)),
      claimed: JSON.stringify(claimed),
      standing: JSON.stringify(standing),
      createdAt: ctx.now,
    })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(caseIsOpen);
}

export function casesOf(ctx: Context, bookingId: string): Promise<CaseSummary[]> {
  return ctx.db
    .selectFrom('attendanceCase as c')
    .select(CASE_COLUMNS)
    .where('bookingId', '=', bookingId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** "I can't attend" needs no answer once the worker has come after all, or the booking has gone. */
export async function lapseCantAttend(ctx: Context, attendedIds: string[] = []): Promise<void> {
  await sql`
    update attendance_case c set state = 'lapsed'
    where tenant_id = ${ctx.tenantId} and state = 'open' and kind = 'cantAttend'
      and (booking_id = any(${attendedIds})
        or (select state from booking where id = c.booking_id) = 'cancelled')`.execute(ctx.db);
}

/** What people wrote may tell of illness or family, so it does not outlive the account. */
export async function eraseCaseNotes(ctx: Context, workerId: string): Promise<void> {
  await ctx.db
    .updateTable('attendanceCase')
    .set({ note: '', decisionNote: '' })
    .where('workerId', '=', workerId)
    .execute();
}
