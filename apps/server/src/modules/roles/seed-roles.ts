import type { Context } from '#platform/context';
import { roleCatalogue } from './catalogue';

/** Gives a new tenant its own copy of the catalogue. */
export async function seedRoles({ db, tenantId }: Pick<Context, 'db' | 'tenantId'>): Promise<void> {
  if (
    await db
      .selectFrom('role')
      .select('id')
      .where('tenantId', '=', tenantId)
      .limit(1)
      .executeTakeFirst()
  )
    return;
  await db
    .insertInto('role')
    .values(roleCatalogue.map((role) => ({ ...role, tenantId })))
    .execute();
}
