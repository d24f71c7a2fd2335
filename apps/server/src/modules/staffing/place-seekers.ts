import type { Booking } from '@flexshift/contract/bookings';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { staffingRoutes } from '@flexshift/contract/staffing';
import { checkShift } from '@flexshift/rules/eligibility/check';
import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { WIDER_MILES } from '@flexshift/rules/ladder';
import { sql, type RawBuilder } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { bookShifts } from '#modules/bookings/book-shifts';
import { loadShiftFacts, loadWorkerFacts, type KnownShift } from '#modules/bookings/facts';
import { notify } from '#modules/notices/notify';
import { inviteWorkers } from '#modules/placements/invite';
import { findRequest, findShift, titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { isFavourite, matches, milesFrom, wouldCommute } from './matching';
import { loadVacancy, loadWanted, recordEvent, requireNotTrip, type Wanted } from './vacancy';

type Candidates = ReplyOf<typeof staffingRoutes.candidates>;

type Seeker = Omit<Candidates['items'][number], 'reason'>;

const MOST_LISTED = 30;

async function findSeekers(
  ctx: Context,
  wanted: Wanted,
  shift: KnownShift,
  name?: string,
): Promise<Seeker[]> {
  const { site, providerId } = wanted;
  async function nearest(among: RawBuilder<unknown>): Promise<Seeker[]> {
    const { rows } = await sql<Seeker>`
      select id, name, phone, round(${milesFrom(site)} * 10) / 10 as miles, ${isFavourite(providerId)} as favourite,
        id in (select worker_id from offer where request_id = ${shift.requestId} and ${shift.shiftId} = any(shift_ids)
          and state = 'open' and expires_at > ${ctx.now}) as invited
      from worker w where ${among} order by favourite desc, miles, id limit ${MOST_LISTED}`.execute(
      ctx.db,
    );
    return rows;
  }
  if (name)
    return nearest(
      sql`w.tenant_id = ${ctx.tenantId} and w.status = 'active' and strpos(lower(w.name), lower(${name})) > 0`,
    );

  const matching = matches(ctx, wanted, [shift], 'any');
  const favourites = await nearest(
    sql`${isFavourite(providerId)} and ${wouldCommute(site, WIDER_MILES)} and ${matching}`,
  );
  // In a city the nearest live close by, and there is no need to rank thousands.
  let others: Seeker[] = [];
  for (const miles of [5, 15, WIDER_MILES]) {
    others = await nearest(
      sql`${wouldCommute(site, miles)} and ${matching} and not ${isFavourite(providerId)}`,
    );
    if (others.length === MOST_LISTED) break;
  }
  return [...favourites, ...others].slice(0, MOST_LISTED);
}

/** Those who can take the shift come first, favourites and then the nearest. */
export async function listCandidates(
  ctx: Context,
  { id, q }: InputOf<typeof staffingRoutes.candidates>,
): Promise<Candidates> {
  const { requestId } = await findShift(ctx, id);
  const request = await findRequest(ctx, requestId);
  const wanted = await loadWanted(ctx, request);
  const [shift] = (await loadShiftFacts(ctx, [id])) as [KnownShift];
  const placesLeft = shift.cancelled || shift.endsAt <= ctx.now ? 0 : shift.placesLeft;
  const rows = placesLeft > 0 ? await findSeekers(ctx, wanted, shift, q) : [];

  const workers = await loadWorkerFacts(
    ctx,
    rows.map((row) => row.id),
    shift.startsAt,
    shift.startsAt,
  );
  const attempt = { now: ctx.now, byManager: true };
  const reasons = new Map(
    workers.map((worker) => [worker.id, checkShift(worker, shift, attempt)?.message]),
  );
  const items = rows.map((row) => ({ ...row, reason: reasons.get(row.id) ?? null }));
  return {
    requestId,
    title: titleOf(request),
    startsAt: shift.startsAt,
    endsAt: shift.endsAt,
    placesLeft,
    items: items.sort((a, b) => Number(!!a.reason) - Number(!!b.reason)),
    nextCursor: null,
  };
}

export function assignSeeker(
  ctx: Context,
  { id, workerId }: InputOf<typeof staffingRoutes.assign>,
): Promise<Booking> {
  return inTransaction(ctx, async (tx) => {
    const [booking] = await bookShifts(tx, { workerId, shiftIds: [id], source: 'assigned' });
    const title = titleOf(await findRequest(tx, (await findShift(tx, id)).requestId));
    const when = `${formatDay(booking.startsAt)}, ${formatTimes(booking.startsAt, booking.endsAt)}`;
    const isNew = await notify(tx, [workerId], {
      kind: 'shift',
      title: `You're booked: ${title}`,
      body: `A coordinator booked you for ${when}. If you did not agree to this, tell them.`,
      link: `/bookings/${booking.id}`,
      onceKey: `assigned ${booking.id}`,
    });
    if (isNew)
      await recordAudit(tx, {
        subject: 'booking',
        subjectId: booking.id,
        summary: `Assigned to ${title}, ${when}`,
      });
    return booking;
  });
}

export function inviteTeam(
  ctx: Context,
  { id, members }: InputOf<typeof staffingRoutes.invite>,
): Promise<{ invited: number }> {
  return inTransaction(ctx, async (tx) => {
    requireNotTrip(await loadVacancy(tx, id));
    const invited = await inviteWorkers(
      tx,
      members.map((member) => ({ ...member, requestId: id })),
    );
    if (invited > 0)
      await recordEvent(tx, id, 'team', `A coordinator invited ${countOf(invited, 'seeker')}`);
    return { invited };
  });
}
