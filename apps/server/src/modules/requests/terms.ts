import { requireRole } from '#modules/roles/require-role';
import type { Context } from '#platform/context';
import { conflict, notFound } from '#platform/refusal';

interface Wanted {
  siteId: string;
  roleId: string;
}

export interface Terms {
  providerId: string;
  /** The all-inclusive hourly rate. */
  chargePence: number;
  compensatoryRest: boolean;
}

/** Who each site's work is for, and at what rate. A provider sees only their own sites. */
export async function loadTerms(ctx: Context, work: Wanted[]): Promise<(one: Wanted) => Terms> {
  const sites = await ctx.db
    .selectFrom('site')
    .innerJoin('provider', 'provider.id', 'site.providerId')
    .select(['site.id', 'site.providerId', 'approved', 'allInRatePence'])
    .where('site.id', 'in', [...new Set(work.map((one) => one.siteId))])
    .where('site.tenantId', '=', ctx.tenantId)
    .where('provider.deletedAt', 'is', null)
    .execute();
  if (sites.length === 0) throw notFound('site');
  const rates = await ctx.db
    .selectFrom('providerRoleRate')
    .selectAll()
    .where('providerId', 'in', [...new Set(sites.map((site) => site.providerId))])
    .execute();
  const restByRole = new Map<string, boolean>();
  for (const roleId of new Set(work.map((one) => one.roleId)))
    restByRole.set(roleId, (await requireRole(ctx, roleId)).compensatoryRest);

  return ({ siteId, roleId }) => {
    const site = sites.find(({ id }) => id === siteId);
    if (!site || (ctx.actor?.orgId && ctx.actor.orgId !== site.providerId)) throw notFound('site');
    if (!site.approved)
      throw conflict(
        'provider_not_approved',
        'A coordinator must approve this business before it can post',
      );
    const { providerId } = site;
    const own = rates.find((rate) => rate.providerId === providerId && rate.roleId === roleId);
    return {
      providerId,
      chargePence: (own ?? site).allInRatePence,
      compensatoryRest: restByRole.get(roleId) === true,
    };
  };
}

export async function termsFor(ctx: Context, work: Wanted): Promise<Terms> {
  return (await loadTerms(ctx, [work]))(work);
}
