import { checkShifts } from '@flexshift/rules/eligibility/check';
import { groupBy } from '@flexshift/rules/group';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { loadShiftFacts, loadWorkerFacts } from './facts';
import { releaseBookings, type Released } from './release-bookings';

/**
 * Moves bookings to their shifts' new times, and lets those workers leave freely. A booking that the
 * eligibility check refuses at its new time is released. Call `lockShiftsAndWorkers` first.
 */
export async function followShifts(
  ctx: Context,
  shiftIds: string[],
): Promise<{ moved: Released[]; released: Released[] }> {
  const booked = await ctx.db
    .selectFrom('booking')
    .select(['id', 'workerId', 'shiftId'])
    .where('shiftId', '=', sql<string>`any(${shiftIds})`)
    .where('state', '=', 'booked')
    .execute();
  const shifts = await loadShiftFacts(ctx, shiftIds);
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (booked.length === 0 || !first || !last) return { moved: [], released: [] };

  const byWorker = groupBy(booked, (booking) => booking.workerId);
  const workers = await loadWorkerFacts(ctx, [...byWorker.keys()], first.startsAt, last.startsAt);
  const refused = workers.flatMap((worker) => {
    const own = new Map(byWorker.get(worker.id)?.map(({ id, shiftId }) => [shiftId, id]));
    const wanted = shifts.filter((shift) => own.has(shift.shiftId));
    const refusals = checkShifts(
      { ...worker, bookings: worker.bookings.filter((work) => !own.has(work.shiftId)) },
      wanted.map((shift) => ({ ...shift, placesLeft: 1 })),
      { now: ctx.now, byManager: true },
    );
    return wanted.flatMap((shift, index) => (refusals[index] && own.get(shift.shiftId)) ?? []);
  });
  const released = await releaseBookings(ctx, refused);
  const moved = booked.filter(({ id }) => !refused.includes(id));

  // The overlap constraint is checked row by row, so one night's new times could meet the next's old ones.
  const ids = moved.map(({ id }) => id);
  await sql`update booking set state = 'cancelled' where id = any(${ids})`.execute(ctx.db);
  await sql`
    update booking b set state = 'booked', may_leave_freely = true, starts_at = s.starts_at,
      ends_at = s.ends_at, blocks_until = s.blocks_until, break_minutes = s.break_minutes
    from shift s where s.id = b.shift_id and b.id = any(${ids})`.execute(ctx.db);
  await sql`update worker set version = version + 1 where id = any(${[...byWorker.keys()]})`.execute(
    ctx.db,
  );
  return { moved, released };
}
