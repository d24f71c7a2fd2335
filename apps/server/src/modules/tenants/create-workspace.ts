import { addChannel } from '#modules/chat/channels';
import { seedRoles } from '#modules/roles/seed-roles';
import type { Context } from '#platform/context';

/** Gives the new tenant's id. */
export async function createWorkspace(ctx: Context, name: string): Promise<string> {
  const { id } = await ctx.db
    .insertInto('tenant')
    .values({ name })
    .returning('id')
    .executeTakeFirstOrThrow();
  await seedRoles({ db: ctx.db, tenantId: id });
  await addChannel({ ...ctx, tenantId: id }, { name: 'General' });
  return id;
}
