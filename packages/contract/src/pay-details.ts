import { niCategories } from '@flexshift/rules/payroll/national-insurance';
import { pensionStatuses } from '@flexshift/rules/payroll/pension';
import { starterKinds } from '@flexshift/rules/payroll/starter';
import { readTaxCode } from '@flexshift/rules/payroll/tax-code';
import { studentLoanPlans } from '@flexshift/rules/payroll/tax-year';
import type { InferType, Schema } from 'yup';
import { currentPassword } from './auth';
import {
  date,
  done,
  flag,
  id,
  list,
  number,
  object,
  oneOf,
  string,
  text,
  tidy,
  wholeNumber,
  whose,
} from './core/fields';
import { managers, route, workersAndManagers } from './core/route';

export const taxCode = text(20)
  .label('Tax code')
  .test(
    'taxCode',
    '${path} must be like 1257L, S1257L, K475, BR or NT',
    (value) => value == null || readTaxCode(value) !== null,
  );

/** Up to £10 million. */
export const yearToDatePence = wholeNumber(0, 10_000_000_00);

const compact = tidy((typed) => typed.replace(/[\s.\p{Pd}]/gu, '').toUpperCase());

const NI_NUMBER = /^(?!BG|GB|KN|NK|NT|TN|ZZ)[A-CEGHJ-PR-TW-Z][A-CEGHJ-NPR-TW-Z]\d{6}[A-D]$/;

const loans = {
  studentLoanPlan: oneOf(studentLoanPlans).label('Student loan').nullable().optional(),
  hasPostgraduateLoan: flag.label('Postgraduate loan').optional(),
};

function fromP45<Field extends Schema>(field: Field): Field {
  return field.when('kind', ([kind], optional) =>
    kind === 'P45' ? optional.required() : optional,
  );
}

const payDetails = object({
  workerId: string,
  workerName: string,
  /** Bank details and the starter statement are both in. */
  isComplete: flag,
  /** Masked, as is the National Insurance number. */
  bank: object({ holder: string, sortCode: string, accountNumber: string }).nullable(),
  niNumber: string.nullable(),
  starter: object({ kind: oneOf(starterKinds), p45LeftOn: string.nullable() }).nullable(),
  canChangeStarter: flag,
  /** What the next payday will use. */
  taxCode: string,
  niCategory: oneOf(niCategories),
  isApprentice: flag,
  studentLoanPlan: oneOf(studentLoanPlans).nullable(),
  hasPostgraduateLoan: flag,
  codeNotices: list(object({ effectiveFrom: string, taxCode: string })),
  pension: object({
    status: oneOf(pensionStatuses),
    date: string.nullable(),
    /** A choice that the next payslip will act on. */
    pending: oneOf(['in', 'out']).nullable(),
    refundUntil: string.nullable(),
    workerPercent: number,
  }),
});
export type PayDetails = InferType<typeof payDetails>;

export const payDetailRoutes = {
  get: route({
    method: 'GET',
    path: '/pay-details',
    summary: "A worker's bank, tax and pension details, masked",
    access: workersAndManagers,
    input: object(whose),
    reply: payDetails,
  }),
  setBank: route({
    method: 'PUT',
    path: '/pay-details/bank',
    summary: "Set the account that pay goes to. It needs the caller's password",
    access: workersAndManagers,
    input: object({
      ...whose,
      holder: text(100).label('Name on the account'),
      sortCode: string
        .transform(compact)
        .matches(/^\d{6}$/, '${path} must be 6 digits')
        .label('Sort code'),
      accountNumber: string
        .transform(compact)
        .matches(/^\d{8}$/, '${path} must be 8 digits. If yours is shorter, put zeros in front')
        .label('Account number'),
      password: currentPassword,
    }),
    reply: done,
    refusals: ['wrong_password', 'bank_check_failed'],
  }),
  setNiNumber: route({
    method: 'PUT',
    path: '/pay-details/ni-number',
    summary: 'Set the National Insurance number',
    access: workersAndManagers,
    input: object({
      ...whose,
      niNumber: string
        .transform(compact)
        .matches(NI_NUMBER, 'Copy the number exactly: 2 letters, 6 digits, then A, B, C or D')
        .label('National Insurance number'),
    }),
    reply: done,
  }),
  setStarter: route({
    method: 'PUT',
    path: '/pay-details/starter',
    summary: 'Give a starter statement or P45 figures, with any student loans',
    access: workersAndManagers,
    input: object({
      ...whose,
      ...loans,
      kind: oneOf(starterKinds).label('Statement'),
      p45TaxCode: fromP45(taxCode.optional()),
      p45Week1: flag.optional(),
      p45LeftOn: fromP45(date.label('Leaving date').optional()),
      p45PayPence: yearToDatePence.label('Total pay to date').optional(),
      p45TaxPence: yearToDatePence.label('Total tax to date').optional(),
    }),
    reply: done,
    refusals: ['starter_in_use', 'unusable_p45'],
  }),
  choosePension: route({
    method: 'PUT',
    path: '/pay-details/pension',
    summary: 'Join the workplace pension, or opt out of it',
    access: workersAndManagers,
    input: object({ ...whose, choice: oneOf(['in', 'out']).label('Choice') }),
    reply: done,
    refusals: ['not_enrolled'],
  }),
  setTaxCode: route({
    method: 'POST',
    path: '/pay-details/tax-codes',
    summary:
      "Use a tax code for paydays from a date, with any previous pay and tax on HMRC's notice",
    access: managers,
    input: object({
      workerId: id,
      effectiveFrom: date.label('Start date'),
      taxCode,
      week1: flag.optional(),
      previousPayPence: yearToDatePence.label('Previous pay').optional(),
      previousTaxPence: yearToDatePence.label('Previous tax').optional(),
    }),
    reply: done,
    refusals: ['unusable_notice'],
  }),
  setDeductions: route({
    method: 'PUT',
    path: '/pay-details/deductions',
    summary: 'Start or stop student loans, and mark an apprentice',
    access: managers,
    input: object({ workerId: id, isApprentice: flag.label('Apprentice'), ...loans }),
    reply: done,
  }),
};
