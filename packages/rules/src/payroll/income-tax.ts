import { meaningOf, type TaxBasis, type TaxCode } from './tax-code';
import { basisPoints, type TaxBand, type TaxTable } from './tax-year';

// HMRC's routine works to four places of a pound, and drops what lies beyond. A "unit" here is
// that fourth place, so whole pounds times a rate in basis points is already in units.
const UNITS_PER_PENNY = 100;
const UNITS_PER_POUND = 10_000;
const WEEKS = 52;

// HMRC's tables stop at code 500. A higher code adds this much for each further 500.
const WEEKLY_PENCE_PER_500 = 9616;

export interface TaxablePay extends TaxBasis {
  taxWeek: number;
  taxablePence: number;
  /** Earlier in the tax year, any P45's figures included. */
  previousPayPence: number;
  previousTaxPence: number;
}

/** A week's tax-free pay for a code's number: £241.92 for 1257. Negative for a K code. */
export function weeklyAllowancePence(codeNumber: number): number {
  if (codeNumber === 0) return 0;
  const size = Math.abs(codeNumber);
  const fiveHundreds = Math.floor((size - 1) / 500);
  const yearlyPounds = 10 * (size - 500 * fiveHundreds) + 9;
  const pence = Math.ceil(Math.floor((yearlyPounds * UNITS_PER_POUND) / WEEKS) / UNITS_PER_PENNY);
  return Math.sign(codeNumber) * (pence + WEEKLY_PENCE_PER_500 * fiveHundreds);
}

function bandedUnits(bands: TaxBand[], pence: number, weeks: number): number {
  const toDate = (yearlyUnits: number): number => Math.floor((yearlyUnits * weeks) / WEEKS);
  let [belowPence, taxBelowUnits] = [0, 0];
  for (const { upToPence, percent } of bands) {
    const rate = basisPoints(percent);
    const limitPounds = Math.ceil(toDate((upToPence ?? 0) * UNITS_PER_PENNY) / UNITS_PER_POUND);
    if (upToPence === null || pence <= limitPounds * 100) {
      const inBand =
        Math.floor(pence / 100) * UNITS_PER_POUND - toDate(belowPence * UNITS_PER_PENNY);
      return toDate(taxBelowUnits) + Math.floor((inBand * rate) / UNITS_PER_POUND);
    }
    taxBelowUnits += ((upToPence - belowPence) * rate) / 100;
    belowPence = upToPence;
  }
  throw new Error('The top tax band must have no limit');
}

export function flatPercent(table: TaxTable, code: TaxCode & { kind: 'flat' }): number {
  const bands = table.bands[code.regime];
  // Scotland has a starter band below its basic rate.
  const basic = code.regime === 'scotland' ? 1 : 0;
  return bands[Math.min(basic + code.stepsAboveBasic, bands.length - 1)]?.percent ?? 0;
}

function unitsToDate(table: TaxTable, code: TaxCode, payPence: number, weeks: number): number {
  if (code.kind === 'none') return 0;
  if (code.kind === 'flat')
    return Math.floor(payPence / 100) * basisPoints(flatPercent(table, code));
  const taxedPence = payPence - weeks * weeklyAllowancePence(code.number);
  return taxedPence > 0 ? bandedUnits(table.bands[code.regime], taxedPence, weeks) : 0;
}

export function isCumulative({ week1, taxWeek }: Pick<TaxablePay, 'week1' | 'taxWeek'>): boolean {
  return !week1 && taxWeek <= WEEKS;
}

/** A week's PAYE. It is negative for a refund, and never more than half the week's pay. */
export function incomeTax(table: TaxTable, pay: TaxablePay): number {
  const code = meaningOf(pay.taxCode);
  const taxOn = (pence: number, weeks: number): number =>
    Math.floor(unitsToDate(table, code, pence, weeks) / UNITS_PER_PENNY);
  const duePence = isCumulative(pay)
    ? taxOn(pay.previousPayPence + pay.taxablePence, pay.taxWeek) - pay.previousTaxPence
    : taxOn(pay.taxablePence, 1);
  return Math.min(duePence, Math.floor(pay.taxablePence / 2));
}
