import type { Insertable } from 'kysely';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';

export type NewProvider = Omit<Insertable<Tables['provider']>, 'tenantId' | 'createdAt'>;

/** Gives the provider's id. */
export async function createProvider(ctx: Context, provider: NewProvider): Promise<string> {
  const { id } = await ctx.db
    .insertInto('provider')
    .values({ ...provider, tenantId: ctx.tenantId, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
