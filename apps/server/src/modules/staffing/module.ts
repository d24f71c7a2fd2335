import { staffingRoutes } from '@flexshift/contract/staffing';
import { handle, type Module } from '#platform/module';
import { reportFill, tallyEndedDays } from './fill-report';
import { listQueue } from './list-queue';
import { measureReach } from './measure-reach';
import { assignSeeker, inviteTeam, listCandidates } from './place-seekers';
import { proposeTeam } from './propose-team';
import { readStaffing } from './read-staffing';
import { reviewStaffing } from './review-staffing';
import { climbNow, setStaffingTerms } from './steer-staffing';
import { announceGaps } from './tell-seekers';

export const staffing: Module = {
  handlers: [
    handle(staffingRoutes.reach, measureReach),
    handle(staffingRoutes.get, readStaffing),
    handle(staffingRoutes.setTerms, setStaffingTerms),
    handle(staffingRoutes.climb, climbNow),
    handle(staffingRoutes.queue, listQueue),
    handle(staffingRoutes.candidates, listCandidates),
    handle(staffingRoutes.assign, assignSeeker),
    handle(staffingRoutes.proposeTeam, proposeTeam),
    handle(staffingRoutes.invite, inviteTeam),
    handle(staffingRoutes.fillReport, reportFill),
  ],
  tasks: [reviewStaffing, announceGaps],
  sweeps: [
    { name: reviewStaffing.name, agencyOnly: true, run: (ctx) => reviewStaffing.run(ctx, {}) },
    { name: 'tally fill rates', agencyOnly: true, run: tallyEndedDays },
  ],
};
