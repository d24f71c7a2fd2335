import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { searchRoutes } from '@flexshift/contract/search';
import type { SignedIn } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { conflict, notFound } from '#platform/refusal';
import { loadSearcher } from './load-searcher';
import { planSearch } from './plan-search';

type Routes = typeof searchRoutes;

const MAX_SAVED = 10;

export async function listSavedSearches({
  db,
  actor,
}: SignedIn): Promise<ReplyOf<Routes['saved']>> {
  return wholeList(
    await db
      .selectFrom('savedSearch')
      .select(['id', 'name', 'criteria'])
      .where('accountId', '=', actor.id)
      .orderBy('name')
      .execute(),
  );
}

export async function saveSearch(
  ctx: SignedIn,
  { name, criteria }: InputOf<Routes['save']>,
): Promise<ReplyOf<Routes['save']>> {
  // Refuses a bad postcode or dates now, when the seeker can still put them right.
  planSearch(await loadSearcher(ctx, ctx.actor.id, criteria.postcode), criteria);
  return inTransaction(ctx, async (tx) => {
    const { tenantId, actor, now } = tx;
    await lockNamed(tx, `saved searches ${actor.id}`);
    const saved = await tx.db
      .insertInto('savedSearch')
      .values({
        tenantId,
        accountId: actor.id,
        name,
        criteria: JSON.stringify(criteria),
        createdAt: now,
        checkedAt: now,
      })
      .onConflict((same) => same.columns(['accountId', 'criteria']).doUpdateSet({ name }))
      .returning(['id', 'name', 'criteria'])
      .executeTakeFirstOrThrow();
    if ((await listSavedSearches(tx)).items.length > MAX_SAVED) {
      throw conflict(
        'too_many_searches',
        `You can save ${MAX_SAVED} searches. Delete one to save another.`,
      );
    }
    return saved;
  });
}

export async function forgetSearch(
  { db, actor }: SignedIn,
  { id }: { id: string },
): Promise<{ ok: true }> {
  await db
    .deleteFrom('savedSearch')
    .where('id', '=', id)
    .where('accountId', '=', actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('saved search'));
  return { ok: true };
}
