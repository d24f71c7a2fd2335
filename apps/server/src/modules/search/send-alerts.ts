import { requestFor } from '@flexshift/contract/core/request';
import { searchRoutes, type SearchCriteria, type Work } from '@flexshift/contract/search';
import { countOf, formatDay, formatPence } from '@flexshift/rules/format';
import { ALL_SLOTS, MAX_COUNT } from '@flexshift/rules/search';
import { addMinutes, DAY, HOUR, latest, type Instant } from '@flexshift/rules/time/instants';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { findWork } from './find-work';
import { loadSearcher, type Searcher } from './load-searcher';
import { planSearch, type Pass } from './plan-search';

interface SavedSearch {
  name: string;
  criteria: SearchCriteria;
  createdAt: Instant;
  checkedAt: Instant;
}

const BATCH_EVERY_MINUTES = HOUR;
/** Work may be committed a little after the time that it carries, so each check looks back. */
const OVERLAP_MINUTES = 10;
const SEARCHES_A_SWEEP = 2000;
const REMEMBERED_MINUTES = 90 * DAY;

/** Where a search says nothing of place or time, the seeker's travel distance and week apply. */
function suited({ travelMiles, availability }: Searcher, pass: Pass): Pass[] {
  const trips = pass.kinds.filter((kind) => kind === 'hub');
  const local = {
    ...pass,
    kinds: pass.kinds.filter((kind) => kind !== 'hub'),
    miles: pass.miles ?? (pass.nation ? undefined : travelMiles),
    slots: pass.slots === ALL_SLOTS ? (availability ?? ALL_SLOTS) : pass.slots,
  };
  return [local, { ...pass, kinds: trips }];
}

async function untoldMatches(ctx: Context, accountId: string, saved: SavedSearch): Promise<Work[]> {
  const searcher = await loadSearcher(ctx, accountId, saved.criteria.postcode);
  const plan = planSearch(searcher, { ...saved.criteria, sort: 'soonest', canTake: true });
  const listedAfter = latest(saved.createdAt, addMinutes(saved.checkedAt, -OVERLAP_MINUTES));
  const passes = plan.passes.flatMap((pass) => suited(searcher, { ...pass, listedAfter }));
  const { results } = await findWork(ctx, searcher, { ...plan, passes }, MAX_COUNT);
  if (results.length === 0) return [];

  const rows = results.map(({ position }) => ({
    tenantId: ctx.tenantId,
    accountId,
    listingId: position[3],
    sentAt: ctx.now,
  }));
  const untold = await ctx.db
    .insertInto('searchAlert')
    .values(rows)
    .onConflict((told) => told.doNothing())
    .returning('listingId')
    .execute();
  const ids = new Set(untold.map(({ listingId }) => listingId));
  return results.filter(({ position }) => ids.has(position[3])).map(({ work }) => work);
}

/** One notice covers all of a seeker's searches. */
async function alertSeeker(ctx: Context, accountId: string): Promise<void> {
  const own = ctx.db.selectFrom('savedSearch').where('accountId', '=', accountId);
  const searches = await own.selectAll().orderBy('name').forUpdate().execute();
  await ctx.db
    .updateTable('savedSearch')
    .set({ checkedAt: ctx.now })
    .where('accountId', '=', accountId)
    .execute();
  const isActive = await ctx.db
    .selectFrom('worker')
    .select('id')
    .where('id', '=', accountId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!isActive) return;

  const news: { saved: SavedSearch; matches: Work[] }[] = [];
  for (const saved of searches) {
    const matches = await untoldMatches(ctx, accountId, saved);
    if (matches.length > 0) news.push({ saved, matches });
  }
  const [first, ...rest] = news.flatMap(({ matches }) => matches);
  if (!first) return;
  const names = news.map(({ saved }) => `“${saved.name}”`).join(', ');
  await notify(ctx, [accountId], {
    kind: 'search',
    title: `${countOf(rest.length + 1, 'new match', 'new matches')} for ${names}`,
    body:
      `${first.roleName} in ${first.locality} on ${formatDay(first.startsAt)}, at ${formatPence(first.hourlyPence)} an hour` +
      (rest.length > 0 ? `, and ${rest.length} more.` : '.'),
    // The board's address in the app is the same as its route's.
    link:
      news.length > 1
        ? '/saved-searches'
        : requestFor(searchRoutes.search, { sort: 'soonest', ...news[0]?.saved.criteria }).url,
  });
}

export async function sendAlerts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('savedSearch')
    .select('accountId')
    .where('tenantId', '=', ctx.tenantId)
    .where('checkedAt', '<=', addMinutes(ctx.now, -BATCH_EVERY_MINUTES))
    .orderBy('checkedAt')
    .limit(SEARCHES_A_SWEEP)
    .execute();
  for (const accountId of new Set(due.map((search) => search.accountId))) {
    await inTransaction(ctx, (tx) => alertSeeker(tx, accountId));
  }
  await ctx.db
    .deleteFrom('searchAlert')
    .where('sentAt', '<', addMinutes(ctx.now, -REMEMBERED_MINUTES))
    .execute();
}
