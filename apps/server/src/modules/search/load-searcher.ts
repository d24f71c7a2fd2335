import type { Point } from '@flexshift/rules/distance';
import { MAX_DAYS_AHEAD } from '@flexshift/rules/pattern';
import type { Instant } from '@flexshift/rules/time/instants';
import { workerFactsSql, type KnownWorker } from '#modules/bookings/facts';
import { requireDistrict } from '#modules/postcodes/resolve-postcode';
import { loadCatalogue, type Catalogue } from '#modules/roles/load-catalogue';
import type { Context } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import { conflict, invalid } from '#platform/refusal';

/** A seeker, the place that they search from, and the moment. */
export interface Searcher {
  now: Instant;
  worker: KnownWorker;
  skills: string[];
  travelMiles: number;
  availability: number | null;
  origin: Point & { postcode: string; isApproximate: boolean };
  catalogue: Catalogue;
  /** The catalogue's. */
  edition: string;
}

interface SearcherRow extends Pick<
  Searcher,
  'worker' | 'skills' | 'travelMiles' | 'availability' | 'edition'
> {
  home: Point & { postcode: string | null };
  exact: Point | null;
}

const READ_SEARCHER = `
  select ${workerFactsSql('$3::timestamptz', `($3::timestamptz + interval '${MAX_DAYS_AHEAD} days')`)} as worker,
    to_json(w.skills) as skills, w.travel_miles, w.availability,
    json_build_object('postcode', w.postcode, 'lat', w.lat, 'lng', w.lng) as home,
    (select json_build_object('lat', lat, 'lng', lng) from postcode where postcode = coalesce($4, w.postcode)) as exact,
    (select edition from catalogue_edition where tenant_id = $1) as edition
  from worker w where w.id = $2 and w.tenant_id = $1`;

export async function loadSearcher(
  ctx: Context,
  workerId: string,
  postcode?: string,
): Promise<Searcher> {
  const elsewhere = postcode === undefined ? undefined : requireDistrict(postcode);
  const values = [ctx.tenantId, workerId, ctx.now, elsewhere?.postcode ?? null];
  const [row] = await queryPrepared<SearcherRow>(ctx.db, READ_SEARCHER, values);
  if (row?.worker.status !== 'active')
    throw conflict('not_active', 'Only Active seekers can search for work');

  const { worker, skills, travelMiles, availability, edition, home, exact } = row;
  const place = elsewhere ?? home;
  if (!place.postcode) throw invalid('bad_postcode', 'Enter a postcode to search from', 'postcode');
  const { lat, lng } = exact ?? place;
  return {
    worker,
    skills,
    travelMiles,
    availability,
    edition,
    now: ctx.now,
    origin: { postcode: place.postcode, lat, lng, isApproximate: !exact },
    catalogue: await loadCatalogue(ctx, edition),
  };
}
