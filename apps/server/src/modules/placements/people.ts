import { freeText, id as anId } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { placementRoutes } from '@flexshift/contract/placements';
import { sql, type RawBuilder } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { futureBookings } from '#modules/bookings/future-bookings';
import { setStanding } from '#modules/bookings/set-standing';
import { notify } from '#modules/notices/notify';
import { findRequest } from '#modules/requests/own-request';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { inviteWorkers } from './invite';
import { shiftIdsOn } from './long-term-role';
import { withdrawWorker } from './withdraw-worker';

type People = ReplyOf<typeof placementRoutes.people>;

/** A provider knows only those who have booked or applied with it, and cannot browse the rest. */
function isKnown({ actor }: SignedIn): RawBuilder<boolean> {
  return sql`w.deleted_at is null and w.id in (
    select b.worker_id from request q join shift s on s.request_id = q.id join booking b on b.shift_id = s.id
      where q.provider_id = ${actor.orgId}
    union select p.worker_id from request q join placement p on p.request_id = q.id
      where q.provider_id = ${actor.orgId} and p.state in ('applied', 'active')
    union select worker_id from provider_worker where provider_id = ${actor.orgId})`;
}

async function requireKnown(ctx: SignedIn, workerId: string): Promise<void> {
  const { rows } =
    await sql`select 1 from worker w where w.id = ${workerId} and ${isKnown(ctx)}`.execute(ctx.db);
  if (rows.length === 0) throw notFound('person');
}

export async function listPeople(
  ctx: SignedIn,
  { q = '', standing, ...paging }: InputOf<typeof placementRoutes.people>,
): Promise<People> {
  const after = readCursor(paging, [freeText(200), anId]);
  const { rows } = await sql<People['items'][number]>`
    select person.*, worked.* from (
      select w.id, w.name, pw.standing from worker w
      left join provider_worker pw on pw.worker_id = w.id and pw.provider_id = ${ctx.actor.orgId}
      where ${isKnown(ctx)} and strpos(lower(w.name), lower(${q})) > 0
        and ${standing ? sql`pw.standing = ${standing}` : sql`true`}
        and ${after ? sql`(w.name, w.id) > (${after[0]}, ${after[1]})` : sql`true`}
      order by w.name, w.id limit ${fetchSize(paging)}
    ) person cross join lateral (
      select count(*) as worked_count, max(work_date) as last_worked_on from timesheet
      where worker_id = person.id and provider_id = ${ctx.actor.orgId}
    ) worked order by name, id`.execute(ctx.db);
  return pageOf(rows, paging, (row) => [row.name, row.id]);
}

export function changeStanding(
  ctx: SignedIn,
  { id: workerId, standing }: InputOf<typeof placementRoutes.setStanding>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    await requireKnown(tx, workerId);
    const providerId = tx.actor.orgId as string;
    await setStanding(tx, { providerId, workerId, standing });
    if (standing !== 'blocked') return { ok: true };

    const hadWork = (await futureBookings(tx, workerId)).some(
      (booking) => booking.providerId === providerId,
    );
    await withdrawWorker(tx, workerId, providerId);
    await recordAudit(tx, {
      subject: 'worker',
      subjectId: workerId,
      summary: 'Blocked by a provider',
    });
    if (hadWork) {
      await notify(tx, [workerId], {
        kind: 'shift',
        title: 'A provider has cancelled your future shifts with them',
        body: 'You will be paid for all that you have worked. Your schedule shows what is still booked.',
        link: '/schedule',
      });
    }
    return { ok: true };
  });
}

export async function invitePerson(
  ctx: SignedIn,
  { id: requestId, workerId }: InputOf<typeof placementRoutes.invite>,
): Promise<{ ok: true }> {
  await findRequest(ctx, requestId);
  await requireKnown(ctx, workerId);
  const shiftIds = await shiftIdsOn(ctx, requestId, () => true);
  if ((await inviteWorkers(ctx, [{ workerId, requestId, shiftIds }])) === 0)
    throw conflict('no_dates', "They are already invited, or can't take any of the open shifts");
  return { ok: true };
}
