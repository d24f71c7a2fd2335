import { offerRoutes, placementRoutes } from '@flexshift/contract/placements';
import { handle, type Module } from '#platform/module';
import { closeStaleApplications, decideApplication, listApplicants } from './applicants';
import { commitToRole, describeRole } from './long-term-role';
import { acceptOffer, declineOffer, listOffers } from './offers';
import { giveNotice, listPlacements } from './own-placements';
import { changeStanding, invitePerson, listPeople } from './people';
import { rollPlacements } from './roll-placements';
import { advanceWaitlists, listWaitlists, setWaiting } from './waitlists';

export const placements: Module = {
  handlers: [
    handle(placementRoutes.role, describeRole),
    handle(placementRoutes.commit, commitToRole),
    handle(placementRoutes.list, listPlacements),
    handle(placementRoutes.giveNotice, giveNotice),
    handle(placementRoutes.applicants, listApplicants),
    handle(placementRoutes.decide, decideApplication),
    handle(placementRoutes.invite, invitePerson),
    handle(placementRoutes.people, listPeople),
    handle(placementRoutes.setStanding, changeStanding),
    handle(offerRoutes.list, listOffers),
    handle(offerRoutes.accept, acceptOffer),
    handle(offerRoutes.decline, declineOffer),
    handle(offerRoutes.waitlists, listWaitlists),
    handle(offerRoutes.setWaiting, setWaiting),
  ],
  sweeps: [
    {
      name: 'Close applications for roles that have ended',
      agencyOnly: true,
      run: closeStaleApplications,
    },
    { name: 'Book ongoing placements ahead', agencyOnly: true, run: rollPlacements },
    { name: 'Offer freed places to waitlists', agencyOnly: true, run: advanceWaitlists },
  ],
  invariants: [
    {
      name: "A placement's bookings are its own seeker's, on its own request",
      query: `select count(*) as broken from placement p join booking b on b.group_id = p.id
        where b.worker_id <> p.worker_id or b.request_id <> p.request_id or p.state in ('applied', 'declined')`,
    },
  ],
};
