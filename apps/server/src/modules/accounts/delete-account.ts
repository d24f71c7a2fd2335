import { recordAudit } from '#modules/audit/record-audit';
import { closeProvider } from '#modules/providers/close-provider';
import { forgetWorker } from '#modules/workers/forget-worker';
import { forgetStaff } from '#modules/workspaces/forget-staff';
import type { Actor, Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { lockAccount } from './lock-account';
import { removeAccount } from './remove-account';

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

export function deleteAccount(ctx: Context, account: Leaver): Promise<void> {
  const { id, role, orgId } = account;
  return inTransaction(ctx, async (tx) => {
    if (role === 'seeker' || orgId) await lockAccount(tx, id);
    if (orgId) await closeProvider(tx, orgId);
    else if (role === 'seeker' || role === 'wsEmployee') await forgetWorker(tx, id);
    else {
      await requireAnotherManager(tx, account);
      const summary = "A colleague's account was deleted";
      await recordAudit(tx, { subject: 'settings', subjectId: tx.tenantId, summary });
    }
    if (role === 'wsEmployee') await forgetStaff(tx, id);
    await removeAccount(tx, id);
  });
}
