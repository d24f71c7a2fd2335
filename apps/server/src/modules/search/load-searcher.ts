import type { Point } from '@flexshift/rules/distance';
import type { Instant } from '@flexshift/rules/time/instants';
import { requireDistrict } from '#modules/postcodes/resolve-postcode';
import { loadCatalogue, type Catalogue } from '#modules/roles/load-catalogue';
import type { Context } from '#platform/context';
import { conflict, invalid } from '#platform/refusal';
import { readSearcher, type SearcherRow } from './read-searcher';

/** A seeker, the place that they search from, and the moment. */
export interface Searcher extends Omit<SearcherRow, 'home' | 'exact'> {
  now: Instant;
  origin: Point & { postcode: string; isApproximate: boolean };
  catalogue: Catalogue;
}

export async function loadSearcher(
  ctx: Context,
  workerId: string,
  postcode?: string,
): Promise<Searcher> {
  const elsewhere = postcode === undefined ? undefined : requireDistrict(postcode);
  const row = await readSearcher(ctx, workerId, elsewhere?.postcode ?? null);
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
