/** Holiday accrues at 12.07%, held in hundredths of a percent so that sums stay in integers. */
export const HOLIDAY_BASIS_POINTS = 1207;

/** Integer division that rounds a half away from zero, so a reversal mirrors its original. */
export function divideRounded(numerator: number, denominator: number): number {
  const size = Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator));
  return numerator < 0 && size > 0 ? -size : size;
}

export function payFor(minutes: number, hourlyPence: number): number {
  return divideRounded(minutes * hourlyPence, 60);
}

export function holidayPayFor(minutes: number, hourlyPence: number): number {
  return divideRounded(minutes * hourlyPence * HOLIDAY_BASIS_POINTS, 60 * 10_000);
}

export function earningsFor(
  minutes: number,
  hourlyPence: number,
): { grossPence: number; holidayPence: number } {
  return {
    grossPence: payFor(minutes, hourlyPence),
    holidayPence: holidayPayFor(minutes, hourlyPence),
  };
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}
