import type { InferType } from 'yup';
import { flag, id, list, number, object, oneOf, page, paging, string, whose } from './core/fields';
import { route, workers, workersAndManagers } from './core/route';
import { taxYear } from './tax';

/** Only a manager sees a `draft`. Pay is `held` for want of bank details. */
export const payslipStates = ['draft', 'approved', 'paid', 'held', 'bounced'] as const;
export type PayslipState = (typeof payslipStates)[number];

const payslipSummary = object({
  /** Its run's id. */
  id: string,
  weekStart: string,
  payday: string,
  state: oneOf(payslipStates),
  paidMinutes: number,
  grossPence: number,
  netPence: number,
});
export type PayslipSummary = InferType<typeof payslipSummary>;

const explained = object({
  label: string,
  /** How the amount was reached, a step to a line. */
  working: list(string),
  pence: number,
});
export type Explained = InferType<typeof explained>;

const payslip = payslipSummary.shape({
  workerId: string,
  workerName: string,
  employer: string,
  /** The payroll number, tax code, tax week and the like. */
  facts: list(object({ label: string, value: string })),
  shifts: list(explained.shape({ timesheetId: string })),
  /** Top-ups, adjustments and holiday pay. With the shifts, they add up to the gross. */
  additions: list(explained),
  /** Negative for a refund. */
  deductions: list(explained),
  employerCosts: list(explained),
  yearToDate: list(explained),
  minimumWageCheck: string.nullable(),
  holiday: object({ accruedPence: number, balancePence: number, balanceMinutes: number }),
});
export type Payslip = InferType<typeof payslip>;

export const shiftPayStates = ['worked', 'awaitingApproval', 'approved', 'paid'] as const;

const shiftPay = object({
  /** Its booking's id. */
  id: string,
  timesheetId: string.nullable(),
  roleName: string,
  siteName: string,
  startsAt: string,
  endsAt: string,
  state: oneOf(shiftPayStates),
  /** These three are null until the shift is checked out of. */
  paidMinutes: number.nullable(),
  ratePence: number.nullable(),
  grossPence: number.nullable(),
  payday: string,
  payslipId: string.nullable(),
});
export type ShiftPay = InferType<typeof shiftPay>;

const earnings = object({
  week: object({
    weekStart: string,
    payday: string,
    paidMinutes: number,
    grossPence: number,
    holidayAccruedPence: number,
    /** With the gross, these five give the estimated take-home. */
    rolledUpPence: number,
    leavePence: number,
    adjustmentPence: number,
    taxRefundPence: number,
    deductedPence: number,
    takeHomePence: number,
  }),
  /** Last week's pay for work, until it has a payslip. */
  lastWeek: object({ grossPence: number, payday: string }).nullable(),
  holiday: object({ balancePence: number, balanceMinutes: number, availableMinutes: number }),
  /** Pay for work in the last eight weeks, oldest first. */
  recentWeeks: list(object({ weekStart: string, grossPence: number })),
  latestPayslip: payslipSummary.nullable(),
  hasPayDetails: flag,
});
export type Earnings = InferType<typeof earnings>;

export const earningsRoutes = {
  summary: route({
    method: 'GET',
    path: '/earnings',
    summary: "This week's pay so far, holiday, recent weeks and the latest payslip",
    access: workers,
    reply: earnings,
  }),
  shifts: route({
    method: 'GET',
    path: '/earnings/shifts',
    summary: "Where each worked shift's money is, newest first",
    access: workers,
    input: object(paging),
    reply: page(shiftPay),
  }),
};

export const payslipRoutes = {
  list: route({
    method: 'GET',
    path: '/payslips',
    summary: "A tax year's payslips, newest first, with its totals. The latest year by default",
    access: workersAndManagers,
    input: object({ ...whose, taxYear: taxYear.optional() }),
    reply: page(payslipSummary).shape({
      taxYear: number,
      taxYears: list(number),
      totals: object({ grossPence: number, taxPence: number, netPence: number }),
    }),
  }),
  get: route({
    method: 'GET',
    path: '/payslips/:id',
    summary: 'A payslip, explained line by line',
    access: workersAndManagers,
    input: object({ id, ...whose }),
    reply: payslip,
  }),
  pdf: route({
    method: 'GET',
    path: '/payslips/:id/pdf',
    summary: 'A payslip as a PDF',
    access: workersAndManagers,
    input: object({ id, ...whose }),
    reply: 'file',
  }),
};
