import type { PlainDate } from '../time/dates';
import { deductionsFor, paydayOn, type Deductions } from './deductions';
import { publishedTables } from './published-tables';

/** A typical week: an adult on the standard code, with no loans, who is in the pension. */
export function takeHomeExample(grossPence: number, payDate: PlainDate): Deductions {
  const scheme = { pensionMethod: 'reliefAtSource', postponementMonths: 0 } as const;
  const payday = paydayOn(payDate, publishedTables, scheme);
  return deductionsFor(
    payday,
    {
      dob: `${payday.taxYear - 30}-01-01`,
      starter: { kind: 'B', taxYear: payday.taxYear, p45: null },
      notice: null,
      notifiedPay: null,
      leftOn: null,
      isPaidAfterLeaving: false,
      isApprentice: false,
      studentLoanPlan: null,
      hasPostgraduateLoan: false,
      pensionStatus: 'member',
      pensionDate: payDate,
      pensionChoice: null,
      pensionChosenOn: null,
      paidIn: null,
      taxableToDatePence: 0,
      taxToDatePence: 0,
    },
    grossPence,
  );
}
