import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotBitOf, slotEdges } from './availability';
import { ALL_SLOTS } from './search';
import { addMinutes, DAY } from './time/instants';

test('the edges of some slots take in exactly their times for a week, and every time after the last', () => {
  const quarterHours = (days: number) => fc.nat(days * 96).map((quarters) => quarters * 15);
  fc.assert(
    fc.property(fc.nat(ALL_SLOTS), quarterHours(365), quarterHours(20), (slots, start, later) => {
      const from = addMinutes('2027-01-01T00:00:00.000Z', start);
      const moment = addMinutes(from, later);
      const isInside = slotEdges(slots, from).filter((edge) => edge <= moment).length % 2 === 1;
      const isWanted = (slots & slotBitOf(moment)) !== 0;
      if (isWanted || later < 7 * DAY) expect(isInside).toBe(isWanted);
    }),
    { numRuns: 2000 },
  );
});
