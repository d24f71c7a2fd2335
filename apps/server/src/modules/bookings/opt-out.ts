import { recordAudit } from '#modules/audit/record-audit';
import type { SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { notFound } from '#platform/refusal';

interface OptOut {
  signedAt: string | null;
}

export function readOptOut({ db, actor }: SignedIn): Promise<OptOut> {
  return db
    .selectFrom('worker')
    .select('optedOutAt as signedAt')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(() => notFound('profile'));
}

export function setOptOut(ctx: SignedIn, { signed }: { signed: boolean }): Promise<OptOut> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .updateTable('worker')
      .set({ optedOutAt: signed ? tx.now : null })
      .where('id', '=', tx.actor.id)
      .execute();
    await recordAudit(tx, {
      subject: 'worker',
      subjectId: tx.actor.id,
      summary: `48-hour opt-out ${signed ? 'signed' : 'withdrawn'}`,
    });
    return readOptOut(tx);
  });
}
