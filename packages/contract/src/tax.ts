import { niCategories } from '@flexshift/rules/payroll/national-insurance';
import { FIRST_TAX_YEAR } from '@flexshift/rules/payroll/published-tables';
import { studentLoanPlans } from '@flexshift/rules/payroll/tax-year';
import {
  date,
  done,
  flag,
  list,
  number,
  object,
  oneOf,
  page,
  tidy,
  wholeNumber,
} from './core/fields';
import { accountRoles, managers, route } from './core/route';
import { taxCode, yearToDatePence } from './pay-details';

export const taxYear = wholeNumber(FIRST_TAX_YEAR, 2098).label('Tax year');

const percent = number.min(0).max(100).label('Rate');
const weeklyPence = wholeNumber(0, 10_000_00).label('Threshold');
const yearlyPence = wholeNumber(1, 1_000_000_00).label('Threshold');

const bands = list(object({ upToPence: yearlyPence.nullable().default(null), percent }), 10);

const taxTable = {
  year: taxYear,
  standardCode: wholeNumber(1, 9999).label('Standard code'),
  bands: object({ uk: bands, scotland: bands, wales: bands }),
  nationalInsurance: object({
    lowerLimitPence: weeklyPence,
    secondaryThresholdPence: weeklyPence,
    primaryThresholdPence: weeklyPence,
    upperLimitPence: weeklyPence,
    mainPercent: percent.max(20),
    upperPercent: percent.max(20),
    employerPercent: percent,
  }),
  loans: object({
    plan1: yearlyPence.nullable(),
    plan2: yearlyPence.nullable(),
    plan4: yearlyPence.nullable(),
    plan5: yearlyPence.nullable(),
    postgraduate: yearlyPence.nullable(),
  }),
  pension: object({ triggerPence: weeklyPence, lowerPence: weeklyPence, upperPence: weeklyPence }),
};

export const taxRoutes = {
  estimate: route({
    method: 'POST',
    path: '/pay/estimate',
    summary: "Take one week's gross pay to net, with the payroll's own code",
    access: accountRoles,
    input: object({
      payDate: date.label('Pay date'),
      taxCode,
      week1: flag.optional(),
      niCategory: oneOf(niCategories)
        .transform(tidy((letter) => letter.trim().toUpperCase()))
        .label('National Insurance category')
        .optional(),
      grossPence: wholeNumber(0, 1_000_000_00).label('Gross pay'),
      previousGrossPence: yearToDatePence.label('Earlier pay').optional(),
      previousTaxPence: yearToDatePence.label('Earlier tax').optional(),
      studentLoanPlan: oneOf(studentLoanPlans).nullable().optional(),
      hasPostgraduateLoan: flag.optional(),
    }),
    reply: object({
      taxPence: number,
      employeeNiPence: number,
      employerNiPence: number,
      studentLoanPence: number,
      postgraduateLoanPence: number,
      netPence: number,
      taxWeek: number,
      /** Earlier than the pay date's own year while that has no table. */
      tableYear: number,
    }),
    refusals: ['unknown_tax_year'],
  }),
  listYears: route({
    method: 'GET',
    path: '/tax-years',
    summary: 'The tax tables, newest first, and any year that needs one within 8 weeks',
    access: managers,
    reply: page(object(taxTable)).shape({ yearToConfirm: number.nullable() }),
  }),
  confirmYear: route({
    method: 'PUT',
    path: '/tax-years/:year',
    summary: "Confirm a tax year's figures, or correct them",
    access: ['coordinator'],
    input: object(taxTable),
    reply: done,
    refusals: ['invalid_table'],
  }),
};
