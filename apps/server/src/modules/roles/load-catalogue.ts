import type { Role } from '@flexshift/contract/roles';
import type { PayTables } from '@flexshift/rules/pay-rate';
import { remembered } from '@flexshift/rules/remembered';
import { LRUCache } from 'lru-cache';
import { loadPayTables } from '#modules/rates/pay-tables';
import type { Context } from '#platform/context';
import { createRoleMatcher, type RoleMatcher } from './role-matcher';

/** A tenant's roles and what they pay. */
export interface Catalogue {
  /** In order of name. */
  roles: Map<string, Role>;
  match: RoleMatcher<Role>;
  payTables: PayTables;
  /** The same with one role's rates alone, which are much quicker to look through. */
  payTablesOf(roleId: string): PayTables;
}

export const ROLE_COLUMNS = [
  'id',
  'name',
  'sector',
  'socCode',
  'qualifications',
  'everydayNames',
  'compensatoryRest',
] as const;

const byEdition = new LRUCache<string, Catalogue>({ max: 50 });

/** Pass the edition where a statement has read it already. Nothing is read again until it changes. */
export async function loadCatalogue(ctx: Context, knownEdition?: string): Promise<Catalogue> {
  const { edition } = knownEdition
    ? { edition: knownEdition }
    : await ctx.db
        .selectFrom('catalogueEdition')
        .select('edition')
        .where('tenantId', '=', ctx.tenantId)
        .executeTakeFirstOrThrow();
  const cached = byEdition.get(edition);
  if (cached) return cached;

  const roles = await ctx.db
    .selectFrom('role')
    .select(ROLE_COLUMNS)
    .where('tenantId', '=', ctx.tenantId)
    .orderBy('name')
    .execute();
  const payTables = await loadPayTables(ctx);
  const catalogue = {
    roles: new Map(roles.map((role) => [role.id, role])),
    match: createRoleMatcher(roles),
    payTables,
    payTablesOf: remembered((roleId: string) => ({
      ...payTables,
      rates: payTables.rates.filter((rate) => rate.roleId === roleId),
    })),
  };
  byEdition.set(edition, catalogue);
  return catalogue;
}
