import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { invalid } from '#platform/refusal';

export function requireRole(ctx: Context, roleId: string): Promise<Tables['role']> {
  return ctx.db
    .selectFrom('role')
    .selectAll()
    .where('tenantId', '=', ctx.tenantId)
    .where('id', '=', roleId)
    .executeTakeFirstOrThrow(() =>
      invalid('unknown_role', `"${roleId}" is not a role on the list`, 'role'),
    );
}
