import type { Point } from '@flexshift/rules/distance';
import type { Nation } from '@flexshift/rules/vocabulary';
import table from './districts.json' with { type: 'json' };
import { parsePostcode } from './parse-postcode';

export interface Place extends Point {
  postcode: string;
  nation: Nation;
  locality: string;
}

type Row = [code: string, locality: string, nation: Nation, lat: number, lng: number];

const placesByCode = new Map(
  (table as Row[]).map(([code, locality, nation, lat, lng]) => [
    code,
    { lat, lng, nation, locality },
  ]),
);

export const localities = [...new Set((table as Row[]).map(([, locality]) => locality))];

/** Places a full or partial postcode by the bundled table. Null when it is no UK postcode. */
export function placeByDistrict(text: string): Place | null {
  const parsed = parsePostcode(text);
  if (!parsed) return null;
  const place = parsed.regions.map((code) => placesByCode.get(code)).find(Boolean);
  return place ? { postcode: parsed.postcode, ...place } : null;
}
