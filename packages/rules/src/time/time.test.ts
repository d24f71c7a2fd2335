import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { referenceFile } from '../../../../test/reference-data';
import { formatDayTime, formatDuration, formatHours, formatPence } from '../format';
import { holidayPayFor, payFor } from '../money';
import { addDays, ageOn, isPlainDate, weekStartOf } from './dates';
import { parseInstant, ukDateOf, ukInstant, ukTimeOf } from './instants';
import { paydayOf, regularPaydayOf } from './payday';

test("UK dates and times match the system's Europe/London", () => {
  const london = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/London',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const range = { min: new Date('1996-01-01'), max: new Date('2040-01-01'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), (moment) => {
      const instant = moment.toISOString();
      expect(`${ukDateOf(instant)} ${ukTimeOf(instant)}`).toBe(london.format(moment));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['2027-02-01T20:00', '2027-02-01T20:00:00.000Z'],
  ['2027-07-01T20:00:59', '2027-07-01T19:00:00.000Z'],
  ['2027-07-01T20:00+02:00', '2027-07-01T18:00:00.000Z'],
  ['2026-10-25T01:30', '2026-10-25T00:30:00.000Z'],
  ['2027-03-28T01:30', '2027-03-28T01:30:00.000Z'],
  ['2027-02-31T20:00', null],
  ['2027-02-01', null],
])('%s is read as %s', (text, instant) => expect(parseInstant(text)).toBe(instant));

test('weeks start on Monday, and ages change on the birthday', () => {
  expect(weekStartOf('2027-01-03')).toBe('2026-12-28');
  expect(weekStartOf('2027-01-04')).toBe('2027-01-04');
  expect([ageOn('2005-06-16', '2026-06-15'), ageOn('2005-06-16', '2026-06-16')]).toEqual([20, 21]);
  expect([isPlainDate('2028-02-29'), isPlainDate('2027-02-29')]).toEqual([true, false]);
});

test('the week of 14 December 2026 is paid on the 24th and taxed on the 25th', () => {
  expect([paydayOf('2026-12-14'), regularPaydayOf('2026-12-14')]).toEqual([
    '2026-12-24',
    '2026-12-25',
  ]);
});

test("paydays avoid exactly GOV.UK's bank holidays", (context) => {
  const { events } = JSON.parse(readFileSync(referenceFile(context, 'bank-holidays.json'), 'utf8'))[
    'england-and-wales'
  ];
  const holidays = new Set(events.map((event) => event.date));
  for (let week = '2024-01-01'; week < '2028-12-01'; week = addDays(week, 7)) {
    let expected = regularPaydayOf(week);
    while (holidays.has(expected)) expected = addDays(expected, -1);
    expect(paydayOf(week)).toBe(expected);
  }
});

test('money rounds half up, once, and is written the UK way', () => {
  expect(payFor(435, 1274)).toBe(9237);
  expect([payFor(600, 1200), holidayPayFor(600, 1200)]).toEqual([12000, 1448]);
  expect([formatPence(104000000), formatPence(-268)]).toEqual(['£1,040,000.00', '−£2.68']);
  expect([formatHours(4869135), formatDuration(60075)]).toEqual(['81,152.25 h', '1,001 h 15 min']);
  expect([formatDuration(348), formatDuration(0), formatDuration(45)]).toEqual([
    '5 h 48 min',
    '0 h',
    '45 min',
  ]);
  expect(formatDayTime(ukInstant('2027-09-01', '20:00'))).toBe('Wed 1 Sep, 20:00');
});
