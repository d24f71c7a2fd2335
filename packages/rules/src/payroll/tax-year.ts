import { addDays, daysBetween, weekStartOf, type PlainDate } from '../time/dates';

export const taxRegimes = ['uk', 'scotland', 'wales'] as const;
export type TaxRegime = (typeof taxRegimes)[number];

export const studentLoanPlans = ['plan1', 'plan2', 'plan4', 'plan5'] as const;
export type StudentLoanPlan = (typeof studentLoanPlans)[number];

export const studentLoanNames: Record<StudentLoanPlan, string> = {
  plan1: 'Plan 1',
  plan2: 'Plan 2',
  plan4: 'Plan 4',
  plan5: 'Plan 5',
};

export interface TaxBand {
  /** A year's pay above the allowance. The top band has no limit. */
  upToPence: number | null;
  percent: number;
}

export interface TaxTable {
  /** The calendar year in which it starts, on 6 April. */
  year: number;
  /** The number in the standard tax code: 1257 for 1257L. */
  standardCode: number;
  bands: Record<TaxRegime, TaxBand[]>;
  /** Weekly thresholds. */
  nationalInsurance: {
    lowerLimitPence: number;
    secondaryThresholdPence: number;
    primaryThresholdPence: number;
    upperLimitPence: number;
    mainPercent: number;
    upperPercent: number;
    employerPercent: number;
  };
  /** Yearly thresholds. A plan without one is not collected. */
  loans: Record<StudentLoanPlan | 'postgraduate', number | null>;
  /** Weekly thresholds. */
  pension: { triggerPence: number; lowerPence: number; upperPence: number };
}

export function taxYearOf(payDate: PlainDate): number {
  return Number(payDate.slice(0, 4)) - (payDate.slice(5) < '04-06' ? 1 : 0);
}

export function taxYearStart(year: number): PlainDate {
  return `${year}-04-06`;
}

/** The first pay week whose payday, 11 days after its Monday, is in the tax year. */
export function firstPayWeekOf(year: number): PlainDate {
  return weekStartOf(addDays(taxYearStart(year), -5));
}

/** From 1 to 53. */
export function taxWeekOf(payDate: PlainDate): number {
  return Math.floor(daysBetween(taxYearStart(taxYearOf(payDate)), payDate) / 7) + 1;
}

/** `2026/27` */
export function formatTaxYear(year: number): string {
  return `${year}/${String(year + 1).slice(2)}`;
}

/** The year's own table or, until it has one, the last before it. Tables are newest first. */
export function tableFor(tables: TaxTable[], year: number): TaxTable {
  const table = tables.find((known) => known.year <= year) ?? tables.at(-1);
  if (!table) throw new Error('There is no tax table');
  return table;
}

/** A percentage in hundredths, so that sums stay in integers. */
export function basisPoints(percent: number): number {
  return Math.round(percent * 100);
}
