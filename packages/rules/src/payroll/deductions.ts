import { addMonths, type PlainDate } from '../time/dates';
import { grossToNet, type NetPay } from './gross-to-net';
import { niCategoryOn, type NiCategory } from './national-insurance';
import {
  pensionFor,
  type Assessment,
  type Contributions,
  type PensionScheme,
  type PensionStanding,
  type Saver,
} from './pension';
import { earlierJobIn, taxBasisFor, type EarlierPay, type TaxPosition } from './starter';
import type { TaxBasis } from './tax-code';
import { tableFor, taxWeekOf, taxYearOf, type StudentLoanPlan, type TaxTable } from './tax-year';

/** What is the same for everyone who is paid on one day. */
export interface Payday extends Assessment {
  taxYear: number;
  taxWeek: number;
}

export interface Payee extends TaxPosition, Saver {
  isApprentice: boolean;
  studentLoanPlan: StudentLoanPlan | null;
  hasPostgraduateLoan: boolean;
  /** From HMRC's latest notice in this tax year to have any. */
  notifiedPay: EarlierPay | null;
  /** In this job and tax year, before this payday. */
  taxableToDatePence: number;
  taxToDatePence: number;
}

export interface Deductions extends NetPay, TaxBasis, PensionStanding, Contributions {
  niCategory: NiCategory;
  studentLoanPlan: StudentLoanPlan | null;
  taxableToDatePence: number;
  taxToDatePence: number;
}

export function paydayOn(payDate: PlainDate, tables: TaxTable[], scheme: PensionScheme): Payday {
  const taxYear = taxYearOf(payDate);
  return {
    payDate,
    taxYear,
    taxWeek: taxWeekOf(payDate),
    table: tableFor(tables, taxYear),
    scheme,
    postponedUntil: addMonths(payDate, scheme.postponementMonths),
  };
}

/** Takes one worker's gross pay to net, by their own code, category, loans and pension. */
export function deductionsFor(payday: Payday, payee: Payee, grossPence: number): Deductions {
  const { payDate, taxYear, taxWeek, table, scheme } = payday;
  const { studentLoanPlan } = payee;
  const { taxCode, week1 } = taxBasisFor(table, payee, taxYear);
  const earlierJob = earlierJobIn(payee.starter, taxYear, payee.notifiedPay);
  const niCategory = niCategoryOn(payee.dob, payee.isApprentice, payDate);
  const pension = pensionFor(payday, payee, grossPence);
  const net = grossToNet(table, {
    grossPence,
    taxCode,
    week1,
    taxWeek,
    niCategory,
    studentLoanPlan,
    hasPostgraduateLoan: payee.hasPostgraduateLoan,
    previousPayPence: earlierJob.payPence + payee.taxableToDatePence,
    previousTaxPence: earlierJob.taxPence + payee.taxToDatePence,
    pension: { pence: pension.pensionPence, method: scheme.pensionMethod },
  });
  return Object.assign(net, pension, {
    taxCode,
    week1,
    niCategory,
    studentLoanPlan,
    taxableToDatePence: payee.taxableToDatePence + net.taxablePence,
    taxToDatePence: payee.taxToDatePence + net.taxPence,
  });
}
