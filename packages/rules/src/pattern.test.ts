import fc from 'fast-check';
import { expect, test } from 'vitest';
import { personalWeekOf } from './eligibility/one-person';
import { datesOf, describeDays, EVERY_DAY, fallsOn, rotaLinesOf, shiftOn } from './pattern';
import { addDays } from './time/dates';
import { minutesBetween, ukDateOf, ukTimeOf } from './time/instants';

const nights = {
  from: '2027-02-01',
  startTime: '20:00',
  endTime: '08:00',
  breakMinutes: 0,
  until: null,
  skip: [],
};
const anyDate = fc.nat(800).map((days) => addDays('2026-01-01', days));
const anyDays = fc.oneof(
  fc.record({ from: anyDate, weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }) }),
  fc.record({
    from: anyDate,
    rotation: fc.record({
      on: fc.integer({ min: 1, max: 14 }),
      off: fc.integer({ min: 1, max: 14 }),
    }),
  }),
);

test('a rotation starts with its days on, and keeps its step over skipped dates', () => {
  const pattern = {
    ...nights,
    rotation: { on: 2, off: 3 },
    skip: ['2027-02-06'],
    until: '2027-02-11',
  };
  expect(datesOf(pattern, '2027-01-01', '2027-03-01')).toEqual([
    '2027-02-01',
    '2027-02-02',
    '2027-02-07',
    '2027-02-11',
  ]);
});

test('a night keeps its wall-clock times, and is an hour longer or shorter when the clocks change', () => {
  const hours = (date: string) => {
    const { startsAt, endsAt } = shiftOn(date, nights);
    return minutesBetween(startsAt, endsAt) / 60;
  };
  expect(['2026-10-24', '2026-10-25', '2027-03-27'].map(hours)).toEqual([13, 12, 11]);
  fc.assert(
    fc.property(anyDate, (date) => {
      const { startsAt, endsAt } = shiftOn(date, nights);
      expect([ukDateOf(startsAt), ukTimeOf(startsAt), ukTimeOf(endsAt)]).toEqual([
        date,
        '20:00',
        '08:00',
      ]);
    }),
  );
});

test('every shift of a pattern is on exactly one of its rota lines', () => {
  fc.assert(
    fc.property(anyDays, (days) => {
      const lines = rotaLinesOf(days);
      for (const date of datesOf({ ...nights, ...days }, days.from, addDays(days.from, 90)))
        expect(lines.filter((line) => fallsOn(line, date))).toHaveLength(1);
    }),
  );
});

test("a role's week is the whole pattern's, or one line's when nobody could work it all", () => {
  const days = { ...nights, startTime: '09:00', endTime: '17:00', breakMinutes: 30 };
  expect(personalWeekOf({ ...days, weekdays: [1, 2, 3, 4, 5] }, false) / 60).toBe(37.5);
  expect(personalWeekOf({ ...nights, rotation: { on: 4, off: 4 } }, false) / 60).toBe(42);
  expect(personalWeekOf({ ...nights, weekdays: EVERY_DAY }, true) / 60).toBe(42);
});

test.each([
  [{ weekdays: [1, 2, 3, 4, 5] }, 'Mon to Fri'],
  [{ weekdays: [7, 6] }, 'Sat, Sun'],
  [{ weekdays: [1, 3, 5] }, 'Mon, Wed, Fri'],
  [{ weekdays: EVERY_DAY }, 'Every day'],
  [{ rotation: { on: 4, off: 4 } }, '4 on, 4 off'],
])('%j reads as %s', (days, words) => expect(describeDays(days)).toBe(words));
