import type { Selectable } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { lockNamed } from '#platform/database/transaction';
import { notFound } from '#platform/refusal';

export type RequestRow = Selectable<Tables['request']> & {
  roleName: string;
  siteName: string;
};

/** A request of this tenant. A provider finds only their own. */
export async function findRequest(ctx: Context, id: string): Promise<RequestRow> {
  const request = await ctx.db
    .selectFrom('request')
    .innerJoin('site', 'site.id', 'request.siteId')
    .innerJoin('role', (join) =>
      join.onRef('role.id', '=', 'request.roleId').onRef('role.tenantId', '=', 'request.tenantId'),
    )
    .selectAll('request')
    .select(['role.name as roleName', 'site.name as siteName'])
    .where('request.id', '=', id)
    .where('request.tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!request || (ctx.actor?.orgId && ctx.actor.orgId !== request.providerId))
    throw notFound('request');
  return request;
}

/** Changes to one request take turns, until the transaction ends. */
export async function lockRequest(ctx: Context, id: string): Promise<RequestRow> {
  await lockNamed(ctx, `request ${id}`);
  return findRequest(ctx, id);
}

export async function findShift(ctx: Context, id: string): Promise<Selectable<Tables['shift']>> {
  const shift = await ctx.db
    .selectFrom('shift')
    .selectAll()
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!shift || (ctx.actor?.orgId && ctx.actor.orgId !== shift.providerId)) throw notFound('shift');
  return shift;
}

/** `Care assistant at Fellside House` */
export function titleOf({ roleName, siteName }: { roleName: string; siteName: string }): string {
  return `${roleName} at ${siteName}`;
}
