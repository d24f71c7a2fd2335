import fc from 'fast-check';
import { expect, test } from 'vitest';
import { referenceRows } from '../../../../test/reference-data';
import { leaveMinutesFor, spreadMinutes, statutoryLeaveMinutes } from './leave-time';
import { leaveYearName, leaveYearOf, reminderDue } from './leave-year';

test("the statutory figure matches the GOV.UK calculator's own cases", (context) => {
  const rows = referenceRows(context, 'hmrc/leave_hours.csv');
  expect(rows.length).toBeGreaterThan(0);
  for (const row of rows) {
    expect(statutoryLeaveMinutes(Number(row.hours_worked_in_pay_period) * 60)).toBe(
      Number(row.expected_leave_hours) * 60,
    );
  }
});

test.each([
  [0, 0],
  [4, 29],
  [4.25, 60],
  [10, 72],
  [36, 261],
  [48, 360],
  [84, 608],
])('%d hours earn %d minutes', (hours, minutes) =>
  expect(leaveMinutesFor(hours * 60)).toBe(minutes),
);

test('more work never earns less leave', () => {
  for (let minutes = 1; minutes <= 168 * 60; minutes++) {
    if (leaveMinutesFor(minutes) < leaveMinutesFor(minutes - 1)) expect.fail(`${minutes} minutes`);
  }
});

test('spreading time over days loses no minute', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20_000 }),
      fc.integer({ min: 1, max: 31 }),
      (minutes, days) => {
        const shares = spreadMinutes(minutes, days);
        expect(shares.reduce((a, b) => a + b)).toBe(minutes);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test.each([
  ['2027-03-31', 4, 1, '2026/27', '2027-03-31', 4],
  ['2027-04-01', 4, 1, '2027/28', '2028-03-31', undefined],
  ['2027-02-03', 4, 1, '2026/27', '2027-03-31', 8],
  ['2027-02-02', 4, 1, '2026/27', '2027-03-31', undefined],
  ['2028-02-29', 3, 1, '2027/28', '2028-02-29', 4],
  ['2027-01-01', 1, 1, '2027', '2027-12-31', undefined],
])(
  '%s, with a year from month %d day %d, is in %s',
  (date, startMonth, startDay, name, to, reminder) => {
    const year = leaveYearOf(date, { startMonth, startDay });
    expect([leaveYearName(year), year.to, reminderDue(date, year)]).toEqual([name, to, reminder]);
  },
);
