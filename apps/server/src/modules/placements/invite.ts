import { checkShift } from '@flexshift/rules/eligibility/check';
import { countOf, formatDay, formatDayTime, formatTimes } from '@flexshift/rules/format';
import {
  addMinutes,
  DAY,
  dropSeconds,
  earliest,
  type Instant,
} from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { loadShiftFacts, loadWorkerFacts, type KnownShift } from '#modules/bookings/facts';
import { notifyEach } from '#modules/notices/notify';
import { findRequest, titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';
import { inTransaction, lockNamed } from '#platform/database/transaction';

const OPEN_FOR_MINUTES = 3 * DAY;

export interface Invitation {
  workerId: string;
  requestId: string;
  shiftIds: string[];
}

/** Those of the shifts that the worker could take if asked. They can sign the opt-out as they accept. */
async function takeable(
  ctx: Context,
  invitations: Invitation[],
): Promise<{ workerId: string; requestId: string; shifts: KnownShift[] }[]> {
  const workerIds = [...new Set(invitations.map(({ workerId }) => workerId))];
  const all = await loadShiftFacts(ctx, [...new Set(invitations.flatMap((one) => one.shiftIds))]);
  const [first, last] = [all[0], all.at(-1)];
  if (!first || !last) return [];
  const known = await loadWorkerFacts(ctx, workerIds, first.startsAt, last.startsAt);
  const workers = new Map(known.map((worker) => [worker.id, worker]));
  const open = await ctx.db
    .selectFrom('offer')
    .select(['workerId', 'shiftIds'])
    .where('workerId', '=', sql<string>`any(${workerIds})`)
    .where('state', '=', 'open')
    .where('expiresAt', '>', ctx.now)
    .execute();
  const offered = new Set(open.flatMap((one) => one.shiftIds.map((id) => one.workerId + id)));

  return invitations.flatMap(({ workerId, requestId, shiftIds }) => {
    const worker = workers.get(workerId);
    if (!worker) return [];
    const wanted = new Set(shiftIds.filter((id) => !offered.has(workerId + id)));
    const asked = all.filter((shift) => shift.requestId === requestId && wanted.has(shift.shiftId));
    // Each is checked alone, since the worker picks among them.
    const attempt = { now: ctx.now, invited: true };
    const shifts = asked.filter(
      (shift) => !checkShift({ ...worker, optedOut: true }, shift, attempt),
    );
    if (shifts.length < (shifts[0]?.tripDays ?? 1)) return [];
    for (const { shiftId } of shifts) offered.add(workerId + shiftId);
    return [{ workerId, requestId, shifts }];
  });
}

/**
 * Asks workers to take shifts, and holds no place for them. Shifts that a worker cannot take, or has
 * an open offer for, are left out. Gives how many invitations went out.
 */
export function inviteWorkers(
  ctx: Context,
  invitations: Invitation[],
  { expiresAt = addMinutes(ctx.now, OPEN_FOR_MINUTES) }: { expiresAt?: Instant } = {},
): Promise<number> {
  return inTransaction(ctx, async (tx) => {
    const titles = new Map<string, string>();
    for (const id of new Set(invitations.map(({ requestId }) => requestId).sort())) {
      await lockNamed(tx, `invitations ${id}`);
      titles.set(id, titleOf(await findRequest(tx, id)));
    }
    const offers = (await takeable(tx, invitations)).map(({ shifts, ...offer }) => {
      const [first, last] = [shifts[0], shifts.at(-1)] as [KnownShift, KnownShift];
      const closesAt = earliest(dropSeconds(expiresAt), (first.tripDays ? first : last).startsAt);
      const when = `${formatDay(first.startsAt)}, ${formatTimes(first.startsAt, first.endsAt)}`;
      return {
        row: {
          ...offer,
          tenantId: tx.tenantId,
          shiftIds: shifts.map((shift) => shift.shiftId),
          kind: 'invitation' as const,
          createdBy: tx.actor?.id ?? null,
          expiresAt: closesAt,
          createdAt: tx.now,
        },
        notice: {
          accountId: offer.workerId,
          kind: 'offer' as const,
          title: `Invitation: ${titles.get(offer.requestId)}`,
          body: `${shifts.length > 1 ? `${countOf(shifts.length, 'shift')} from ${when}` : when}. Answer by ${formatDayTime(closesAt)}.`,
          link: '/offers',
        },
      };
    });
    await insertMany(
      tx.db,
      'offer',
      offers.map(({ row }) => row),
    );
    await notifyEach(
      tx,
      offers.map(({ notice }) => notice),
    );
    return offers.length;
  });
}
