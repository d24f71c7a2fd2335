import { bookingRoutes } from '@flexshift/contract/bookings';
import { siteRoutes } from '@flexshift/contract/providers';
import { requestRoutes } from '@flexshift/contract/requests';
import type { Client } from './client';

/** Posts a warehouse shift as the demo's provider, claims it as a seeker, and gives the booking's id. */
export async function bookShift(server: Client, seeker: string, start: string, end: string) {
  const provider = await server.as('provider');
  const [site] = (await provider(siteRoutes.list, { q: 'Leeds' })).items;
  const { shifts } = await provider(requestRoutes.post, {
    siteId: site!.id,
    role: 'warehouse-operative',
    start,
    end,
    headcount: 1,
    term: 'oneOff',
    urgent: false,
  });
  return (await (await server.as(seeker))(bookingRoutes.claim, { id: shifts[0]!.id })).id;
}
