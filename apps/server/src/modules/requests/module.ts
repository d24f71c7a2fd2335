import { requestRoutes } from '@flexshift/contract/requests';
import { handle, type Module } from '#platform/module';
import {
  cancelRequest,
  cancelShift,
  changeRequest,
  changeShift,
  pauseRequest,
  setRequestEnd,
} from './change-request';
import { describeRequest, describeShiftPeople } from './describe-request';
import { estimateRequest } from './estimate-request';
import { extendOngoingRequests } from './lay-shifts';
import { listRequests } from './list-requests';
import { postRequest } from './post-request';
import { uploadRequests, uploadTemplate } from './upload-requests';
import { warnOfGaps } from './warn-of-gaps';

export const requests: Module = {
  handlers: [
    handle(requestRoutes.post, postRequest),
    handle(requestRoutes.estimate, estimateRequest),
    handle(requestRoutes.upload, uploadRequests),
    handle(requestRoutes.template, uploadTemplate),
    handle(requestRoutes.list, listRequests),
    handle(requestRoutes.get, describeRequest),
    handle(requestRoutes.change, changeRequest),
    handle(requestRoutes.setEnd, setRequestEnd),
    handle(requestRoutes.pause, pauseRequest),
    handle(requestRoutes.cancel, cancelRequest),
    handle(requestRoutes.shiftPeople, describeShiftPeople),
    handle(requestRoutes.changeShift, changeShift),
    handle(requestRoutes.cancelShift, cancelShift),
  ],
  sweeps: [
    { name: 'Keep ongoing requests 12 weeks ahead', agencyOnly: true, run: extendOngoingRequests },
    { name: 'Warn of gaps', agencyOnly: true, run: warnOfGaps },
  ],
  invariants: [
    {
      name: 'Nobody is booked on a cancelled shift',
      query: `select count(*) as broken from shift where cancelled_at is not null and filled > 0`,
    },
    {
      name: "A booking to come has its shift's times",
      query: `select count(*) as broken from booking b join shift s on s.id = b.shift_id where b.state = 'booked'
        and (b.starts_at, b.ends_at, b.break_minutes) <> (s.starts_at, s.ends_at, s.break_minutes)`,
    },
    {
      name: 'A long-term request has one shift a day at most',
      query: `select count(*) as broken from (
          select from shift where kind = 'longTerm' and cancelled_at is null
          group by request_id, (starts_at at time zone 'Europe/London')::date having count(*) > 1
        ) doubled`,
    },
  ],
};
