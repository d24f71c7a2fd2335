import { addMonths, ageOn, type PlainDate } from '../time/dates';
import { basisPoints, type TaxTable } from './tax-year';

export const niCategories = ['A', 'M', 'H', 'C'] as const;
export type NiCategory = (typeof niCategories)[number];

export const niCategoryNames: Record<NiCategory, string> = {
  A: 'standard',
  M: 'under 21',
  H: 'apprentice under 25',
  C: 'over State Pension age',
};

export interface NationalInsurance {
  employeeNiPence: number;
  employerNiPence: number;
  /** The earnings that a Full Payment Submission reports, by band. */
  atLowerLimitPence: number;
  toThresholdPence: number;
  toUpperLimitPence: number;
}

/** The age rises from 66 to 67 by a month for each month of birth from 6 April 1960. */
export function isOverStatePensionAge(dob: PlainDate, date: PlainDate): boolean {
  const age = ageOn(dob, date);
  if (age !== 66) return age > 66;
  const [year = 0, month = 0, day = 0] = dob.split('-').map(Number);
  const extraMonths = (year - 1960) * 12 + month - (day < 6 ? 4 : 3);
  return date >= addMonths(dob, 66 * 12 + Math.min(Math.max(extraMonths, 0), 12));
}

export function niCategoryOn(
  dob: PlainDate,
  isApprentice: boolean,
  payDate: PlainDate,
): NiCategory {
  if (isOverStatePensionAge(dob, payDate)) return 'C';
  const age = ageOn(dob, payDate);
  if (isApprentice && age < 25) return 'H';
  return age < 21 ? 'M' : 'A';
}

/** HMRC looks only at the first digit after the penny, and rounds a five down. */
function contributionOn(pence: number, percent: number): number {
  const tenths = Math.floor((pence * basisPoints(percent)) / 1000);
  return Math.floor((tenths + 4) / 10);
}

/** Class 1 contributions on one week's pay, by the exact percentage method. */
export function nationalInsurance(
  { nationalInsurance: rates }: TaxTable,
  category: NiCategory,
  grossPence: number,
): NationalInsurance {
  const { lowerLimitPence, primaryThresholdPence, secondaryThresholdPence, upperLimitPence } =
    rates;
  const between = (from: number, to: number): number =>
    Math.max(Math.min(grossPence, to) - from, 0);
  const toUpperLimitPence = between(primaryThresholdPence, upperLimitPence);
  const abovePence = between(upperLimitPence, Infinity);
  const hasEmployerRelief = category === 'M' || category === 'H';
  const employerBandPence = hasEmployerRelief
    ? 0
    : between(secondaryThresholdPence, upperLimitPence);
  return {
    employeeNiPence:
      category === 'C'
        ? 0
        : contributionOn(toUpperLimitPence, rates.mainPercent) +
          contributionOn(abovePence, rates.upperPercent),
    employerNiPence:
      contributionOn(employerBandPence, rates.employerPercent) +
      contributionOn(abovePence, rates.employerPercent),
    atLowerLimitPence: grossPence >= lowerLimitPence ? lowerLimitPence : 0,
    toThresholdPence: between(lowerLimitPence, primaryThresholdPence),
    toUpperLimitPence,
  };
}
