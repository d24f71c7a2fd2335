import { recordAudit } from '#modules/audit/record-audit';
import { keepCheckedFacts } from '#modules/workers/keep-checked-facts';
import { updateWorker } from '#modules/workers/update-worker';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

export function renameAccount(ctx: SignedIn, { name }: { name: string }): Promise<{ ok: true }> {
  const { id } = ctx.actor;
  return inTransaction(ctx, async (tx) => {
    const worker = await tx.db
      .selectFrom('worker')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (worker && worker.name !== name) {
      keepCheckedFacts(worker, { name });
      await updateWorker(tx, id, { name });
      await recordAudit(tx, { subject: 'worker', subjectId: id, summary: 'Changed their name' });
    }
    await tx.db.updateTable('account').set({ name }).where('id', '=', id).execute();
    return { ok: true };
  });
}
