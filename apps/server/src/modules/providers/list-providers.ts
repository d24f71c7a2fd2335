import { freeText, id, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { providerRoutes, ProviderSummary } from '@flexshift/contract/providers';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { containing } from '#platform/database/containing';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { SUMMARY_COLUMNS } from './find-provider';

export const AWAITING_APPROVAL = sql<boolean>`not approved and declined_reason is null and deleted_at is null`;

export async function listProviders(
  ctx: Context,
  input: InputOf<typeof providerRoutes.list>,
): Promise<Page<ProviderSummary>> {
  const after = readCursor(input, [freeText(160), id]);
  let query = ctx.db
    .selectFrom('provider')
    .select(SUMMARY_COLUMNS)
    .where('tenantId', '=', ctx.tenantId);
  if (input.awaitingApproval) query = query.where(AWAITING_APPROVAL);
  if (input.q)
    query = query.where(
      sql`concat_ws(' ', company_name, company_number)`,
      'ilike',
      containing(input.q),
    );
  if (after) query = query.where(sql<boolean>`(company_name, id) > (${after[0]}, ${after[1]})`);
  const rows = await query.orderBy('companyName').orderBy('id').limit(fetchSize(input)).execute();
  return pageOf(rows, input, (row) => [row.companyName, row.id]);
}
