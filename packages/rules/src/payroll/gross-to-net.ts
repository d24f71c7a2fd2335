import { incomeTax, type TaxablePay } from './income-tax';
import { nationalInsurance, type NationalInsurance, type NiCategory } from './national-insurance';
import type { PensionMethod } from './pension';
import { loanRepayment } from './student-loans';
import type { StudentLoanPlan, TaxTable } from './tax-year';

export interface WeeksPay extends Omit<TaxablePay, 'taxablePence'> {
  grossPence: number;
  niCategory: NiCategory;
  studentLoanPlan?: StudentLoanPlan | null | undefined;
  hasPostgraduateLoan?: boolean | undefined;
  pension?: { pence: number; method: PensionMethod };
}

export interface NetPay extends NationalInsurance {
  taxablePence: number;
  taxPence: number;
  studentLoanPence: number;
  postgraduateLoanPence: number;
  netPence: number;
}

/** Every statutory deduction from one week's pay. Runs and estimates both end here. */
export function grossToNet(table: TaxTable, pay: WeeksPay): NetPay {
  const { grossPence, pension, studentLoanPlan } = pay;
  const taxablePence = grossPence - (pension?.method === 'netPay' ? pension.pence : 0);
  const taxPence = incomeTax(table, {
    taxCode: pay.taxCode,
    week1: pay.week1,
    taxWeek: pay.taxWeek,
    previousPayPence: pay.previousPayPence,
    previousTaxPence: pay.previousTaxPence,
    taxablePence,
  });
  const contributions = nationalInsurance(table, pay.niCategory, grossPence);
  const studentLoanPence = studentLoanPlan ? loanRepayment(table, studentLoanPlan, grossPence) : 0;
  const postgraduateLoanPence = pay.hasPostgraduateLoan
    ? loanRepayment(table, 'postgraduate', grossPence)
    : 0;
  const deductedPence =
    taxPence +
    contributions.employeeNiPence +
    studentLoanPence +
    postgraduateLoanPence +
    (pension?.pence ?? 0);
  return Object.assign(contributions, {
    taxablePence,
    taxPence,
    studentLoanPence,
    postgraduateLoanPence,
    netPence: grossPence - deductedPence,
  });
}
