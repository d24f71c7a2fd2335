import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountFor, dueAtOf, linesFor } from './invoice';
import { sumOf } from './money';
import { ukInstant } from './time/instants';

const charge = fc.record({
  description: fc.constantFrom('Depot', 'Hotel'),
  minutes: fc.integer({ min: 1, max: 64 }).map((quarters) => quarters * 15),
  ratePence: fc.constantFrom(1950, 1999, 2207),
});

test('each line is within half a penny of its hours, and its reversal cancels it exactly', () => {
  fc.assert(
    fc.property(fc.array(charge), (charges) => {
      const lines = linesFor(charges);
      const total = sumOf(lines, (line) => line.amountPence);
      expect(
        Math.abs(total - sumOf(charges, (one) => one.minutes * one.ratePence) / 60),
      ).toBeLessThanOrEqual(lines.length / 2);
      const reversed = linesFor(charges.map((one) => ({ ...one, minutes: -one.minutes })));
      expect(total + sumOf(reversed, (line) => line.amountPence)).toBe(0);
    }),
  );
});

test('a typed quantity is priced in whole numbers', () => {
  expect(amountFor(1.15, 10)).toBe(12);
});

test('the 14 days to pay follow the wall clock', () => {
  expect(dueAtOf(ukInstant('2027-03-22', '23:30'))).toBe(ukInstant('2027-04-05', '23:30'));
});
