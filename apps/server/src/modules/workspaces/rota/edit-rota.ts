import type { RotaInput, RotaShift } from '@flexshift/contract/rota';
import { formatCount } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { shiftOn } from '@flexshift/rules/pattern';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { addMinutes, earliest, ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { closeEndedShifts } from '#modules/attendance/close-ended-shifts';
import { lockShiftsAndWorkers } from '#modules/bookings/lock-bookings';
import { releaseBookings } from '#modules/bookings/release-bookings';
import { notify } from '#modules/notices/notify';
import { cancelShifts } from '#modules/requests/change-shifts';
import { checkTimes } from '#modules/requests/check-times';
import { termsFor } from '#modules/requests/terms';
import { lockWorker } from '#modules/workers/find-worker';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';
import { conflict, invalid, notFound } from '#platform/refusal';
import { requireWorkable } from './check-drafts';
import { loadDrafts, weekOf, withRotaLocked } from './drafts';
import { announce, bookDrafts, describeShift } from './publish-rota';
import { draftReply, loadPublished } from './read-rota';

const MAX_SHIFTS_A_WEEK = 1000;
const MAX_DAYS_LATE = 28;

async function shiftsInWeek(ctx: Context, date: PlainDate): Promise<RotaShift[]> {
  const drafts = await loadDrafts(ctx, weekOf(date));
  return [...(await loadPublished(ctx, weekOf(date))), ...drafts.map((one) => draftReply(one))];
}

function requireRoomFor(count: number): void {
  if (count > MAX_SHIFTS_A_WEEK)
    throw conflict('rota_full', `A week holds ${formatCount(MAX_SHIFTS_A_WEEK)} shifts at most`);
}

async function placeShift(
  ctx: Context,
  input: RotaInput,
  wasPublished: boolean,
): Promise<{ id: string }> {
  const { employeeId: workerId, siteId, role: roleId, date, breakMinutes = 0 } = input;
  const times = { ...shiftOn(date, input), breakMinutes };
  const hasStarted = times.startsAt <= ctx.now;
  if (date < addDays(ukDateOf(ctx.now), -MAX_DAYS_LATE))
    throw invalid('bad_times', `A shift can be added up to ${MAX_DAYS_LATE} days late`, 'date');
  if (hasStarted && !workerId)
    throw invalid('needs_employee', 'That time has passed. Say who worked it.', 'employeeId');
  // Work that was never on the rota still has to be paid, so it is booked as of just before it began.
  const inTime = { ...ctx, now: earliest(ctx.now, addMinutes(times.startsAt, -1)) };
  checkTimes(inTime.now, times);
  await termsFor(ctx, { siteId, roleId });
  requireRoomFor((await shiftsInWeek(ctx, date)).length + 1);
  if (workerId) await lockWorker(ctx, workerId);

  const { id } = await ctx.db
    .insertInto('rotaDraft')
    .values({ tenantId: ctx.tenantId, workerId, siteId, roleId, ...times })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (!workerId) return { id };
  const draft = await requireWorkable(ctx, workerId, id);
  if (!wasPublished && !hasStarted) return { id };
  const [shiftId = id] = await bookDrafts(inTime, [draft]);
  await (times.endsAt <= ctx.now ? closeEndedShifts(ctx) : announce(ctx, [draft]));
  return { id: shiftId };
}

/** Says whether it had been published, in which case its employee is told. */
async function withdrawShift(ctx: Context, id: string): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('rotaDraft')
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return false;

  await lockShiftsAndWorkers(ctx, [id]);
  const shift = await ctx.db
    .selectFrom('shift')
    .innerJoin('site', 'site.id', 'shift.siteId')
    .select(['startsAt', 'endsAt', 'site.name as siteName'])
    .select(sql<string[]>`array(select id from booking where shift_id = shift.id)`.as('bookingIds'))
    .where('shift.id', '=', id)
    .where('shift.tenantId', '=', ctx.tenantId)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('shift'));
  // Released first, since `cancelShifts` would tell an employee what it tells a seeker.
  const released = await releaseBookings(ctx, shift.bookingIds);
  await cancelShifts(ctx, [id]);
  await notify(
    ctx,
    released.map(({ workerId }) => workerId),
    { kind: 'shift', title: 'Taken off your rota', body: describeShift(shift), link: '/schedule' },
  );
  return true;
}

export function addShift(ctx: Context, input: RotaInput): Promise<{ id: string }> {
  return withRotaLocked(ctx, (tx) => placeShift(tx, input, false));
}

export function changeShift(
  ctx: Context,
  input: RotaInput & { id: string },
): Promise<{ id: string }> {
  return withRotaLocked(ctx, async (tx) =>
    placeShift(tx, input, await withdrawShift(tx, input.id)),
  );
}

export async function removeShift(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  await withRotaLocked(ctx, (tx) => withdrawShift(tx, id));
  return { ok: true };
}

function aWeekLater(shift: RotaShift): RotaShift {
  const times = { startTime: ukTimeOf(shift.startsAt), endTime: ukTimeOf(shift.endsAt) };
  return { ...shift, ...shiftOn(addDays(ukDateOf(shift.startsAt), 7), times) };
}

function slotOf({ siteId, role, startsAt, endsAt }: RotaShift): string {
  return [siteId, role, startsAt, endsAt].join();
}

/** Of one slot's shifts, those still needed: a place that has gone to somebody else counts as there. */
function missingFrom(present: RotaShift[], wanted: RotaShift[]): RotaShift[] {
  const absent = wanted.filter(
    ({ employeeId }) => !employeeId || !present.some((shift) => shift.employeeId === employeeId),
  );
  return absent.slice(0, Math.max(wanted.length - present.length, 0));
}

/** Keeps wall-clock times across a clock change. A leaver's shifts are copied with nobody on them. */
export function copyWeek(
  ctx: Context,
  { weekStart }: { weekStart: PlainDate },
): Promise<{ copied: number }> {
  return withRotaLocked(ctx, async (tx) => {
    const present = await shiftsInWeek(tx, weekStart);
    const presentBySlot = groupBy(present, slotOf);
    const wanted = (await shiftsInWeek(tx, addDays(weekStart, -7)))
      .map(aWeekLater)
      .filter(({ startsAt }) => startsAt > tx.now);
    const copies = [...groupBy(wanted, slotOf)].flatMap(([slot, shifts]) =>
      missingFrom(presentBySlot.get(slot) ?? [], shifts),
    );
    requireRoomFor(present.length + copies.length);
    for (const copy of copies) checkTimes(tx.now, copy);

    const current = await tx.db
      .selectFrom('worker')
      .select('id')
      .where('tenantId', '=', tx.tenantId)
      .where('status', '=', 'active')
      .execute();
    await insertMany(
      tx.db,
      'rotaDraft',
      copies.map(({ employeeId, siteId, role, startsAt, endsAt, breakMinutes }) => ({
        ...{ tenantId: tx.tenantId, siteId, roleId: role, startsAt, endsAt, breakMinutes },
        workerId: current.find(({ id }) => id === employeeId)?.id,
      })),
    );
    return { copied: copies.length };
  });
}
