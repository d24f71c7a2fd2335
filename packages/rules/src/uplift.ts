import { divideRounded, HOLIDAY_BASIS_POINTS, payFor } from './money';

export const MAX_UPLIFT_PENCE = 1000;
const EMPLOYER_NI_PERCENT = 15;

/** What a rise in hourly pay adds to the all-inclusive rate: itself, its holiday pay and employer's National Insurance. */
export function chargeForPayRise(pence: number): number {
  return divideRounded(
    pence * (10_000 + HOLIDAY_BASIS_POINTS) * (100 + EMPLOYER_NI_PERCENT),
    10_000 * 100,
  );
}

/** What an uplift on this much work adds to the bill, before VAT. */
export function upliftCost(minutes: number, upliftPence: number): number {
  return payFor(minutes, chargeForPayRise(upliftPence));
}
