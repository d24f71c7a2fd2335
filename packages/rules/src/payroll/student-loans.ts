import type { TaxTable } from './tax-year';

export type Loan = keyof TaxTable['loans'];

export function loanPercent(loan: Loan): number {
  return loan === 'postgraduate' ? 6 : 9;
}

export function weeklyLoanThreshold(table: TaxTable, loan: Loan): number {
  return Math.floor((table.loans[loan] ?? Infinity) / 52);
}

/** A week's repayment, rounded down to a pound. */
export function loanRepayment(table: TaxTable, loan: Loan, grossPence: number): number {
  const abovePence = Math.max(grossPence - weeklyLoanThreshold(table, loan), 0);
  return Math.floor((abovePence * loanPercent(loan)) / 10_000) * 100;
}
