import { ageOn, type PlainDate } from './time/dates';

export const ageBands = ['all', 'under18', 'from18', 'from21'] as const;
export type AgeBand = (typeof ageBands)[number];

export const ageBandNames: Record<AgeBand, string> = {
  all: 'All ages',
  under18: 'Under 18',
  from18: '18 to 20',
  from21: '21 and over',
};

export interface MinimumWage {
  effectiveFrom: PlainDate;
  youthPence: number;
  youngAdultPence: number;
  adultPence: number;
}

export interface PayRate {
  roleId: string;
  band: AgeBand;
  effectiveFrom: PlainDate;
  basePayPence: number;
}

/** Both lists are newest first. */
export interface PayTables {
  minimumWages: MinimumWage[];
  rates: PayRate[];
}

export interface Earner {
  dob: PlainDate;
  /** A workspace employee's own rate. */
  ownPayPence: number | null;
}

export function bandOn(dob: PlainDate, date: PlainDate): AgeBand {
  const age = ageOn(dob, date);
  return age < 18 ? 'under18' : age < 21 ? 'from18' : 'from21';
}

/** For all ages, it is the highest band's. */
export function minimumWageOn(minimumWages: MinimumWage[], band: AgeBand, date: PlainDate): number {
  const wage = minimumWages.find((row) => row.effectiveFrom <= date) ?? minimumWages.at(-1);
  if (!wage) throw new Error('There is no minimum wage table');
  return band === 'under18'
    ? wage.youthPence
    : band === 'from18'
      ? wage.youngAdultPence
      : wage.adultPence;
}

/** The band's own rate wins over the one for all ages. */
export function rateInForce(
  rates: PayRate[],
  roleId: string,
  band: AgeBand,
  date: PlainDate,
): PayRate | undefined {
  let forAllAges: PayRate | undefined;
  for (const rate of rates) {
    if (rate.roleId !== roleId || rate.effectiveFrom > date) continue;
    if (rate.band === band) return rate;
    if (rate.band === 'all') forAllAges ??= rate;
  }
  return forAllAges;
}

/** Hourly pay before any uplift. It is always above the minimum wage. */
export function basePayFor(
  tables: PayTables,
  earner: Earner,
  roleId: string,
  date: PlainDate,
): number {
  const band = bandOn(earner.dob, date);
  const rate =
    earner.ownPayPence ?? rateInForce(tables.rates, roleId, band, date)?.basePayPence ?? 0;
  return Math.max(rate, minimumWageOn(tables.minimumWages, band, date) + 1);
}

export interface BookedPay {
  roleId: string;
  claimedPayPence: number;
  comparablePayPence: number | null;
  upliftPence: number;
}

/** A booked shift never pays less than it showed, and follows any rise since. */
export function bookedPayFor(
  tables: PayTables,
  earner: Earner,
  booked: BookedPay,
  date: PlainDate,
): number {
  const base = basePayFor(tables, earner, booked.roleId, date);
  return (
    Math.max(base, booked.claimedPayPence, booked.comparablePayPence ?? 0) + booked.upliftPence
  );
}

/** The first minimum wage, up to a date, that a rate does not exceed while it is in force. */
export function overtakingWage(
  { minimumWages, rates }: PayTables,
  rate: PayRate,
  from: PlainDate,
  until: PlainDate,
): { overtakenOn: PlainDate; minimumPence: number } | null {
  const start = rate.effectiveFrom > from ? rate.effectiveFrom : from;
  const rises = minimumWages.map((wage) => wage.effectiveFrom).filter((date) => date > start);
  for (const date of [start, ...rises.reverse()].filter((day) => day <= until)) {
    const minimumPence = minimumWageOn(minimumWages, rate.band, date);
    const inForce = rateInForce(rates, rate.roleId, rate.band, date) === rate;
    if (inForce && rate.basePayPence <= minimumPence) return { overtakenOn: date, minimumPence };
  }
  return null;
}
