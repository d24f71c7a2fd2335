import { sql } from 'kysely';
import type { Context } from '#platform/context';

export async function lockWorkers(ctx: Context, workerIds: string[]): Promise<void> {
  await sql`select from worker where id = any(${workerIds}) order by id for no key update`.execute(
    ctx.db,
  );
}

/** Locks those booked on the shifts and then the shifts, so that nobody joins or leaves them meanwhile. */
export async function lockShiftsAndWorkers(ctx: Context, shiftIds: string[]): Promise<void> {
  const lockBooked = sql`select from worker where id in (
    select worker_id from booking where shift_id = any(${shiftIds}) and state = 'booked')
    order by id for no key update`;
  await lockBooked.execute(ctx.db);
  await sql`select from shift where id = any(${shiftIds}) order by id for no key update`.execute(
    ctx.db,
  );
  // Somebody may have booked between those two.
  await lockBooked.execute(ctx.db);
}
