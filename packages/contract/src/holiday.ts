import { absenceNames, type AbsenceKind } from '@flexshift/rules/holiday/absence';
import { entryNames, type EntryKind } from '@flexshift/rules/holiday/books';
import { MAX_LEAVE_DAY_MINUTES } from '@flexshift/rules/holiday/leave-time';
import type { InferType } from 'yup';
import {
  byId,
  commaList,
  date,
  done,
  flag,
  hourlyPence,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  wholeNumber,
  whose,
} from './core/fields';
import { route, workers, workersAndManagers } from './core/route';

export const MAX_LEAVE_DATES = 31;
export const absenceKind = oneOf(Object.keys(absenceNames) as AbsenceKind[]);
export const leaveYearNumber = wholeNumber(2000, 2098).label('Year');

const amounts = object({ pence: number, minutes: number });

/** Opening + accrued + adjusted − paid = closing. Top-ups are paid on top, from outside the ledger. */
export const rollForward = {
  opening: amounts,
  accrued: amounts,
  adjusted: amounts,
  paid: amounts,
  closing: amounts,
  topUpPence: number,
  months: list(object({ month: string, accruedPence: number, closingPence: number })),
};

export const leaveYear = object({ year: number, name: string, from: string, to: string });

const summary = object({
  name: string,
  isActive: flag,
  isLeaver: flag,
  canRollUp: flag,
  balance: object({
    availablePence: number,
    availableMinutes: number,
    reservedPence: number,
    reservedMinutes: number,
    pendingPence: number,
    pendingMinutes: number,
    totalPence: number,
    totalMinutes: number,
    prepaidMinutes: number,
    rolledUp: flag,
  }),
  /** What the available time would pay if it were all taken now. */
  worthPence: number,
  /** From booked shifts, and timesheets that are not yet approved. */
  toCome: amounts.shape({ shiftCount: number }),
  averageHourlyPence: number,
  absences: list(
    object({
      id: string,
      kind: absenceKind,
      startsOn: string,
      endsOn: string.nullable(),
      hasAccrued: flag,
    }),
  ),
});
export type HolidaySummary = InferType<typeof summary>;

const entry = object({
  id: number,
  kind: oneOf(Object.keys(entryNames) as EntryKind[]),
  postedOn: string,
  weekStart: string.nullable(),
  pence: number,
  minutes: number,
  prepaidMinutes: number,
  topUpPence: number,
  working: string,
  /** The timesheet, adjustment, absence or leave. */
  sourceId: string.nullable(),
  shift: object({ workDate: string, siteName: string }).nullable(),
});
export type HolidayEntry = InferType<typeof entry>;

const leave = object({
  id: string,
  dates: list(string),
  minutes: number,
  prepaid: flag,
  state: oneOf(['booked', 'partPaid', 'paid']),
  /** Paid so far, plus an estimate for the rest. */
  pence: number,
  /** The next payday, or the last once it is all paid. */
  payday: string,
});
export type Leave = InferType<typeof leave>;

const leaveRequest = object({
  ...whose,
  dates: commaList(date.label('Date'), MAX_LEAVE_DATES)
    .min(1, 'Choose at least one date')
    .label('Dates'),
  minutes: number
    .integer()
    .min(1, 'Ask for at least one minute')
    .max(MAX_LEAVE_DATES * MAX_LEAVE_DAY_MINUTES)
    .label('Minutes'),
  /** Draws on time that rolled-up pay has paid for. */
  prepaid: flag.optional(),
});
export type LeaveRequest = InferType<typeof leaveRequest>;

const leaveRefusals = ['not_active', 'bad_dates', 'date_taken', 'not_enough_leave'] as const;

const quote = object({
  pence: number,
  takeHomePence: number,
  averageHourlyPence: number,
  weeks: list(
    object({
      weekStart: string,
      payday: string,
      minutes: number,
      sharePence: number,
      averagePence: number,
      pence: number,
    }),
  ),
});
export type LeaveQuote = InferType<typeof quote>;

export const holidayRoutes = {
  estimate: route({
    method: 'POST',
    path: '/holiday/estimate',
    summary: "The pay, holiday pay and leave time that a week's hours earn",
    access: 'public',
    input: object({
      hours: number.min(0).max(168).label('Hours'),
      basePayPence: hourlyPence.label('Base pay'),
    }),
    reply: object({
      grossPence: number,
      holidayPence: number,
      leaveMinutes: number,
      statutoryMinutes: number,
    }),
  }),
  summary: route({
    method: 'GET',
    path: '/holiday',
    summary: "A worker's holiday balances, and what is still to come",
    access: workersAndManagers,
    input: object(whose),
    reply: summary,
  }),
  year: route({
    method: 'GET',
    path: '/holiday/year',
    summary: "A worker's leave year: what was carried over, accrued and paid. This year by default",
    access: workersAndManagers,
    input: object({ ...whose, year: leaveYearNumber.optional() }),
    reply: object({ ...rollForward, leaveYear, years: list(leaveYear) }),
  }),
  statement: route({
    method: 'GET',
    path: '/holiday/statement',
    summary: "A leave year's statement, with every entry",
    access: workersAndManagers,
    input: object({ ...whose, year: leaveYearNumber, format: oneOf(['pdf', 'csv']) }),
    reply: 'file',
  }),
  entries: route({
    method: 'GET',
    path: '/holiday/entries',
    summary: 'The money and leave time ledgers, newest first',
    access: workersAndManagers,
    input: object({ ...whose, ...paging }),
    reply: page(entry),
  }),
  average: route({
    method: 'GET',
    path: '/holiday/average',
    summary: 'Average hourly pay, and the weeks that it uses',
    access: workersAndManagers,
    input: object(whose),
    reply: object({
      hourlyPence: number,
      payPence: number,
      paidMinutes: number,
      referenceWeeks: number,
      weeks: list(object({ weekStart: string, paidMinutes: number, payPence: number })),
    }),
  }),
  forecast: route({
    method: 'GET',
    path: '/holiday/forecast',
    summary: 'The leave that should be free to book on a date',
    access: workersAndManagers,
    input: object({ ...whose, date: date.label('Date') }),
    reply: object({ booked: amounts, usual: amounts, usualWeekMinutes: number }),
    refusals: ['bad_dates'],
  }),
  setMethod: route({
    method: 'PUT',
    path: '/holiday/method',
    summary: 'Choose between building up holiday pay and having it rolled up with wages',
    access: workers,
    input: object({ rolledUp: flag }),
    reply: done,
    refusals: ['not_in_great_britain'],
  }),
};

export const leaveRoutes = {
  list: route({
    method: 'GET',
    path: '/holiday/leave',
    summary: 'Leave requests, latest first',
    access: workersAndManagers,
    input: object({ ...whose, ...paging }),
    reply: page(leave),
  }),
  options: route({
    method: 'GET',
    path: '/holiday/options',
    summary: 'The time and dates that leave can be booked with',
    access: workersAndManagers,
    input: object(whose),
    reply: object({
      freeMinutes: number,
      freePrepaidMinutes: number,
      usualDayMinutes: number,
      firstDate: string,
      lastDate: string,
      workDates: list(string),
      leaveDates: list(string),
    }),
  }),
  quote: route({
    method: 'GET',
    path: '/holiday/quote',
    summary: 'What a leave request should pay, and when',
    access: workersAndManagers,
    input: leaveRequest,
    reply: quote,
    refusals: leaveRefusals,
  }),
  book: route({
    method: 'POST',
    path: '/holiday/leave',
    summary: 'Request holiday pay by booking leave. The time is shared evenly between the dates',
    access: workersAndManagers,
    input: leaveRequest,
    reply: object({ id: string }),
    refusals: leaveRefusals,
    deduplicated: true,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/holiday/leave/:id',
    summary: 'Withdraw the days of a leave request that no run has paid',
    access: workersAndManagers,
    input: byId.shape(whose),
    reply: done,
    refusals: ['already_paid'],
  }),
};
