import type { Role } from '@flexshift/contract/roles';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { invalid, notFound } from '#platform/refusal';
import { loadCatalogue, ROLE_COLUMNS } from './load-catalogue';

const MAX_ROLES = 500;

function slugOf(name: string): string {
  return (
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[\p{M}'’]/gu, '')
      .match(/[a-z\d]+/g)
      ?.join('-') ?? ''
  );
}

/** Adds a role or, given an id, changes one. Its id never changes, since rates and shifts refer to it. */
export function saveRole(
  ctx: Context,
  { id, ...fields }: Omit<Role, 'id'> & { id?: string },
): Promise<Role> {
  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, `roles ${tx.tenantId}`);
    const { roles } = await loadCatalogue(tx);
    const slug = slugOf(fields.name);
    if (id && !roles.has(id)) throw notFound('role');
    if (!slug) throw invalid('invalid_input', 'Name needs a letter or a digit', 'name');
    if (!id && roles.size >= MAX_ROLES)
      throw invalid('invalid_input', `The catalogue holds ${MAX_ROLES} roles at most`);
    const twin = [...roles.values()].find(
      (role) => role.id !== id && (slugOf(role.name) === slug || role.id === (id ?? slug)),
    );
    if (twin) throw invalid('role_exists', `That role is already listed, as ${twin.name}`, 'name');

    const role = await tx.db
      .insertInto('role')
      .values({ ...fields, id: id ?? slug, tenantId: tx.tenantId })
      .onConflict((existing) => existing.columns(['tenantId', 'id']).doUpdateSet(fields))
      .returning(ROLE_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordAudit(tx, {
      subject: 'settings',
      subjectId: tx.tenantId,
      summary: `Role ${id ? 'changed' : 'added'}: ${role.name}`,
    });
    return role;
  });
}
