import { resolvePostcode } from '#modules/postcodes/resolve-postcode';
import type { Context } from '#platform/context';
import type { Worker } from './find-worker';

/** The columns that follow from a postcode. Null clears them, and undefined leaves them alone. */
export async function homeOf(
  ctx: Context,
  typed: string | null | undefined,
): Promise<Partial<Pick<Worker, 'postcode' | 'lat' | 'lng' | 'nation'>>> {
  if (typed === undefined) return {};
  if (!typed) return { postcode: null, lat: null, lng: null };
  const { postcode, lat, lng, nation } = await resolvePostcode(ctx, typed);
  return { postcode, lat, lng, nation };
}
