import type { Context } from '#platform/context';
import { invalid } from '#platform/refusal';
import { placeByDistrict, type Place } from './districts';
import type { ExactPostcode } from './read-postcode-file';
import { parsePostcode } from './parse-postcode';

const outsideUk = new Map([
  ['JE', 'Jersey'],
  ['GY', 'Guernsey'],
  ['IM', 'the Isle of Man'],
  ['GX', 'Gibraltar'],
]);

/** Places a postcode by the bundled table, or refuses and says why. */
export function requireDistrict(text: string, field = 'postcode'): Place {
  const place = placeByDistrict(text);
  if (place) return place;
  const territory = outsideUk.get(parsePostcode(text)?.regions.at(-1) ?? '');
  const message = territory
    ? `"${text}" is in ${territory}, which is outside the UK`
    : `"${text}" is not a UK postcode. Try one like LS1 4AP, or just LS1.`;
  throw invalid('bad_postcode', message, field);
}

export function findExact({ db }: Context, postcode: string): Promise<ExactPostcode | undefined> {
  return db.selectFrom('postcode').selectAll().where('postcode', '=', postcode).executeTakeFirst();
}

/** The imported point if there is one, or else the district's. */
export async function resolvePostcode(ctx: Context, text: string, field?: string): Promise<Place> {
  const place = requireDistrict(text, field);
  return { ...place, ...(await findExact(ctx, place.postcode)) };
}
