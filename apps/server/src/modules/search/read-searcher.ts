import type { Point } from '@flexshift/rules/distance';
import { MAX_DAYS_AHEAD } from '@flexshift/rules/pattern';
import type { Instant } from '@flexshift/rules/time/instants';
import DataLoader from 'dataloader';
import { workerFactsSql, type KnownWorker } from '#modules/bookings/facts';
import { queryPrepared } from '#platform/database/prepared';
import type { Db } from '#platform/database/schema';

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

const readers = new WeakMap<Db, DataLoader<Asked, SearcherRow | null>>();

/** Searches that arrive together share one round trip. Nothing is kept from one to the next. */
export function readSearcher(db: Db, asked: Asked): Promise<SearcherRow | null> {
  const reader =
    readers.get(db) ??
    new DataLoader((all: readonly Asked[]) => readTogether(db, all), {
      cache: false,
      maxBatchSize: MAX_READ_TOGETHER,
      batchScheduleFn: setImmediate,
    });
  readers.set(db, reader);
  return reader.load(asked);
}
