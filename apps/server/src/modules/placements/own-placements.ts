import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { placementRoutes } from '@flexshift/contract/placements';
import { cancelDeadline } from '@flexshift/rules/attendance';
import { formatDay } from '@flexshift/rules/format';
import type { Pattern } from '@flexshift/rules/pattern';
import { dropSeconds, ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { futureBookings, releaseAndTell } from '#modules/bookings/future-bookings';
import { lockWorkers } from '#modules/bookings/lock-bookings';
import { scheduleOf } from '#modules/requests/list-requests';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { ASSIGNMENT, ASSIGNMENT_TABLES } from './assignment';

type List = ReplyOf<typeof placementRoutes.list>;

export async function listPlacements(ctx: SignedIn): Promise<List> {
  const { rows } = await sql<Omit<List['items'][number], 'schedule'> & { pattern: Pattern }>`
    select p.id, p.request_id, p.state, p.last_date, q.pattern, ${sql.raw(ASSIGNMENT)}, ahead.next_at,
      ahead.shift_count + cardinality(p.applied_shift_ids) as shift_count
    from placement p join request q on q.id = p.request_id ${sql.raw(ASSIGNMENT_TABLES)}
    cross join lateral (
      select count(*) as shift_count, min(starts_at) as next_at from booking
      where worker_id = p.worker_id and request_id = q.id and state = 'booked' and starts_at > ${ctx.now}
    ) ahead
    where p.worker_id = ${ctx.actor.id} and q.ends_at > ${ctx.now} and (p.state = 'applied'
      or p.state = 'active' and (ahead.shift_count > 0 or p.rolled_to is not null and p.last_date is null))
    order by ahead.next_at, p.created_at`.execute(ctx.db);
  return wholeList(rows.map(({ pattern, ...row }) => ({ ...row, schedule: scheduleOf(pattern) })));
}

/** Notice can be as short as the 24 hours that any cancellation needs. */
export function giveNotice(
  ctx: SignedIn,
  { id, lastDate }: InputOf<typeof placementRoutes.giveNotice>,
): Promise<{ releasedCount: number }> {
  return inTransaction(ctx, async (tx) => {
    await lockWorkers(tx, [tx.actor.id]);
    const { requestId, state } = await tx.db
      .selectFrom('placement')
      .select(['requestId', 'state'])
      .where((row) => row.and({ id, workerId: tx.actor.id }))
      .executeTakeFirstOrThrow(() => notFound('placement'));
    if (state === 'ended' || state === 'declined') return { releasedCount: 0 };

    const after = (await futureBookings(tx, tx.actor.id)).filter(
      (booking) => booking.requestId === requestId && ukDateOf(booking.startsAt) > (lastDate ?? ''),
    );
    const tooSoon = after.findLast(
      (booking) =>
        !booking.mayLeaveFreely && dropSeconds(tx.now) > cancelDeadline(booking.startsAt),
    );
    if (tooSoon) {
      throw conflict(
        'too_late_to_cancel',
        `Your shift on ${formatDay(tooSoon.startsAt)} starts within 24 hours, so that is the earliest last day. If you can't attend it, tell your coordinator.`,
      );
    }
    await releaseAndTell(tx, after);
    await tx.db
      .updateTable('placement')
      .set(lastDate && state === 'active' ? { lastDate } : { state: 'ended' })
      .where('id', '=', id)
      .execute();
    return { releasedCount: after.length };
  });
}
