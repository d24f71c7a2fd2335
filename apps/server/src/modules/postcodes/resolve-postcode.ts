import type { Context } from '#platform/context';
import { invalid } from '#platform/refusal';
import { placeByDistrict, type Place } from './districts';

export async function resolvePostcode(
  _ctx: Context,
  text: string,
  field = 'postcode',
): Promise<Place> {
  const place = placeByDistrict(text);
  if (!place) throw invalid('bad_postcode', `"${text}" is not a UK postcode`, field);
  return place;
}
