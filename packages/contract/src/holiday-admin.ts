import {
  byId,
  date,
  done,
  flag,
  id,
  list,
  number,
  object,
  page,
  paging,
  string,
  text,
  wholeNumber,
} from './core/fields';
import { importInput, importRefusals, importReply } from './core/import';
import { managers, route } from './core/route';
import { absenceKind, leaveYear, leaveYearNumber, rollForward } from './holiday';

/** The most that one correction or opening balance can hold: £50,000 and 2,000 hours. */
export const MAX_ENTRY = { pence: 5_000_000, minutes: 120_000 };

export const holidayAdminRoutes = {
  report: route({
    method: 'GET',
    path: '/holiday/report',
    summary: "Holiday liability today, and a leave year's roll-forward reconciled with payroll",
    access: managers,
    input: object({ year: leaveYearNumber.optional() }),
    reply: object({
      ...rollForward,
      leaveYear,
      years: list(leaveYear),
      liability: object({ pence: number, minutes: number, workerCount: number }),
      /** What the year's approved runs say, and what the ledger says that they should. */
      payroll: object({ runCount: number, paidPence: number, ledgerPaidPence: number }),
      reconciles: flag,
    }),
  }),
  balances: route({
    method: 'GET',
    path: '/holiday/balances',
    summary: 'Liability by worker, largest first. A search by name also finds those with none',
    access: managers,
    input: object({ q: text(100).optional(), ...paging }),
    reply: page(
      object({
        id: string,
        name: string,
        pence: number,
        minutes: number,
        rolledUp: flag,
        isLeaver: flag,
      }),
    ),
  }),
  exportBalances: route({
    method: 'GET',
    path: '/holiday/balances/export',
    summary: "Every worker's holiday balance, as CSV",
    access: managers,
    reply: 'file',
  }),
  exportRecords: route({
    method: 'GET',
    path: '/holiday/records',
    summary: 'The statutory record of leave and holiday pay between two dates, as CSV',
    access: managers,
    input: object({ from: date.label('From'), to: date.label('To') }),
    reply: 'file',
    refusals: ['bad_dates', 'too_many_records'],
  }),
  setYear: route({
    method: 'PUT',
    path: '/holiday/year',
    summary: 'Set the day that the leave year starts on',
    access: managers,
    input: object({
      startMonth: wholeNumber(1, 12).label('Month'),
      startDay: wholeNumber(1, 28).label('Day'),
    }),
    reply: done,
  }),
  correct: route({
    method: 'POST',
    path: '/holiday/corrections',
    summary: "Add to a worker's holiday, or take from it, with a reason",
    access: managers,
    input: object({
      workerId: id,
      pence: wholeNumber(-MAX_ENTRY.pence, MAX_ENTRY.pence).optional().label('Money'),
      minutes: wholeNumber(-MAX_ENTRY.minutes, MAX_ENTRY.minutes).optional().label('Leave time'),
      reason: text(300).label('Reason'),
    }),
    reply: object({ wroteOff: flag }),
    deduplicated: true,
  }),
  recordLeaver: route({
    method: 'POST',
    path: '/holiday/leavers',
    summary:
      'Mark a seeker as left. Their future work is released, and their last run pays out their holiday',
    access: ['coordinator'],
    input: object({ workerId: id }),
    reply: done,
    refusals: ['not_active'],
  }),
  importBalances: route({
    method: 'POST',
    path: '/holiday/import',
    summary: 'Preview or import opening balances from CSV. A worker gets only one',
    access: managers,
    input: object(importInput),
    upload: true,
    reply: importReply,
    refusals: importRefusals,
  }),
};

const lastDay = date.nullable().optional().label('Last day');

export const absenceRoutes = {
  record: route({
    method: 'POST',
    path: '/holiday/absences',
    summary: 'Record sick or family leave, during which holiday keeps accruing',
    access: managers,
    input: object({
      workerId: id,
      kind: absenceKind.label('Kind'),
      startsOn: date.label('First day'),
      endsOn: lastDay,
    }),
    reply: object({ id: string }),
    refusals: ['bad_dates', 'not_active', 'absence_overlaps'],
    deduplicated: true,
  }),
  end: route({
    method: 'PUT',
    path: '/holiday/absences/:id',
    summary: "Set an absence's last day. Holiday that was accrued for later days is taken back",
    access: managers,
    input: byId.shape({ endsOn: date.label('Last day') }),
    reply: done,
    refusals: ['bad_dates', 'absence_overlaps'],
  }),
  remove: route({
    method: 'DELETE',
    path: '/holiday/absences/:id',
    summary: 'Remove an absence that was recorded by mistake, and take back what it accrued',
    access: managers,
    input: byId,
    reply: done,
  }),
};
