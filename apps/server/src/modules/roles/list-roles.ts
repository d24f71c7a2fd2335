import type { ReplyOf } from '@flexshift/contract/core/route';
import type { roleRoutes } from '@flexshift/contract/roles';
import type { Context } from '#platform/context';
import { wholeList } from '#platform/paging';
import { loadCatalogue } from './load-catalogue';

const MAX_MATCHES = 20;

export async function listRoles(
  ctx: Context,
  { q }: { q?: string },
): Promise<ReplyOf<typeof roleRoutes.list>> {
  const { roles, match } = await loadCatalogue(ctx);
  if (!q) return wholeList(Array.from(roles.values(), (role) => ({ ...role, matchedName: null })));
  const matches = match(q).slice(0, MAX_MATCHES);
  return wholeList(matches.map(({ role, matchedName }) => ({ ...role, matchedName })));
}
