import type { InputOf } from '@flexshift/contract/core/route';
import type { staffingRoutes } from '@flexshift/contract/staffing';
import { formatPence } from '@flexshift/rules/format';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, forbidden } from '#platform/refusal';
import { reviewRequest } from './review-staffing';
import { flaggedBy, watchRequests } from './start-staffing';
import { loadVacancy, recordEvent, requireNotTrip, type StaffingRow } from './vacancy';

async function lockStaffing(tx: Context, id: string): Promise<StaffingRow> {
  requireNotTrip(await loadVacancy(tx, id));
  const locking = tx.db.selectFrom('staffing').selectAll().where('requestId', '=', id).forUpdate();
  const row = await locking.executeTakeFirst();
  if (row) return row;
  await watchRequests(tx, [id]);
  return locking.executeTakeFirstOrThrow();
}

/** A lower cap stops further rises. What has been offered already stands. */
export function setStaffingTerms(
  ctx: Context,
  { id, hardToStaff, upliftCapPence }: InputOf<typeof staffingRoutes.setTerms>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const row = await lockStaffing(tx, id);
    if (upliftCapPence !== undefined && upliftCapPence !== row.upliftCapPence) {
      if (!tx.actor?.orgId) throw forbidden('Only the provider can agree to extra pay');
      const summary = upliftCapPence
        ? `The provider agreed to up to ${formatPence(upliftCapPence)} an hour extra`
        : 'The provider stopped further extra pay';
      await recordEvent(tx, id, 'cap', summary);
      await recordAudit(tx, { subject: 'request', subjectId: id, summary });
      row.upliftCapPence = upliftCapPence;
    }
    if (hardToStaff === false && row.hardReason) {
      await recordEvent(tx, id, 'flagged', 'No longer flagged as hard to staff');
      Object.assign(row, { hardReason: null, step: null, stepAt: null, opened: true });
    } else if ((hardToStaff ?? !!upliftCapPence) && !row.hardReason) {
      row.hardReason = flaggedBy(tx);
      if (row.opened) await recordEvent(tx, id, 'flagged', 'Flagged as hard to staff');
    }
    await reviewRequest(tx, row);
    return { ok: true };
  });
}

export function climbNow(
  ctx: Context,
  { id, step }: InputOf<typeof staffingRoutes.climb>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const row = await lockStaffing(tx, id);
    if (!row.hardReason)
      throw conflict('not_applicable', 'Flag this request as hard to staff first');
    await reviewRequest(tx, row, step);
    return { ok: true };
  });
}
