import { sql } from 'kysely';
import { cancelShifts, movePlaces } from '#modules/requests/change-shifts';
import { lockRequest } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { notFound, Refusal } from '#platform/refusal';

export function cancelTrip(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    await lockRequest(tx, id);
    const { sourceShiftIds, sourcePlaces } = await tx.db
      .selectFrom('trip')
      .select(['sourceShiftIds', 'sourcePlaces'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('trip'));
    const days = await tx.db.selectFrom('shift').select('id').where('requestId', '=', id).execute();
    await cancelShifts(
      tx,
      days.map((day) => day.id),
    );
    if (sourceShiftIds) {
      await movePlaces(tx, sourceShiftIds, -sourcePlaces);
      await tx.db
        .updateTable('trip')
        .set({ sourceShiftIds: null, sourcePlaces: 0 })
        .where('id', '=', id)
        .execute();
    }
    return { ok: true };
  });
}

/**
 * A trip made from gaps ends when the provider cancels or moves any shift that it covers, since it
 * is booked whole. One cancelled as a request gives its places back here too.
 */
export async function cancelStrandedTrips(ctx: Context): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select t.id from trip t where t.tenant_id = ${ctx.tenantId} and t.source_shift_ids is not null and t.starts_at > ${ctx.now}
      and cardinality(t.source_shift_ids) > (
        select count(*) from shift source join shift day using (starts_at, ends_at)
        where source.id = any(t.source_shift_ids) and day.request_id = t.id and source.cancelled_at is null and day.cancelled_at is null)`.execute(
    ctx.db,
  );
  for (const trip of rows) {
    // Somebody who has checked in early has begun the trip, and it stands.
    await cancelTrip(ctx, trip).catch(
      (error: unknown) => error instanceof Refusal || Promise.reject(error),
    );
  }
}
