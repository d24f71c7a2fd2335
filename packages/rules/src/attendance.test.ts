import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extraMinutes, scheduledMinutes, timeWithinSchedule, workedTime } from './attendance';
import { addMinutes, minutesBetween } from './time/instants';

const startsAt = '2026-10-24T19:00:00.000Z';
const minutes = (min: number, max: number) => fc.integer({ min, max });

const attendances = fc
  .tuple(minutes(60, 960), minutes(0, 30), minutes(-30, 59), minutes(0, 1300), fc.boolean())
  .map(([length, breakMinutes, arrival, stay, startedEarly]) => ({
    shift: { startsAt, endsAt: addMinutes(startsAt, length), breakMinutes },
    clocked: {
      checkInAt: addMinutes(startsAt, arrival),
      checkOutAt: addMinutes(startsAt, arrival + stay),
      startedEarly,
      finishedAt: null,
    },
  }));

test('paid time is the nearest quarter hour to the real time, and stops two hours after the end', () => {
  fc.assert(
    fc.property(attendances, ({ shift, clocked }) => {
      const { paidMinutes, realMinutes, countedTo } = workedTime(shift, clocked);
      expect(paidMinutes % 15).toBe(0);
      expect(Math.abs(paidMinutes - realMinutes)).toBeLessThanOrEqual(7);
      expect(realMinutes).toBeGreaterThanOrEqual(0);
      expect(minutesBetween(shift.endsAt, countedTo)).toBeLessThanOrEqual(120);
    }),
  );
});

test('the time within the schedule and the extra time make up all that was counted', () => {
  fc.assert(
    fc.property(attendances, ({ shift, clocked }) => {
      const all = workedTime(shift, clocked);
      const within = timeWithinSchedule(shift, clocked);
      expect(minutesBetween(within.countedFrom, within.countedTo) + extraMinutes(shift, all)).toBe(
        minutesBetween(all.countedFrom, all.countedTo),
      );
      expect(within.realMinutes).toBeLessThanOrEqual(scheduledMinutes(shift));
    }),
  );
});
