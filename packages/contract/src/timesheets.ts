import type { InferType } from 'yup';
import {
  byId,
  done,
  flag,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
} from './core/fields';
import { managers, route, workers } from './core/route';
import { caseKinds, caseSummary, changedTimes, countedTime } from './exceptions';

const approvers = ['provider', ...managers] as const;

const timesheet = countedTime.shape({
  id: string,
  bookingId: string,
  workerName: string,
  roleName: string,
  siteName: string,
  workDate: string,
  weekStart: string,
  startsAt: string,
  endsAt: string,
  checkInAt: string.nullable(),
  checkOutAt: string.nullable(),
  /** Counted before the start or after the end. */
  extraMinutes: number,
  flag: oneOf(['capped', 'noCheckOut']).nullable(),
  state: oneOf(['pending', 'approved']),
  autoApproved: flag,
  changeReason: string.nullable(),
  openCase: oneOf(caseKinds).nullable(),
  /** Hidden from the provider. */
  pay: object({ hourlyPence: number, grossPence: number, holidayPence: number }).nullable(),
  /** Hidden from the worker. */
  charge: object({ hourlyPence: number, totalPence: number }).nullable(),
});
export type Timesheet = InferType<typeof timesheet>;

export const timesheetRoutes = {
  list: route({
    method: 'GET',
    path: '/timesheets',
    summary: 'Timesheets that await approval, oldest first, or those approved, latest first',
    access: approvers,
    input: object({ state: oneOf(['pending', 'approved']).optional(), ...paging }),
    reply: page(timesheet),
  }),
  get: route({
    method: 'GET',
    path: '/timesheets/:id',
    summary: 'One timesheet, with its disputes',
    access: [...approvers, ...workers],
    input: byId,
    reply: timesheet.shape({ cases: list(caseSummary) }),
  }),
  approve: route({
    method: 'POST',
    path: '/timesheets/approve',
    summary: 'Approve timesheets as clocked',
    access: approvers,
    input: object({ ids: list(id, 500).min(1) }),
    reply: object({ approved: number }),
  }),
  changeHours: route({
    method: 'POST',
    path: '/timesheets/:id/hours',
    summary: 'Approve other hours, with a reason that the worker is told',
    access: approvers,
    input: object({ id, ...changedTimes, reason: text(300).label('Reason') }),
    reply: done,
    refusals: ['bad_times', 'case_open', 'already_decided'],
  }),
  dispute: route({
    method: 'POST',
    path: '/timesheets/:id/dispute',
    summary: 'Ask a manager to decide on my hours',
    access: workers,
    input: object({ id, ...changedTimes, note: text(500).label('What is wrong') }),
    reply: object({ id: string }),
    refusals: ['bad_times', 'case_open'],
    deduplicated: true,
  }),
};
