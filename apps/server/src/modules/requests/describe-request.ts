import type { ReplyOf } from '@flexshift/contract/core/route';
import type { CoverShift, RequestDetail, requestRoutes } from '@flexshift/contract/requests';
import { sumOf } from '@flexshift/rules/money';
import { chargeForPayRise } from '@flexshift/rules/uplift';
import { sql } from 'kysely';
import { requireRole } from '#modules/roles/require-role';
import type { Context } from '#platform/context';
import { summariseRequest } from './list-requests';
import { findRequest, findShift } from './own-request';

// A year ahead and a quarter behind, since an ongoing request's history has no end.
const MAX_SHIFTS = 460;
const MAX_TEAM_SHOWN = 30;
const SHIFTS_OF_A_REGULAR = 4;

type PricedShift = CoverShift & { chargePence: number; upliftPence: number };

/** In date order. A cancelled shift is left out once another has been posted for its time. */
async function coverOf(ctx: Context, id: string): Promise<PricedShift[]> {
  const { rows } = await sql<PricedShift>`
    select id, starts_at, ends_at, break_minutes, headcount, filled, moved_places, charge_pence, uplift_pence,
      cancelled_at is not null as cancelled,
      case when filled = 0 then '{}' else array(select (select name from worker where id = first.worker_id) from (
        select worker_id from booking where shift_id = s.id and state <> 'cancelled' order by created_at, worker_id limit 3
      ) first order by 1) end as names
    from (
      select distinct on (starts_at) * from shift where request_id = ${id}
      order by starts_at desc, cancelled_at desc nulls first limit ${MAX_SHIFTS}
    ) s order by starts_at`.execute(ctx.db);
  return rows;
}

export async function describeRequest(
  ctx: Context,
  { id }: { id: string },
): Promise<RequestDetail> {
  const { roleId, qualifications, kit, safetyNotes, byApplication, favouritesUntil } =
    await findRequest(ctx, id);
  const role = await requireRole(ctx, roleId);
  const shifts = await coverOf(ctx, id);
  const { rows: team } = await sql<RequestDetail['team'][number]>`
    select worker_id as id, (select name from worker where id = worker_id), count(*) as shift_count from booking
    where shift_id = any(array(select id from shift where request_id = ${id})) and state <> 'cancelled'
    group by worker_id order by shift_count desc, name`.execute(ctx.db);
  const booked = sumOf(team, ({ shiftCount }) => shiftCount);
  const byRegulars = sumOf(team, ({ shiftCount }) =>
    shiftCount >= SHIFTS_OF_A_REGULAR ? shiftCount : 0,
  );
  const next = shifts.find((shift) => !shift.cancelled && shift.endsAt > ctx.now) ?? shifts.at(-1);
  return {
    ...(await summariseRequest(ctx, id)),
    ...{ kit, safetyNotes, byApplication, favouritesUntil },
    chargePence: next ? next.chargePence - chargeForPayRise(next.upliftPence) : 0,
    qualifications: [...new Set([...role.qualifications, ...qualifications])],
    shifts: shifts.map(({ chargePence, upliftPence, ...shift }) => shift),
    team: team.slice(0, MAX_TEAM_SHOWN),
    teamSize: team.length,
    continuityPercent: booked > 0 ? Math.floor((100 * byRegulars) / booked) : null,
  };
}

export async function describeShiftPeople(
  ctx: Context,
  { id }: { id: string },
): Promise<ReplyOf<typeof requestRoutes.shiftPeople>> {
  await findShift(ctx, id);
  const people = await ctx.db
    .selectFrom('booking')
    .innerJoin('worker', 'worker.id', 'booking.workerId')
    .select(['worker.id', 'worker.name', 'booking.state'])
    .where('shiftId', '=', id)
    .where('booking.state', '<>', 'cancelled')
    .orderBy('worker.name')
    .execute();
  const waiting = await ctx.db
    .selectFrom('waitlistEntry')
    .select('id')
    .where('shiftId', '=', id)
    .execute();
  return { people, waiting: waiting.length };
}
