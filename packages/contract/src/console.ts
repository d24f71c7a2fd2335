import type { InferType } from 'yup';
import { number, object } from './core/fields';
import { route } from './core/route';

const queues = object({
  urgent: number,
  atRisk: number,
  exceptions: number,
  providerApprovals: number,
  applications: number,
  interviews: number,
  idChecks: number,
  toTrain: number,
  toActivate: number,
  payrollRuns: number,
  draftInvoices: number,
  overdueInvoices: number,
});
export type Queues = InferType<typeof queues>;

export const consoleRoutes = {
  queues: route({
    method: 'GET',
    path: '/console',
    summary: "How much waits in each of the coordinator's queues",
    access: ['coordinator'],
    reply: queues,
  }),
  providerHome: route({
    method: 'GET',
    path: '/provider-home',
    summary: "A provider's cover over the next seven days, and the timesheets that wait for them",
    access: ['provider'],
    reply: object({ filled: number, needed: number, pendingTimesheets: number }),
  }),
};
