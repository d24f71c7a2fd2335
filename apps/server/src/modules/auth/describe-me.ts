import type { Me } from '@flexshift/contract/auth';
import { AGENCY_ID, type SignedIn } from '#platform/context';
import { unauthenticated } from '#platform/refusal';

export async function describeMe({ db, actor }: SignedIn): Promise<Me> {
  const { approved, ...account } = await db
    .selectFrom('account')
    .innerJoin('tenant', 'tenant.id', 'account.tenantId')
    .leftJoin('worker', 'worker.id', 'account.id')
    .leftJoin('provider', 'provider.id', 'account.orgId')
    .select([
      'account.id',
      'email',
      'account.name',
      'role',
      'orgId',
      'tenant.name as tenantName',
      'worker.status as workerStatus',
      'approved',
    ])
    .where('account.id', '=', actor.id)
    .executeTakeFirstOrThrow(() => unauthenticated());
  return {
    ...account,
    workspaceId: actor.tenantId === AGENCY_ID ? null : actor.tenantId,
    providerStatus: approved === null ? null : approved ? 'approved' : 'pending',
  };
}
