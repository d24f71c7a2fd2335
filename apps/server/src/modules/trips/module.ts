import { tripRoutes } from '@flexshift/contract/trips';
import { handle, type Module } from '#platform/module';
import { announceTrips } from './announce-trips';
import { cancelStrandedTrips, cancelTrip } from './cancel-trip';
import { convertGaps, listTripRuns } from './convert-gaps';
import { createTrip } from './create-trip';
import { joinTrip } from './join-trip';
import { listTrips } from './list-trips';

export const trips: Module = {
  handlers: [
    handle(tripRoutes.create, (ctx, input) => createTrip(ctx, input)),
    handle(tripRoutes.list, listTrips),
    handle(tripRoutes.cancel, cancelTrip),
    handle(tripRoutes.runs, listTripRuns),
    handle(tripRoutes.convert, convertGaps),
    handle(tripRoutes.join, joinTrip),
  ],
  tasks: [announceTrips],
  sweeps: [{ name: 'cancel stranded trips', agencyOnly: true, run: cancelStrandedTrips }],
  invariants: [
    {
      name: 'The places that a shift gave up are those of its Hub trips',
      query: `select count(*) as broken from (select id, moved_places from shift where moved_places > 0) s full join (
          select shift_id as id, sum(source_places) as places from trip t, unnest(t.source_shift_ids) shift_id group by shift_id
        ) moved using (id) where s.moved_places is distinct from moved.places`,
    },
  ],
};
