import { concerns } from '@flexshift/rules/payroll/concerns';
import { adjustmentKinds } from '@flexshift/rules/payroll/gross-pay';
import { pensionMethods } from '@flexshift/rules/payroll/pension';
import type { InferType } from 'yup';
import {
  byId,
  date,
  done,
  flag,
  freeText,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { managers, route } from './core/route';

/** A job is at work on a run that is `drafting` or `approving`. */
export const runStates = ['drafting', 'draft', 'approving', 'approved', 'paid'] as const;
export type RunState = (typeof runStates)[number];

export const runFiles = ['bank', 'journal', 'fps'] as const;

const runTotals = object({
  lineCount: number,
  paidMinutes: number,
  grossPence: number,
  holidayAccruedPence: number,
  holidayPaidPence: number,
  taxPence: number,
  employeeNiPence: number,
  employerNiPence: number,
  loansPence: number,
  pensionPence: number,
  employerPensionPence: number,
  netPence: number,
});
export type RunTotals = InferType<typeof runTotals>;

const runSummary = object({
  id: string,
  weekStart: string,
  /** The day that the money goes. */
  payday: string,
  state: oneOf(runStates),
  /** Rises whenever a refresh changes the figures. Approval quotes it. */
  revision: number,
  progress: object({ done: number, total: number }),
  /** Null while it is being drafted. */
  totals: runTotals.nullable(),
});
export type RunSummary = InferType<typeof runSummary>;

const run = runSummary.shape({
  taxYear: number,
  taxWeek: number,
  hasTaxTable: flag,
  /** The last approval found that the figures had moved, and left the run as a draft. */
  wasApprovalStopped: flag,
  concerns: list(object({ concern: oneOf(concerns), count: number })),
  openCases: number,
  shiftsUnderWay: number,
  /** What the last refresh changed: the count, and the largest few. */
  changeCount: number,
  changes: list(
    object({
      workerId: string,
      workerName: string,
      wasGrossPence: number,
      grossPence: number,
      wasNetPence: number,
      netPence: number,
    }),
  ),
  /** Net pay that is not in the bank file, for want of bank details. */
  heldPence: number,
});
export type Run = InferType<typeof run>;

const payLine = object({
  workerId: string,
  workerName: string,
  payrollNumber: number,
  paidMinutes: number,
  grossPence: number,
  holidayAccruedPence: number,
  holidayPaidPence: number,
  netPence: number,
  concerns: list(oneOf(concerns)),
});
export type PayLineSummary = InferType<typeof payLine>;

/** `q` is words of a name, or a payroll number. */
const search = { q: freeText(100).optional(), ...paging };

export const payrollRoutes = {
  list: route({
    method: 'GET',
    path: '/payroll/runs',
    summary: 'Pay runs, newest first, and the week that can be drafted now',
    access: managers,
    input: object(paging),
    reply: page(runSummary).shape({ weekToDraft: string.nullable(), unsentPayments: number }),
  }),
  draft: route({
    method: 'POST',
    path: '/payroll/runs',
    summary: "Draft a week's run, or refresh its draft. A large one finishes in the background",
    access: managers,
    input: object({ weekStart: date.label('Week') }),
    reply: run,
    refusals: ['not_a_monday', 'week_not_over', 'run_frozen', 'another_run_open'],
  }),
  get: route({
    method: 'GET',
    path: '/payroll/runs/:id',
    summary: 'A run, with its totals and exceptions',
    access: managers,
    input: byId,
    reply: run,
  }),
  lines: route({
    method: 'GET',
    path: '/payroll/runs/:id/lines',
    summary: "A run's lines, by name",
    access: managers,
    input: object({ id, concern: oneOf(concerns).optional(), ...search }),
    reply: page(payLine),
  }),
  approve: route({
    method: 'POST',
    path: '/payroll/runs/:id/approve',
    summary: 'Refresh a run and freeze it. If the figures moved, it stays a draft and shows how',
    access: managers,
    input: object({ id, revision: wholeNumber(0, 1_000_000) }),
    reply: run,
    refusals: ['run_changed', 'tax_year_unconfirmed'],
  }),
  markPaid: route({
    method: 'POST',
    path: '/payroll/runs/:id/paid',
    summary: 'Record that the money has been sent',
    access: managers,
    input: byId,
    reply: run,
    refusals: ['run_not_approved', 'before_payday'],
  }),
  file: route({
    method: 'GET',
    path: '/payroll/runs/:id/files/:kind',
    summary: "An approved run's bank payments, journal or Full Payment Submission figures, as CSV",
    access: managers,
    input: object({ id, kind: oneOf(runFiles) }),
    reply: 'file',
    refusals: ['run_not_approved'],
  }),
  people: route({
    method: 'GET',
    path: '/payroll/people',
    summary: 'Everyone who can be paid, by name',
    access: managers,
    input: object(search),
    reply: page(object({ id: string, name: string, payrollNumber: number, hasBank: flag })),
  }),
};

const unsentPayment = object({
  id: string,
  workerId: string,
  workerName: string,
  weekStart: string,
  netPence: number,
  /** Null when it was held for want of bank details. */
  bounceReason: string.nullable(),
  bank: oneOf(['missing', 'unchanged', 'new']),
});
export type UnsentPayment = InferType<typeof unsentPayment>;

export const paymentRoutes = {
  bounce: route({
    method: 'POST',
    path: '/payroll/runs/:id/bounces',
    summary: "Record that the bank returned a worker's pay",
    access: managers,
    input: object({ id, workerId: id, reason: text(200).label('Reason') }),
    reply: done,
    refusals: ['payment_not_sent'],
  }),
  listUnsent: route({
    method: 'GET',
    path: '/payroll/unsent-payments',
    summary: 'Payments that bounced or were held, oldest first, or with the sendable ahead',
    access: managers,
    input: object({ sort: oneOf(['oldest', 'sendable'] as const).optional(), ...paging }),
    reply: page(unsentPayment),
  }),
  file: route({
    method: 'GET',
    path: '/payroll/unsent-payments/:id/file',
    summary: 'A bank file for one unsent payment',
    access: managers,
    input: byId,
    reply: 'file',
    refusals: ['no_bank_details', 'already_sent'],
  }),
  markSent: route({
    method: 'POST',
    path: '/payroll/unsent-payments/:id/sent',
    summary: 'Record that an unsent payment has now been sent',
    access: managers,
    input: byId,
    reply: done,
    refusals: ['no_bank_details'],
  }),
};

export const adjustmentRoutes = {
  list: route({
    method: 'GET',
    path: '/payroll/adjustments',
    summary: "A worker's adjustments that wait for a run",
    access: managers,
    input: object({ workerId: id }),
    reply: page(
      object({ id: string, kind: oneOf(adjustmentKinds), pence: number, reason: string }),
    ),
  }),
  add: route({
    method: 'POST',
    path: '/payroll/adjustments',
    summary: "Add to a worker's next pay, or take an overpayment back",
    access: managers,
    input: object({
      workerId: id,
      kind: oneOf(adjustmentKinds).label('Type'),
      amountPence: wholeNumber(1, 10_000_00).label('Amount'),
      reason: text(200).label('Reason'),
    }),
    reply: object({ id: string }),
    refusals: ['too_many_adjustments'],
    deduplicated: true,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/payroll/adjustments/:id',
    summary: 'Withdraw an adjustment that has not been paid',
    access: managers,
    input: byId,
    reply: done,
    refusals: ['run_frozen'],
  }),
};

const settings = object({
  payeReference: freeText(20).label('Employer PAYE reference'),
  accountsOfficeReference: freeText(20).label('Accounts Office reference'),
  pensionMethod: oneOf(pensionMethods).label('Tax relief'),
  postponementMonths: wholeNumber(0, 3).label('Postponement'),
});
export type PayrollSettings = InferType<typeof settings>;

export const payrollSettingRoutes = {
  get: route({
    method: 'GET',
    path: '/payroll/settings',
    summary: "The employer's HMRC references and pension scheme",
    access: managers,
    reply: settings,
  }),
  set: route({
    method: 'PUT',
    path: '/payroll/settings',
    summary: 'Change the HMRC references or the pension scheme',
    access: managers,
    input: settings,
    reply: done,
  }),
};
