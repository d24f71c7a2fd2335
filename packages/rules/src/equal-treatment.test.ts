import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runClock } from './equal-treatment';
import { addDays } from './time/dates';

// Day 0 is a Wednesday.
const day = (count: number) => addDays('2027-01-06', count);
const away = (reason, first: number, last: number) => ({
  reason,
  firstDate: day(first),
  lastDate: day(last),
});
const weekOnLast = (days: number[], ...breaks) =>
  runClock(days.map(day), breaks).get(day(days.at(-1)))?.weeks;

test('any work in a week counts, and weeks run from the first day worked', () => {
  expect(weekOnLast([0, 1, 6])).toBe(1);
  expect(weekOnLast([0, 7])).toBe(2);
  expect(weekOnLast(Array.from({ length: 13 }, (_, week) => week * 7))).toBe(13);
});

test('a gap of six weeks pauses the clock, and a day more resets it', () => {
  expect(weekOnLast([0, 7, 50])).toBe(3);
  expect(weekOnLast([0, 7, 51])).toBe(1);
});

test.each(['sick', 'jury', 'leave', 'shutdown', 'strike'])(
  '%s does not count towards a gap',
  (reason) => {
    expect(weekOnLast([0, 7, 100], away(reason, 8, 57))).toBe(3);
    expect(weekOnLast([0, 7, 100], away(reason, 8, 56))).toBe(1);
  },
);

test('sickness pauses the clock for 28 weeks at most', () => {
  expect(weekOnLast([0, 239], away('sick', 1, 238))).toBe(2);
  expect(weekOnLast([0, 240], away('sick', 1, 239))).toBe(1);
});

test('family leave keeps a clock running, but starts none', () => {
  expect(weekOnLast([0, 91], away('family', 1, 90))).toBe(14);
  expect(weekOnLast([91], away('family', 1, 90))).toBe(1);
});

test('weeks through another agency count', () => {
  expect(weekOnLast([70], away('otherAgency', 0, 62))).toBe(10);
});

test('with no gap over six weeks, the clock is the number of different weeks worked', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 43 })), (steps) => {
      const days = steps.reduce((all, step) => [...all, all.at(-1) + step], [0]);
      expect(weekOnLast(days)).toBe(new Set(days.map((count) => Math.floor(count / 7))).size);
    }),
  );
});
