import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextStep, upliftFor, type Ladder } from './ladder';
import { addDays } from './time/dates';
import { addMinutes, DAY, minutesBetween, ukInstant } from './time/instants';
import { tripRuns } from './trip-runs';

const POSTED = ukInstant('2027-01-04', '09:00');

test('with two hours or more, every step is taken in order before the gap, and pay stays within the cap', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 120, max: 365 * DAY }),
      fc.integer({ min: 0, max: 1000 }),
      (minutesAhead, upliftCapPence) => {
        const gapAt = addMinutes(POSTED, minutesAhead);
        const ladder: Ladder = { step: null, stepAt: null, upliftCapPence, favouritesUntil: null };
        const uplifts = [];
        for (let next; (next = nextStep(ladder, gapAt, ladder.stepAt ?? POSTED));) {
          expect(next.dueAt < gapAt).toBe(true);
          if (ladder.stepAt)
            expect(minutesBetween(ladder.stepAt, next.dueAt)).toBeGreaterThanOrEqual(10);
          Object.assign(ladder, { step: next.step, stepAt: next.dueAt });
          uplifts.push(upliftFor(ladder, gapAt, next.dueAt));
        }
        const paid = upliftCapPence ? [Math.ceil(upliftCapPence / 2), upliftCapPence] : [];
        expect(uplifts).toEqual([0, 0, 0, ...paid, upliftCapPence]);
      },
    ),
  );
});

test('nobody else is told while favourites have first refusal', () => {
  const favouritesUntil = addMinutes(POSTED, 4 * DAY);
  const ladder: Ladder = { step: 'favourites', stepAt: POSTED, upliftCapPence: 0, favouritesUntil };
  expect(nextStep(ladder, addMinutes(POSTED, 10 * DAY), POSTED)).toEqual({
    step: 'nearby',
    dueAt: favouritesUntil,
  });
});

test('a night that the clocks shorten is no part of a trip', () => {
  const gaps = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
    startsAt: ukInstant(addDays('2027-03-25', day), '20:00'),
    endsAt: ukInstant(addDays('2027-03-26', day), '08:00'),
    breakMinutes: 0,
    placesLeft: 7 - day,
  }));
  expect(tripRuns(gaps, 4, POSTED)).toMatchObject([
    { startDate: '2027-03-28', startTime: '20:00', places: 1 },
  ]);
  expect(tripRuns(gaps, 7, POSTED)).toEqual([]);
});
