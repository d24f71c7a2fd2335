import { id as anId, instant, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { Offer, offerRoutes, Taken } from '@flexshift/contract/placements';
import { sql, type Selectable } from 'kysely';
import { futureBookings } from '#modules/bookings/future-bookings';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { findRequest } from '#modules/requests/own-request';
import type { SignedIn } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { ASSIGNMENT, ASSIGNMENT_TABLES } from './assignment';
import { shiftIdsOn } from './long-term-role';
import { reviewWishes } from './review-dates';
import { footingOf, takeShifts } from './take-shifts';
import { advanceWaitlists } from './waitlists';

export async function listOffers(
  ctx: SignedIn,
  paging: InputOf<typeof offerRoutes.list>,
): Promise<Page<Offer>> {
  const after = readCursor(paging, [instant, anId]);
  const { rows } = await sql<Omit<Offer, 'dates'> & { shiftIds: string[] }>`
    select o.id, o.request_id, o.kind, o.expires_at, q.kind as request_kind, ${sql.raw(ASSIGNMENT)},
      array(select id from shift where id = any(o.shift_ids) and cancelled_at is null and starts_at > ${ctx.now}) as shift_ids,
      q.by_application and o.created_by is null and not exists (select from placement
        where request_id = q.id and worker_id = o.worker_id and state = 'active') as needs_approval
    from offer o join request q on q.id = o.request_id ${sql.raw(ASSIGNMENT_TABLES)}
    where o.worker_id = ${ctx.actor.id} and o.state = 'open' and o.expires_at > ${ctx.now}
      and ${after ? sql`(o.expires_at, o.id) > (${after[0]}, ${after[1]})` : sql`true`}
    order by o.expires_at, o.id limit ${fetchSize(paging)}`.execute(ctx.db);
  const { items, nextCursor } = pageOf(rows, paging, (row) => [row.expiresAt, row.id]);
  const dates = await reviewWishes(
    ctx,
    ctx.actor.id,
    items.map(({ shiftIds }) => ({ shiftIds, invited: true })),
  );
  return {
    items: items
      .map(({ shiftIds, ...offer }, index) => ({ ...offer, dates: dates[index] ?? [] }))
      .filter((offer) => offer.dates.length > 0),
    nextCursor,
  };
}

async function lockOffer(ctx: SignedIn, id: string): Promise<Selectable<Tables['offer']>> {
  await lockWorkers(ctx, [ctx.actor.id]);
  return ctx.db
    .selectFrom('offer')
    .selectAll()
    .where((row) => row.and({ id, workerId: ctx.actor.id }))
    .executeTakeFirstOrThrow(() => notFound('offer'));
}

async function outcomeOf(
  ctx: SignedIn,
  { requestId, shiftIds }: Selectable<Tables['offer']>,
): Promise<Taken> {
  const { placement } = await footingOf(ctx, ctx.actor.id, await findRequest(ctx, requestId));
  if (placement?.state === 'applied')
    return { state: 'applied', shiftCount: placement.appliedShiftIds.length };
  const booked = (await futureBookings(ctx, ctx.actor.id)).filter(({ shiftId }) =>
    shiftIds.includes(shiftId),
  );
  if (booked.length === 0) throw conflict('offer_closed', 'This offer has closed');
  return { state: 'active', shiftCount: booked.length };
}

export function acceptOffer(
  ctx: SignedIn,
  { id, leaveOut = [] }: InputOf<typeof offerRoutes.accept>,
): Promise<Taken> {
  return inTransaction(ctx, async (tx) => {
    const offer = await lockOffer(tx, id);
    // A repeat, after a reply that was lost, changes nothing.
    if (offer.state === 'accepted') return outcomeOf(tx, offer);
    if (offer.state !== 'open' || offer.expiresAt <= tx.now)
      throw conflict('offer_closed', 'This offer has closed');
    const wanted = await shiftIdsOn(tx, offer.requestId, (date) => !leaveOut.includes(date));
    return takeShifts(tx, {
      workerId: tx.actor.id,
      request: await findRequest(tx, offer.requestId),
      shiftIds: offer.shiftIds.filter((shiftId) => wanted.includes(shiftId)),
      source: offer.kind,
    });
  });
}

export function declineOffer(ctx: SignedIn, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const { state, kind } = await lockOffer(tx, id);
    if (state === 'open')
      await tx.db.updateTable('offer').set({ state: 'declined' }).where('id', '=', id).execute();
    if (kind === 'waitlist') await advanceWaitlists(tx);
    return { ok: true };
  });
}
