import { fallsOn } from '@flexshift/rules/pattern';
import { bookShifts } from '#modules/bookings/book-shifts';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { notify } from '#modules/notices/notify';
import { findRequest, titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { Refusal } from '#platform/refusal';
import { shiftIdsOn } from './long-term-role';
import { nameDates, possibleIds, reviewDates } from './review-dates';

async function rollOn(ctx: Context, id: string, workerId: string): Promise<void> {
  await lockWorkers(ctx, [workerId]);
  const { requestId, state, rolledTo, rollingDays, lastDate } = await ctx.db
    .selectFrom('placement')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const request = await findRequest(ctx, requestId);
  const { laidTo } = request;
  if (state !== 'active' || !rolledTo) return;
  await ctx.db.updateTable('placement').set({ rolledTo: laidTo }).where('id', '=', id).execute();
  if (!laidTo) return;

  const last = lastDate && lastDate < laidTo ? lastDate : laidTo;
  const wanted = await shiftIdsOn(
    ctx,
    requestId,
    (date) => date > rolledTo && date <= last && rollingDays.some((days) => fallsOn(days, date)),
  );
  const dates = await reviewDates(ctx, workerId, { shiftIds: wanted, invited: false });
  const shiftIds = possibleIds(dates);
  if (shiftIds.length > 0)
    await bookShifts(ctx, { workerId, shiftIds, source: 'placement', groupId: id });
  const missed = dates.filter((date) => date.problem);
  if (!missed[0]) return;
  await notify(ctx, [workerId], {
    kind: 'shift',
    title: `Not booked: ${nameDates(missed)}`,
    body: `${titleOf(request)}. ${missed[0].problem?.message}.`,
    link: `/long-term/${requestId}`,
  });
}

/** Books each ongoing placement on its share of the newly posted shifts, longest-standing first. */
export async function rollPlacements(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('placement')
    .innerJoin('request', 'request.id', 'placement.requestId')
    .select(['placement.id', 'workerId'])
    .where('placement.tenantId', '=', ctx.tenantId)
    .where('state', '=', 'active')
    .where('rolledTo', 'is not', null)
    .whereRef('rolledTo', 'is distinct from', 'laidTo')
    .orderBy('placement.createdAt')
    .execute();
  for (const { id, workerId } of due) {
    // A place lost to a claim at the same moment is settled by the next sweep.
    await inTransaction(ctx, (tx) => rollOn(tx, id, workerId)).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
