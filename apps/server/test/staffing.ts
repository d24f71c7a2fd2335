import { requestRoutes, type RequestInput } from '@flexshift/contract/requests';
import { addDays } from '@flexshift/rules/time/dates';
import { ROLE, type World } from './world';

/** Posts 20:00–08:00 every night for the provider in Leeds, and lets the first review happen. */
export async function postNights(
  world: World,
  first: string,
  nights: number,
  details: Partial<RequestInput> = {},
) {
  const request = await world.provider.call(requestRoutes.post, {
    siteId: world.provider.siteId,
    role: ROLE,
    start: `${first}T20:00`,
    end: `${addDays(first, 1)}T08:00`,
    headcount: 1,
    pattern:
      nights > 1
        ? { weekdays: [1, 2, 3, 4, 5, 6, 7], until: addDays(first, nights - 1) }
        : undefined,
    ...details,
  });
  await world.runTasks();
  return request;
}

/** The titles in an inbox, oldest first. */
export async function noticesOf(world: World, { id }: { id: string }) {
  const notices = await world.db
    .selectFrom('notice')
    .select('title')
    .where('accountId', '=', id)
    .orderBy('id')
    .execute();
  return notices.map(({ title }) => title);
}

export function setStanding(
  world: World,
  { id }: { id: string },
  standing: 'favourite' | 'blocked',
) {
  const { tenantId } = world.context();
  return world.db
    .insertInto('providerWorker')
    .values({ tenantId, providerId: world.provider.providerId, workerId: id, standing })
    .execute();
}

/** About 9, 22 and 36 miles from the provider's site, and far beyond. */
export const [WAKEFIELD, YORK, MANCHESTER, LONDON] = ['WF1 2HQ', 'YO1 7HH', 'M1 1AE', 'E1 6AN'];
