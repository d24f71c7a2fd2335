import { freeText, id, type Page } from '@flexshift/contract/core/fields';
import type { InputOf } from '@flexshift/contract/core/route';
import type { seekerRoutes, SeekerSummary } from '@flexshift/contract/workers';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { containing } from '#platform/database/containing';
import { fetchSize, pageOf, readCursor } from '#platform/paging';

/** The trigram index can find one or two letters only where they start a word. */
function nameHas(word: string): RawBuilder<boolean> {
  const anywhere = containing(word);
  if (word.length > 2) return sql`name ilike ${anywhere}`;
  return sql`(name ilike ${anywhere.slice(1)} or name ilike ${containing(` ${word}`)})`;
}

export async function listSeekers(
  ctx: Context,
  input: InputOf<typeof seekerRoutes.list>,
): Promise<Page<SeekerSummary>> {
  const { q = '', status } = input;
  const after = readCursor(input, [freeText(254), id]);
  let query = ctx.db
    .selectFrom('worker')
    .select(['id', 'name', 'status', 'phone', 'postcode', 'mode', 'createdAt'])
    .where('tenantId', '=', ctx.tenantId)
    .where('deletedAt', 'is', null);
  if (status?.length) query = query.where('status', 'in', status);
  if (q.includes('@')) {
    const account = ctx.db.selectFrom('account').select('id').where('email', '=', q.toLowerCase());
    query = query.where('id', '=', account);
  } else {
    for (const word of q.split(/\s+/).filter(Boolean)) query = query.where(nameHas(word));
  }
  if (after) query = query.where(sql<boolean>`(name, id) > (${after[0]}, ${after[1]})`);
  const rows = await query.orderBy('name').orderBy('id').limit(fetchSize(input)).execute();
  return pageOf(rows, input, (row) => [row.name, row.id]);
}
