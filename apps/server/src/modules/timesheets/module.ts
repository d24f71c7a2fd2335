import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { handle, type Module } from '#platform/module';
import { approveTimesheets } from './approve-timesheets';
import { changeHours, disputeHours } from './change-hours';
import { listTimesheets, readTimesheet } from './read-timesheets';
import { remindApprovers } from './remind-approvers';
import { backPay } from './reprice-timesheets';

export const timesheets: Module = {
  handlers: [
    handle(timesheetRoutes.list, listTimesheets),
    handle(timesheetRoutes.get, readTimesheet),
    handle(timesheetRoutes.approve, approveTimesheets),
    handle(timesheetRoutes.changeHours, changeHours),
    handle(timesheetRoutes.dispute, disputeHours),
  ],
  sweeps: [{ name: 'remind providers to approve', agencyOnly: true, run: remindApprovers }],
  tasks: [backPay],
  invariants: [
    {
      name: 'Every completed booking has a timesheet',
      query: `select count(*) as broken from booking b
        where state = 'completed' and not exists (select from timesheet where booking_id = b.id)`,
    },
    {
      name: "An approved timesheet's work entries add up to it",
      query: `select count(*) as broken from timesheet t left join (
          select timesheet_id, sum(gross_pence) as gross from work_entry group by timesheet_id
        ) e on e.timesheet_id = t.id where t.state = 'approved' and e.gross is distinct from t.gross_pence`,
    },
  ],
};
