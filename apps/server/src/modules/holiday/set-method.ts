import { recordAudit } from '#modules/audit/record-audit';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { findHolder } from './holder';

/** Applies to each week that has no approved timesheet yet. */
export function setMethod(
  ctx: SignedIn,
  { rolledUp }: { rolledUp: boolean },
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const holder = await findHolder(tx, {});
    if (rolledUp && holder.nation === 'northernIreland') {
      throw conflict(
        'not_in_great_britain',
        'Rolled-up holiday pay is not allowed in Northern Ireland',
      );
    }
    await tx.db
      .insertInto('holidayAccount')
      .values({ workerId: holder.id, tenantId: tx.tenantId, rolledUp })
      .onConflict((clash) => clash.column('workerId').doUpdateSet({ rolledUp }))
      .execute();
    const summary = rolledUp ? 'Chose rolled-up holiday pay' : 'Chose to build up holiday pay';
    await recordAudit(tx, { subject: 'holiday', subjectId: holder.id, summary });
    return { ok: true };
  });
}
