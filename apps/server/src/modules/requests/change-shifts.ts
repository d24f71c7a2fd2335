import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { dropSeconds, type Instant } from '@flexshift/rules/time/instants';
import { sql, type Selectable } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { followShifts } from '#modules/bookings/follow-shifts';
import { lockShiftsAndWorkers } from '#modules/bookings/lock-bookings';
import { releaseBookings, type Released } from '#modules/bookings/release-bookings';
import { notifyEach } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { conflict, notFound } from '#platform/refusal';
import { checkTimes } from './check-times';

type Shift = Selectable<Tables['shift']> & { siteName: string; hasBegun: boolean };

export interface ShiftChange {
  id: string;
  startsAt?: Instant;
  endsAt?: Instant;
  breakMinutes?: number;
  /** With any places that Hub trips have taken over. */
  headcount?: number;
}

/** In date order, and locked along with those who are booked on them. */
async function lockShifts(ctx: Context, ids: string[]): Promise<Shift[]> {
  await lockShiftsAndWorkers(ctx, ids);
  const shifts = await ctx.db
    .selectFrom('shift')
    .innerJoin('site', 'site.id', 'shift.siteId')
    .selectAll('shift')
    .select('site.name as siteName')
    .select(
      sql<boolean>`shift.starts_at <= ${ctx.now} or exists (
        select from booking where shift_id = shift.id and check_in_at is not null)`.as('hasBegun'),
    )
    .where('shift.id', '=', sql<string>`any(${ids})`)
    .where('shift.tenantId', '=', ctx.tenantId)
    .orderBy('shift.startsAt')
    .execute();
  if (shifts.length < new Set(ids).size) throw notFound('shift');
  return shifts;
}

function requireToCome(shifts: Shift[]): void {
  const fixed = shifts.find((shift) => shift.hasBegun || shift.cancelledAt);
  if (!fixed) return;
  const why = fixed.cancelledAt ? 'was cancelled' : 'has started';
  throw conflict('not_changeable', `The shift on ${formatDay(fixed.startsAt)} ${why}`);
}

/** `Tue 12 Jan, 20:00–08:00 next day`, or `5 shifts from Tue 12 Jan` */
function describeShifts(shifts: Shift[]): string {
  const { startsAt, endsAt } = shifts[0] as Shift;
  return shifts.length === 1
    ? `${formatDay(startsAt)}, ${formatTimes(startsAt, endsAt)}`
    : `${countOf(shifts.length, 'shift')} from ${formatDay(startsAt)}`;
}

/** One notice for each worker, however many of their shifts it is about. */
function tellBooked(
  ctx: Context,
  shifts: Shift[],
  bookings: Released[],
  heading: string,
  bodyFor: (first: Shift) => string,
): Promise<void> {
  return notifyEach(
    ctx,
    [...groupBy(bookings, (booking) => booking.workerId)].map(([accountId, own]) => {
      const theirs = shifts.filter(({ id }) => own.some((booking) => booking.shiftId === id));
      const title = `${heading}: ${describeShifts(theirs)}`;
      const body = bodyFor(theirs[0] as Shift);
      return { accountId, kind: 'shift', title, body, link: '/schedule' };
    }),
  );
}

/** Brings each request's own dates into line with its shifts, and records who changed them. */
async function settleRequests(ctx: Context, shifts: Shift[], what: string): Promise<void> {
  const byRequest = groupBy(shifts, (shift) => shift.requestId);
  await refreshEnds(ctx, [...byRequest.keys()]);
  await recordAudit(
    ctx,
    ...[...byRequest].map(([subjectId, own]) => ({
      subject: 'request' as const,
      subjectId,
      summary: `${what}: ${describeShifts(own)}`,
    })),
  );
}

/** A request with no shifts left counts as cancelled, unless it is ongoing. */
export async function refreshEnds(ctx: Context, requestIds: string[]): Promise<void> {
  await sql`
    update request q set (ends_at, cancelled_at) = (
      select coalesce(greatest(max(ends_at), (q.laid_to + 1)::timestamp at time zone 'Europe/London'), ${dropSeconds(ctx.now)}),
        case when count(*) = 0 and q.laid_to is null then coalesce(q.cancelled_at, ${ctx.now}) end
      from shift where request_id = q.id and cancelled_at is null)
    where id = any(${requestIds})`.execute(ctx.db);
}

function changed(ctx: Context, shift: Shift, change: ShiftChange): Shift {
  const { startsAt = shift.startsAt, endsAt = shift.endsAt } = change;
  const { breakMinutes = shift.breakMinutes, headcount: wanted } = change;
  const headcount = wanted === undefined ? shift.headcount : wanted - shift.movedPlaces;
  checkTimes(ctx.now, { startsAt, endsAt, breakMinutes });
  if (shift.kind === 'hub' && (startsAt !== shift.startsAt || endsAt !== shift.endsAt))
    throw conflict('not_changeable', "A Hub trip's times are fixed. Cancel it and make another.");
  if (headcount < shift.filled) {
    const taken = shift.filled + shift.movedPlaces;
    throw conflict(
      'places_taken',
      `${formatDay(shift.startsAt)} already has ${countOf(taken, 'place')} taken, so its headcount can't go below ${taken}`,
    );
  }
  const blocksUntil = shift.kind === 'hub' ? shift.blocksUntil : endsAt;
  return { ...shift, startsAt, endsAt, blocksUntil, breakMinutes, headcount };
}

/** Those booked are told, and may leave freely. Anyone whom the new times do not fit is released. */
export function changeShifts(ctx: Context, changes: ShiftChange[]): Promise<void> {
  const byId = new Map(changes.map((change) => [change.id, change]));
  return inTransaction(ctx, async (tx) => {
    const before = await lockShifts(tx, [...byId.keys()]);
    requireToCome(before);
    const after = before.map((shift) => changed(tx, shift, byId.get(shift.id) as ShiftChange));
    const differingIn = (...fields: (keyof Shift)[]): Shift[] =>
      after.filter((shift, index) =>
        fields.some((field) => shift[field] !== before[index]?.[field]),
      );
    const retimed = differingIn('startsAt', 'endsAt', 'breakMinutes');
    const resized = differingIn('headcount');

    await sql`
      update shift s set starts_at = n."startsAt", ends_at = n."endsAt", blocks_until = n."blocksUntil",
        break_minutes = n."breakMinutes", headcount = n.headcount
      from json_to_recordset(${JSON.stringify(after)}) n (id uuid, "startsAt" timestamptz,
        "endsAt" timestamptz, "blocksUntil" timestamptz, "breakMinutes" int, headcount int)
      where s.id = n.id`.execute(tx.db);
    const { moved, released } = await followShifts(
      tx,
      retimed.map(({ id }) => id),
    );
    await tellBooked(tx, retimed, moved, 'Changed', ({ siteName, ...shift }) => {
      const unpaid = shift.breakMinutes ? `, with a ${shift.breakMinutes}-minute unpaid break` : '';
      return `Your work at ${siteName} is now ${formatTimes(shift.startsAt, shift.endsAt)}${unpaid}. If that does not suit you, you can cancel at any time before it starts.`;
    });
    await tellBooked(
      tx,
      retimed,
      released,
      'Released',
      ({ siteName }) =>
        `${siteName} changed its times, and the new ones do not fit with your other work or rest. You are no longer booked.`,
    );
    await settleRequests(tx, retimed, 'Times changed');
    await settleRequests(tx, resized, 'Headcount changed');
  });
}

export function cancelShifts(ctx: Context, shiftIds: string[]): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const shifts = (await lockShifts(tx, shiftIds)).filter((shift) => !shift.cancelledAt);
    requireToCome(shifts);
    const ids = sql<string>`any(${shifts.map(({ id }) => id)})`;
    const booked = await tx.db
      .selectFrom('booking')
      .select('id')
      .where('shiftId', '=', ids)
      .execute();
    const released = await releaseBookings(
      tx,
      booked.map(({ id }) => id),
    );
    await tx.db.updateTable('shift').set({ cancelledAt: tx.now }).where('id', '=', ids).execute();
    await tellBooked(
      tx,
      shifts,
      released,
      'Cancelled',
      ({ siteName }) =>
        `${siteName} no longer needs this work, so you are free to book something else.`,
    );
    await settleRequests(tx, shifts, 'Cancelled');
  });
}

/** Hands unfilled places on each shift to a Hub trip, so that none is sold twice. A negative count takes them back. */
export function movePlaces(ctx: Context, shiftIds: string[], count: number): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const shifts = await lockShifts(tx, shiftIds);
    if (count > 0) requireToCome(shifts);
    const short = shifts.find((shift) => shift.headcount - shift.filled < count);
    if (short) {
      const left = countOf(short.headcount - short.filled, 'place');
      throw conflict('places_taken', `${formatDay(short.startsAt)} has only ${left} left`);
    }
    await sql`
      update shift set headcount = headcount - greatest(${count}, -moved_places),
        moved_places = moved_places + greatest(${count}, -moved_places)
      where id = any(${shiftIds})`.execute(tx.db);
  });
}
