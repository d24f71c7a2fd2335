import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Point } from '@flexshift/rules/distance';
import { MAX_DAYS_AHEAD } from '@flexshift/rules/pattern';
import type { Instant } from '@flexshift/rules/time/instants';
import { workerFactsSql, type KnownWorker } from '#modules/bookings/facts';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import type { Db } from '#platform/database/schema';
import { inSearchQueue } from './search-queue';

/** Who searches, when, and from which postcode if not their own. */
interface Asked {
  tenantId: string;
  workerId: string;
  now: Instant;
  postcode: string | null;
}

export interface SearcherRow {
  worker: KnownWorker;
  skills: string[];
  travelMiles: number;
  availability: number | null;
  /** The catalogue's. */
  edition: string;
  home: Point & { postcode: string | null };
  exact: Point | null;
}

const MAX_READ_TOGETHER = 16;

// The sub-selects hide the arrays' lengths from the planner, so that one plan serves them all.
const READ_SEARCHERS = `
  select (select to_json(searcher) from (
    select ${workerFactsSql('asked.now', `(asked.now + interval '${MAX_DAYS_AHEAD} days')`)} as worker,
      w.skills, w.travel_miles as "travelMiles", w.availability,
      json_build_object('postcode', w.postcode, 'lat', w.lat, 'lng', w.lng) as home,
      (select json_build_object('lat', lat, 'lng', lng) from postcode where postcode = coalesce(asked.postcode, w.postcode)) as exact,
      (select edition from catalogue_edition where tenant_id = w.tenant_id) as edition
    from worker w where w.id = asked.worker_id and w.tenant_id = asked.tenant_id) searcher) as searcher
  from unnest((select $1::uuid[]), (select $2::uuid[]), (select $3::timestamptz[]), (select $4::text[]))
    with ordinality asked (tenant_id, worker_id, now, postcode, turn)
  order by asked.turn`;

async function readTogether(db: Db, asked: readonly Asked[]): Promise<(SearcherRow | null)[]> {
  const rows = await queryPrepared<{ searcher: SearcherRow | null }>(db, READ_SEARCHERS, [
    asked.map(({ tenantId }) => tenantId),
    asked.map(({ workerId }) => workerId),
    asked.map(({ now }) => now),
    asked.map(({ postcode }) => postcode),
  ]);
  return rows.map(({ searcher }) => searcher);
}

interface Read {
  asked: Asked[];
  rows: Promise<(SearcherRow | null)[]>;
}

/** A read that has not been sent yet, which other searches can still join. */
const unsent = new WeakMap<Db, Read>();

function queueRead(ctx: Context): Read {
  const asked: Asked[] = [];
  const send = (): Read['rows'] => {
    if (unsent.get(ctx.db)?.asked === asked) unsent.delete(ctx.db);
    return readTogether(ctx.db, asked);
  };
  const read = { asked, rows: nextTurn().then(() => inSearchQueue(ctx, send)) };
  unsent.set(ctx.db, read);
  return read;
}

/** Searches that arrive while a read waits its turn share its round trip. Nothing is kept after it. */
export async function readSearcher(
  ctx: Context,
  workerId: string,
  postcode: string | null,
): Promise<SearcherRow | null> {
  const waiting = unsent.get(ctx.db);
  const read = waiting && waiting.asked.length < MAX_READ_TOGETHER ? waiting : queueRead(ctx);
  const place = read.asked.push({ tenantId: ctx.tenantId, workerId, now: ctx.now, postcode }) - 1;
  return (await read.rows)[place] ?? null;
}
