import type { InputOf } from '@flexshift/contract/core/route';
import type {
  Assignment,
  LongTermRole,
  placementRoutes,
  Taken,
} from '@flexshift/contract/placements';
import { basePayFor } from '@flexshift/rules/pay-rate';
import {
  fallsOn,
  rotaLinesOf,
  weeklyMinutesOf,
  type Days,
  type Pattern,
} from '@flexshift/rules/pattern';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { futureBookings } from '#modules/bookings/future-bookings';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { loadPayTables } from '#modules/rates/pay-tables';
import { scheduleOf } from '#modules/requests/list-requests';
import { findRequest, type RequestRow } from '#modules/requests/own-request';
import { requireRole } from '#modules/roles/require-role';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, notFound } from '#platform/refusal';
import { ASSIGNMENT, ASSIGNMENT_TABLES } from './assignment';
import { reviewDates } from './review-dates';
import { footingOf, takeShifts } from './take-shifts';

type Choice = InputOf<typeof placementRoutes.role>;

/** To a seeker whom the provider has blocked, it does not exist. */
async function findRole(ctx: SignedIn, id: string): Promise<RequestRow & { pattern: Pattern }> {
  const { pattern, ...request } = await findRequest(ctx, id);
  const block = await ctx.db
    .selectFrom('providerWorker')
    .select('standing')
    .where((row) =>
      row.and({ workerId: ctx.actor.id, providerId: request.providerId, standing: 'blocked' }),
    )
    .executeTakeFirst();
  if (!pattern || block) throw notFound('request');
  return { ...request, pattern };
}

function chosenDays(pattern: Pattern, { weekdays, line }: Choice): Days {
  const { from, rotation } = rotaLinesOf(pattern).find(({ id }) => id === line) ?? {
    from: pattern.from,
  };
  return rotation ? { from, rotation } : { from, weekdays };
}

/** The ids of a request's shifts to come, on the dates that pass a test. */
export async function shiftIdsOn(
  ctx: Context,
  requestId: string,
  isWanted: (date: PlainDate) => boolean,
): Promise<string[]> {
  const shifts = await ctx.db
    .selectFrom('shift')
    .select(['id', 'startsAt'])
    .where('requestId', '=', requestId)
    .where('startsAt', '>', ctx.now)
    .where('cancelledAt', 'is', null)
    .execute();
  return shifts.filter(({ startsAt }) => isWanted(ukDateOf(startsAt))).map(({ id }) => id);
}

export async function describeRole(ctx: SignedIn, choice: Choice): Promise<LongTermRole> {
  const request = await findRole(ctx, choice.id);
  const { id, pattern, roleId } = request;
  const { placement, invited, needsApproval } = await footingOf(ctx, ctx.actor.id, request);
  const days = chosenDays(pattern, choice);
  const shiftIds = await shiftIdsOn(ctx, id, (date) => fallsOn(days, date));
  const dates = await reviewDates(ctx, ctx.actor.id, { shiftIds, invited });
  const earner = await ctx.db
    .selectFrom('worker')
    .select(['dob', 'ownPayPence'])
    .where('id', '=', ctx.actor.id)
    .executeTakeFirstOrThrow(() => conflict('not_active', 'Only Active seekers can book work'));
  const { rows } = await sql<Assignment>`
    select ${sql.raw(ASSIGNMENT)} from request q ${sql.raw(ASSIGNMENT_TABLES)} where q.id = ${id}`.execute(
    ctx.db,
  );
  const { qualifications } = await requireRole(ctx, roleId);
  const weeklyMinutes = request.weeklyMinutes ?? 0;

  return {
    ...(rows[0] as Assignment),
    ...{ id, weeklyMinutes, needsApproval, dates },
    schedule: scheduleOf(pattern),
    payPence:
      dates[0]?.payPence ?? basePayFor(await loadPayTables(ctx), earner, roleId, ukDateOf(ctx.now)),
    qualifications: [...new Set([...qualifications, ...request.qualifications])],
    tooMuchForOne: weeklyMinutes < weeklyMinutesOf(pattern),
    lines: rotaLinesOf(pattern).map(({ rotation, ...line }) => line),
    booked: (await futureBookings(ctx, ctx.actor.id))
      .filter((booking) => booking.requestId === id)
      .map(({ id, startsAt, endsAt, mayLeaveFreely }) => ({
        id,
        startsAt,
        endsAt,
        mayLeaveFreely,
      })),
    placement: placement
      ? {
          id: placement.id,
          state: placement.state,
          rollsOn: !!placement.rolledTo && !!request.laidTo,
          lastDate: placement.lastDate,
        }
      : null,
  };
}

export function commitToRole(
  ctx: SignedIn,
  { leaveOut = [], ...choice }: InputOf<typeof placementRoutes.commit>,
): Promise<Taken> {
  return inTransaction(ctx, async (tx) => {
    await lockWorkers(tx, [tx.actor.id]);
    const request = await findRole(tx, choice.id);
    const days = chosenDays(request.pattern, choice);
    const shiftIds = await shiftIdsOn(
      tx,
      request.id,
      (date) => fallsOn(days, date) && !leaveOut.includes(date),
    );
    return takeShifts(tx, { workerId: tx.actor.id, request, shiftIds, days });
  });
}
