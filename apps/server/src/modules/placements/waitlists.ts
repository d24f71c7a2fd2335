import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { offerRoutes } from '@flexshift/contract/placements';
import { checkShift } from '@flexshift/rules/eligibility/check';
import { formatDay, formatDayTime } from '@flexshift/rules/format';
import {
  addMinutes,
  dropSeconds,
  earliest,
  HOUR,
  minutesBetween,
  type Instant,
} from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { loadShiftFacts, loadWorkerFacts, type KnownShift } from '#modules/bookings/facts';
import { notify } from '#modules/notices/notify';
import { findRequest, titleOf } from '#modules/requests/own-request';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { ASSIGNMENT, ASSIGNMENT_TABLES } from './assignment';
import { footingOf } from './take-shifts';

// The eligibility check holds a freed place for those in line, so nothing here has to be quick.

const MAX_WAITING = 50;

type Waitlists = ReplyOf<typeof offerRoutes.waitlists>;

/** A quarter of the time that is left, from 15 minutes to 12 hours, so that others still get their turn. */
function offerExpiry(now: Instant, startsAt: Instant): Instant {
  const minutes = Math.min(Math.max(minutesBetween(now, startsAt) / 4, 15), 12 * HOUR);
  return earliest(dropSeconds(addMinutes(now, minutes)), startsAt);
}

export async function listWaitlists(ctx: SignedIn): Promise<Waitlists> {
  const { rows } = await sql<Waitlists['items'][number]>`
    select e.shift_id, s.starts_at, s.ends_at, ${sql.raw(ASSIGNMENT)},
      (select count(*) from waitlist_entry where shift_id = e.shift_id and id <= e.id) as position
    from waitlist_entry e join shift s on s.id = e.shift_id join request q on q.id = s.request_id ${sql.raw(ASSIGNMENT_TABLES)}
    where e.worker_id = ${ctx.actor.id} and e.offer_id is null and s.starts_at > ${ctx.now} and s.cancelled_at is null
    order by s.starts_at`.execute(ctx.db);
  return wholeList(rows);
}

async function joinWaitlist(ctx: SignedIn, shiftId: string): Promise<number> {
  const workerId = ctx.actor.id;
  const [shift] = await loadShiftFacts(ctx, [shiftId]);
  if (!shift) throw notFound('shift');
  const { waitlist = [], placesLeft, startsAt, requestId, byApplication } = shift;
  if (waitlist.includes(workerId)) return waitlist.indexOf(workerId) + 1;
  const [worker] = await loadWorkerFacts(ctx, [workerId], startsAt, startsAt);
  if (!worker) throw conflict('not_active', 'Only Active seekers can book work');

  const refusal = checkShift(worker, { ...shift, placesLeft: Infinity }, { now: ctx.now });
  if (refusal) throw conflict(refusal.code, refusal.message);
  if (shift.tripDays) throw conflict('whole_trip', 'A Hub trip has no waitlist');
  if ((await footingOf(ctx, workerId, { id: requestId, byApplication })).needsApproval)
    throw conflict(
      'application_needed',
      'This provider picks from applicants. Apply for the role instead.',
    );
  if (placesLeft > waitlist.length)
    throw conflict('not_full', 'There is a place now, so you can claim it');
  if (waitlist.length >= MAX_WAITING) throw conflict('waitlist_full', 'The waitlist is full too');
  await ctx.db
    .insertInto('waitlistEntry')
    .values({ tenantId: ctx.tenantId, shiftId, workerId })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return waitlist.length + 1;
}

export async function setWaiting(
  ctx: SignedIn,
  { id, waiting }: InputOf<typeof offerRoutes.setWaiting>,
): Promise<{ position: number | null }> {
  if (waiting) return { position: await joinWaitlist(ctx, id) };
  await sql`
    with gone as (delete from waitlist_entry where shift_id = ${id} and worker_id = ${ctx.actor.id} returning offer_id)
    update offer set state = 'declined' where id in (select offer_id from gone) and state = 'open'`.execute(
    ctx.db,
  );
  return { position: null };
}

/** Offers the shift's free places to those first in line. Anyone who can no longer take it drops out. */
async function offerPlaces(ctx: Context, shift: KnownShift): Promise<void> {
  const { shiftId, requestId, startsAt } = shift;
  const entries = await ctx.db
    .selectFrom('waitlistEntry')
    .selectAll()
    .where('shiftId', '=', shiftId)
    .orderBy('id')
    .execute();
  const workers = await loadWorkerFacts(
    ctx,
    entries.map(({ workerId }) => workerId),
    startsAt,
    startsAt,
  );
  let places = shift.placesLeft;
  for (const { id, workerId, offerId } of entries) {
    if (places === 0) return;
    const worker = workers.find((known) => known.id === workerId);
    if (
      !offerId &&
      (!worker || checkShift(worker, { ...shift, waitlist: [] }, { now: ctx.now, invited: true }))
    ) {
      await ctx.db.deleteFrom('waitlistEntry').where('id', '=', id).execute();
      continue;
    }
    places--;
    if (offerId) continue;
    const expiresAt = offerExpiry(ctx.now, startsAt);
    const offer = await ctx.db
      .insertInto('offer')
      .values({
        tenantId: ctx.tenantId,
        workerId,
        requestId,
        shiftIds: [shiftId],
        kind: 'waitlist',
        expiresAt,
        createdAt: ctx.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await ctx.db
      .updateTable('waitlistEntry')
      .set({ offerId: offer.id })
      .where('id', '=', id)
      .execute();
    await notify(ctx, [workerId], {
      kind: 'offer',
      title: `A place has come up on ${formatDay(startsAt)}`,
      body: `${titleOf(await findRequest(ctx, requestId))}. It is held for you until ${formatDayTime(expiresAt)}.`,
      link: '/offers',
    });
  }
}

/** Closes expired offers, clears the entries that are done with, and offers freed places down each list. */
export function advanceWaitlists(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, 'waitlists');
    await sql`update offer set state = 'closed'
      where tenant_id = ${tx.tenantId} and state = 'open' and expires_at <= ${tx.now}`.execute(
      tx.db,
    );
    const { rows } = await sql<{ shiftId: string }>`
      with gone as (
        delete from waitlist_entry e using shift s
        where s.id = e.shift_id and e.tenant_id = ${tx.tenantId} and (s.starts_at <= ${tx.now} or s.cancelled_at is not null
          or exists (select from offer where id = e.offer_id and state <> 'open')
          or exists (select from booking where shift_id = s.id and worker_id = e.worker_id and state <> 'cancelled'))
        returning e.id
      )
      select e.shift_id from waitlist_entry e join shift s on s.id = e.shift_id
      where e.tenant_id = ${tx.tenantId} and s.is_open and e.id not in (select id from gone)
      group by e.shift_id having count(e.offer_id) < least(count(*), min(s.headcount - s.filled))`.execute(
      tx.db,
    );
    if (rows.length === 0) return;
    // Held still, so that no place is offered as it is being taken. A busy shift waits for the next sweep.
    const still = await tx.db
      .selectFrom('shift')
      .select('id')
      .where(
        'id',
        'in',
        rows.map(({ shiftId }) => shiftId),
      )
      .forShare()
      .skipLocked()
      .execute();
    const ids = still.map(({ id }) => id);
    for (const shift of await loadShiftFacts(tx, ids)) await offerPlaces(tx, shift);
  });
}
