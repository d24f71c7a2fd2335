import { placementRoutes } from '@flexshift/contract/placements';
import { requestRoutes, type RequestInput } from '@flexshift/contract/requests';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { ROLE, type World } from './world';

/** Weekdays 09:00–17:00 for one person, from Monday 11 to Friday 22 January 2027. */
export function longTerm(world: World, details: Partial<RequestInput> = {}): RequestInput {
  return {
    siteId: world.provider.siteId,
    role: ROLE,
    start: '2027-01-11T09:00',
    end: '2027-01-11T17:00',
    headcount: 1,
    term: 'longTerm',
    pattern: { weekdays: [1, 2, 3, 4, 5], until: '2027-01-22' },
    ...details,
  };
}

export function postLongTerm(world: World, details: Partial<RequestInput> = {}) {
  return world.provider.call(requestRoutes.post, longTerm(world, details));
}

export async function liveShifts(world: World, id: string) {
  const { shifts } = await world.provider.call(requestRoutes.get, { id });
  return shifts.filter((shift) => !shift.cancelled);
}

/** `01-11` */
export const dayOf = ({ startsAt }: { startsAt: string }) => ukDateOf(startsAt).slice(5);

export async function bookedDays(seeker: Awaited<ReturnType<World['seeker']>>, id: string) {
  return (await seeker.call(placementRoutes.role, { id })).booked.map(dayOf);
}

/** Each notice as `title. body`, oldest first. */
export async function inboxOf(world: World, { id }: { id: string }, containing = '') {
  const notices = await world.db
    .selectFrom('notice')
    .selectAll()
    .where('accountId', '=', id)
    .orderBy('id')
    .execute();
  return notices
    .map(({ title, body }) => `${title}. ${body}`)
    .filter((text) => text.includes(containing));
}
