import { id, number, string, wholeNumber, date } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { SearchCriteria, searchRoutes } from '@flexshift/contract/search';
import type { Tally } from '@flexshift/rules/search';
import type { Context, SignedIn } from '#platform/context';
import { cursorOf, fetchSize, readCursor } from '#platform/paging';
import { countWork, findWork, type Position } from './find-work';
import { loadSearcher, type Searcher } from './load-searcher';
import { planSearch } from './plan-search';

type Search = typeof searchRoutes.search;

const passNumber = wholeNumber(0, 9);
const rank = number.min(-1e9).max(1e9);
// Unlike the contract's instant, this keeps the seconds.
const exactInstant = string.test(
  (text) => date.isValidSync(text.slice(0, 10)) && new Date(text).toJSON() === text,
);

export async function searchWork(ctx: SignedIn, input: InputOf<Search>): Promise<ReplyOf<Search>> {
  const from = readCursor<Position>(input, [passNumber, rank, exactInstant, id]);
  const searcher = await loadSearcher(ctx, ctx.actor.id, input.postcode);
  const plan = planSearch(searcher, input);
  const { results, next } = await findWork(ctx, searcher, plan, fetchSize(input) - 1, from);
  return {
    items: results.map(({ work }) => work),
    nextCursor: next && cursorOf(next),
    origin: searcher.origin.postcode,
    isApproximate: searcher.origin.isApproximate,
  };
}

export function tallyOf(
  ctx: Context,
  searcher: Searcher,
  criteria: SearchCriteria,
): Promise<Tally> {
  // The order makes no difference to a count, and this one is the cheapest.
  return countWork(ctx, searcher, planSearch(searcher, { ...criteria, sort: 'soonest' }));
}

export async function countResults(ctx: SignedIn, criteria: SearchCriteria): Promise<Tally> {
  return tallyOf(ctx, await loadSearcher(ctx, ctx.actor.id, criteria.postcode), criteria);
}
