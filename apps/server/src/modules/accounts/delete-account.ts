import { recordAudit } from '#modules/audit/record-audit';
import { endSessions } from '#modules/auth/sessions';
import { closeProvider } from '#modules/providers/close-provider';
import { forgetWorker } from '#modules/workers/forget-worker';
import type { Actor, Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';

type Leaver = Pick<Actor, 'id' | 'role' | 'orgId'>;

async function requireAnotherManager(ctx: Context, { id, role }: Leaver): Promise<void> {
  // Locked, so that the last two cannot leave at once.
  const team = await ctx.db
    .selectFrom('account')
    .select('id')
    .where((row) => row.and({ role, tenantId: ctx.tenantId }))
    .orderBy('id')
    .forUpdate()
    .execute();
  if (team.some((member) => member.id !== id)) return;
  const title = role === 'coordinator' ? 'coordinator' : 'admin';
  throw conflict(
    'last_manager',
    `You are the only ${title}, and people's pay depends on there being one. Invite another first.`,
  );
}

/** Removing the account row takes its sessions, notices, links and other personal rows with it. */
export function deleteAccount(ctx: Context, account: Leaver): Promise<void> {
  const { id, role, orgId } = account;
  return inTransaction(ctx, async (tx) => {
    if (orgId) await closeProvider(tx, orgId);
    else if (role === 'seeker' || role === 'wsEmployee') await forgetWorker(tx, id);
    else {
      await requireAnotherManager(tx, account);
      const summary = "A colleague's account was deleted";
      await recordAudit(tx, { subject: 'settings', subjectId: tx.tenantId, summary });
    }
    await endSessions(tx, id);
    await tx.db.deleteFrom('firstReply').where('accountId', '=', id).execute();
    await tx.db.deleteFrom('account').where('id', '=', id).execute();
  });
}
