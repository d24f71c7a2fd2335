import type { Work } from '@flexshift/contract/search';
import { canBook, MAX_COUNT, type Tally } from '@flexshift/rules/search';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import type { Searcher } from './load-searcher';
import { cannotMatch, type Pass, type SearchPlan } from './plan-search';
import { runSearch } from './run-search';
import { searchStatement } from './search-statement';
import type { Batch, SortKey } from './search-values';
import { workOf, type WorkRow } from './work-row';

export type Position = [pass: number, ...SortKey];

interface Found {
  results: { work: Work; position: Position }[];
  /** Where to go on from, unless everything has been seen. */
  next: Position | null;
}

type ListingRow = WorkRow & { id: string; rank: number; startsAt: Instant };
type FoundRow = { listings: ListingRow[] };

// "Only what I can take" is decided by the rules, not by SQL, so one call looks at only so many.
const MAX_EXAMINED = 1000;
const FULL_BATCH = MAX_COUNT + 1;

async function readBatch(
  ctx: Context,
  searcher: Searcher,
  pass: Pass,
  batch: Batch,
): Promise<ListingRow[]> {
  if (cannotMatch(pass)) return [];
  const [row] = await runSearch<FoundRow>(ctx, searchStatement(searcher, pass, batch));
  return row?.listings ?? [];
}

/** Enough rows to find the missing results, with some to spare. */
function nextLimit(missing: number, read: number, kept: number): number {
  // One more of each, so that a few refusals in a row do not call for a full batch.
  const shareKept = (kept + 1) / (read + 1);
  return Math.min(Math.ceil((2 * missing) / shareKept), FULL_BATCH);
}

/** Up to `wanted` results that follow a position. */
export async function findWork(
  ctx: Context,
  searcher: Searcher,
  plan: SearchPlan,
  wanted: number,
  from: Position | null = null,
): Promise<Found> {
  const results: Found['results'] = [];
  let examined = 0;
  for (const [index, pass] of plan.passes.entries()) {
    if (from && index < from[0]) continue;
    let after = from?.[0] === index ? (from.slice(1) as SortKey) : null;
    for (let limit = wanted + 1 - results.length; ;) {
      const foundBefore = results.length;
      const rows = await readBatch(ctx, searcher, pass, { after, limit });
      for (const row of rows) {
        after = [row.rank, row.startsAt, row.id];
        const work = workOf(searcher, row, plan.matchedNames.get(row.shifts[0].roleId));
        if (plan.canTake && !canBook(work)) continue;
        if (results.length === wanted) return { results, next: results.at(-1)?.position ?? null };
        results.push({ work, position: [index, ...after] });
      }
      if (rows.length < limit) break;
      examined += rows.length;
      if (after && examined >= MAX_EXAMINED) return { results, next: [index, ...after] };
      limit = nextLimit(wanted + 1 - results.length, limit, results.length - foundBefore);
    }
  }
  return { results, next: null };
}

export async function countWork(
  ctx: Context,
  searcher: Searcher,
  plan: SearchPlan,
): Promise<Tally> {
  if (plan.canTake) {
    const { results, next } = await findWork(ctx, searcher, plan, MAX_COUNT);
    return { count: results.length, hasMore: next !== null };
  }
  let count = 0;
  for (const pass of plan.passes) {
    count += (
      await readBatch(ctx, searcher, pass, { after: null, limit: FULL_BATCH, isForCounting: true })
    ).length;
  }
  return { count: Math.min(count, MAX_COUNT), hasMore: count > MAX_COUNT };
}
