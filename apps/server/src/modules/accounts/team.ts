import type { teamRoutes } from '@flexshift/contract/accounts';
import type { ReplyOf } from '@flexshift/contract/core/route';
import type { SignedIn } from '#platform/context';
import { forbidden, notFound } from '#platform/refusal';
import { deleteAccount } from './delete-account';

export async function listTeam(ctx: SignedIn): Promise<ReplyOf<typeof teamRoutes.list>> {
  const { tenantId, role } = ctx.actor;
  const members = await ctx.db
    .selectFrom('account')
    .select(['id', 'name', 'email'])
    .where((row) => row.and({ tenantId, role }))
    .orderBy('name')
    .execute();
  const invitations = await ctx.db
    .selectFrom('invitation')
    .select(['id', 'name', 'email', 'expiresAt'])
    .where((row) => row.and({ tenantId, role }))
    .where('expiresAt', '>', ctx.now)
    .orderBy('name')
    .execute();
  return { members, invitations };
}

export async function removeTeamMember(
  ctx: SignedIn,
  { id }: { id: string },
): Promise<{ ok: true }> {
  if (id === ctx.actor.id) throw forbidden('Delete your own account from Account and security');
  if (!(await listTeam(ctx)).members.some((member) => member.id === id)) throw notFound('person');
  await deleteAccount(ctx, { id, role: ctx.actor.role, orgId: null });
  return { ok: true };
}
