import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { placementRoutes } from '@flexshift/contract/placements';
import { countOf } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { bookShifts } from '#modules/bookings/book-shifts';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { notify } from '#modules/notices/notify';
import { findRequest, titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { nameDates, possibleIds, reviewDates } from './review-dates';

type Applicants = ReplyOf<typeof placementRoutes.applicants>;

// Each answer brings the next one up.
const MAX_SHOWN = 50;

export async function listApplicants(ctx: Context, { id }: { id: string }): Promise<Applicants> {
  const { providerId } = await findRequest(ctx, id);
  const { rows } = await sql<Applicants['items'][number]>`
    select p.id, w.name, wanted.*,
      (select count(*) from timesheet where worker_id = w.id and provider_id = ${providerId}) as worked_count
    from placement p join worker w on w.id = p.worker_id
    cross join lateral (
      select count(*) filter (where is_open and starts_at > ${ctx.now}) as shift_count, min(starts_at) as first_at
      from shift where id = any(p.applied_shift_ids)
    ) wanted
    where p.request_id = ${id} and p.state = 'applied' order by p.created_at limit ${MAX_SHOWN}`.execute(
    ctx.db,
  );
  return wholeList(rows);
}

export function decideApplication(
  ctx: Context,
  { id, accept }: InputOf<typeof placementRoutes.decide>,
): Promise<{ shiftCount: number }> {
  return inTransaction(ctx, async (tx) => {
    const query = tx.db
      .selectFrom('placement')
      .innerJoin('request', 'request.id', 'placement.requestId')
      .selectAll('placement')
      .where('placement.id', '=', id)
      .where('placement.tenantId', '=', tx.tenantId)
      .where((row) => row.and(tx.actor?.orgId ? { providerId: tx.actor.orgId } : {}));
    const { workerId, requestId } = await query.executeTakeFirstOrThrow(() =>
      notFound('application'),
    );
    const request = await findRequest(tx, requestId);
    await lockWorkers(tx, [workerId]);
    const { state, appliedShiftIds } = await query.executeTakeFirstOrThrow();
    if (state !== 'applied')
      throw conflict('already_answered', 'That application has been answered or withdrawn');

    const dates = accept
      ? await reviewDates(tx, workerId, { shiftIds: appliedShiftIds, invited: true })
      : [];
    const shiftIds = possibleIds(dates);
    // The reasons are the seeker's own business: they may be about a visa or other work.
    if (accept && shiftIds.length === 0)
      throw conflict('no_dates', 'None of the dates that they applied for is still possible');
    if (accept) await bookShifts(tx, { workerId, shiftIds, source: 'invitation', groupId: id });
    await tx.db
      .updateTable('placement')
      .set({ state: accept ? 'active' : 'declined', appliedShiftIds: [] })
      .where('id', '=', id)
      .execute();

    const missed = dates.filter((date) => date.problem);
    const leftOut = missed.length > 0 ? ` No longer possible: ${nameDates(missed)}.` : '';
    await notify(tx, [workerId], {
      kind: 'offer',
      title: `${accept ? 'You got it' : 'Not this time'}: ${titleOf(request)}`,
      body: accept
        ? `You are booked on ${countOf(shiftIds.length, 'shift')}.${leftOut}`
        : 'The provider has not taken up your application. It makes no difference to other work.',
      link: accept ? `/long-term/${requestId}` : '/shifts',
    });
    return { shiftCount: shiftIds.length };
  });
}

/** Nobody is left waiting on a role that has ended or been cancelled. */
export function closeStaleApplications(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { rows } = await sql<{ workerId: string; requestId: string }>`
      update placement p set state = 'ended' from request q
      where p.tenant_id = ${tx.tenantId} and p.state = 'applied' and q.id = p.request_id and q.ends_at <= ${tx.now}
      returning p.worker_id, p.request_id`.execute(tx.db);
    for (const { workerId, requestId } of rows) {
      await notify(tx, [workerId], {
        kind: 'offer',
        title: `Closed: ${titleOf(await findRequest(tx, requestId))}`,
        body: 'The role that you applied for is no longer available.',
        link: '/shifts',
      });
    }
  });
}
