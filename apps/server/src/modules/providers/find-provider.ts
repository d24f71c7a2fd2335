import type { Provider } from '@flexshift/contract/providers';
import type { Context } from '#platform/context';
import { notFound } from '#platform/refusal';

export const SUMMARY_COLUMNS = [
  'id',
  'companyName',
  'companyNumber',
  'contactName',
  'approved',
  'declinedReason',
  'allInRatePence',
  'deletedAt',
] as const;

/** A provider's account finds only its own business. */
export async function findProvider(ctx: Context, { id }: { id: string }): Promise<Provider> {
  if ((ctx.actor?.orgId ?? id) !== id) throw notFound('business');
  const provider = await ctx.db
    .selectFrom('provider')
    .select([...SUMMARY_COLUMNS, 'contactPhone', 'billingEmail', 'billingAddress'])
    .select((row) =>
      row.selectFrom('account').select('email').where('orgId', '=', id).limit(1).as('signInEmail'),
    )
    .where((row) => row.and({ id, tenantId: ctx.tenantId }))
    .executeTakeFirstOrThrow(() => notFound('business'));
  const roleRates = await ctx.db
    .selectFrom('providerRoleRate as rate')
    .innerJoin('role', (on) =>
      on.onRef('role.id', '=', 'rate.roleId').onRef('role.tenantId', '=', 'rate.tenantId'),
    )
    .select(['roleId as role', 'role.name as roleName', 'allInRatePence'])
    .where('providerId', '=', id)
    .orderBy('role.name')
    .execute();
  return { ...provider, roleRates };
}

/** Holds a business for a change. A closed one takes none. */
export async function lockProvider(ctx: Context, id: string): Promise<Provider> {
  await ctx.db
    .selectFrom('provider')
    .select('id')
    .where((row) => row.and({ id, tenantId: ctx.tenantId }))
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('business'));
  return findProvider(ctx, { id });
}
