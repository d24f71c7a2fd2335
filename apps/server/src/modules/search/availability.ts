import type { InputOf } from '@flexshift/contract/core/route';
import type { searchRoutes } from '@flexshift/contract/search';
import type { SignedIn } from '#platform/context';
import { notFound } from '#platform/refusal';

type Availability = InputOf<typeof searchRoutes.setAvailability>;

export function readAvailability({ db, actor }: SignedIn): Promise<Availability> {
  return db
    .selectFrom('worker')
    .select(['availability as slots', 'travelMiles'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(() => notFound('profile'));
}

export async function setAvailability(
  ctx: SignedIn,
  { slots, travelMiles }: Availability,
): Promise<Availability> {
  await ctx.db
    .updateTable('worker')
    .set({ availability: slots, travelMiles })
    .where('id', '=', ctx.actor.id)
    .execute();
  return readAvailability(ctx);
}
