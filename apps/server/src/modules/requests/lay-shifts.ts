import { datesOf, ONGOING_DAYS_AHEAD, shiftOn, type Pattern } from '@flexshift/rules/pattern';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf, ukInstant } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { refreshEnds } from './change-shifts';
import { checkTimes } from './check-times';
import { insertShifts } from './insert-shifts';
import { lockRequest, type RequestRow } from './own-request';
import { termsFor } from './terms';

/** Adds the shifts that a pattern lacks between two dates, at today's rate. Gives how many. */
export async function layShifts(
  ctx: Context,
  request: RequestRow,
  pattern: Pattern,
  [first, last]: [PlainDate, PlainDate],
): Promise<number> {
  const existing = await ctx.db
    .selectFrom('shift')
    .select('startsAt')
    .where('requestId', '=', request.id)
    .where('startsAt', '>=', ukInstant(first))
    .where('cancelledAt', 'is', null)
    .execute();
  const laid = new Set(existing.map((shift) => ukDateOf(shift.startsAt)));
  const shifts = datesOf(pattern, first, last)
    .filter((date) => !laid.has(date))
    .map((date) => ({ ...shiftOn(date, pattern), breakMinutes: pattern.breakMinutes }))
    // A short shift can fall wholly in the hour that the clocks skip.
    .filter(({ startsAt, endsAt }) => startsAt > ctx.now && endsAt > startsAt);
  if (shifts.length === 0) return 0;

  for (const shift of shifts) checkTimes(ctx.now, shift);
  const { chargePence } = await termsFor(ctx, request);
  await insertShifts(
    ctx,
    shifts.map((shift) => ({ ...shift, requestId: request.id, chargePence })),
  );
  return shifts.length;
}

/** Lays an ongoing request's shifts up to a date. */
export async function layOngoingTo(
  ctx: Context,
  request: RequestRow,
  laidTo: PlainDate,
): Promise<RequestRow> {
  if (!request.pattern || !request.laidTo || request.laidTo >= laidTo) return request;
  await layShifts(ctx, request, request.pattern, [addDays(request.laidTo, 1), laidTo]);
  await ctx.db.updateTable('request').set({ laidTo }).where('id', '=', request.id).execute();
  await refreshEnds(ctx, [request.id]);
  return { ...request, laidTo };
}

export async function extendOngoingRequests(ctx: Context): Promise<void> {
  const horizon = addDays(ukDateOf(ctx.now), ONGOING_DAYS_AHEAD - 1);
  const due = await ctx.db
    .selectFrom('request')
    .innerJoin('provider', 'provider.id', 'request.providerId')
    .select('request.id')
    .where('request.tenantId', '=', ctx.tenantId)
    .where('laidTo', '<', horizon)
    .where('approved', '=', true)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id } of due)
    await inTransaction(ctx, async (tx) => layOngoingTo(tx, await lockRequest(tx, id), horizon));
}
