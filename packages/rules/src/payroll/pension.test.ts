import { expect, test } from 'vitest';
import { paydayOn } from './deductions';
import { pensionFor, type Saver } from './pension';
import { publishedTables } from './published-tables';

const newcomer: Saver = {
  dob: '1990-05-05',
  leftOn: null,
  pensionStatus: 'none',
  pensionDate: null,
  pensionChoice: null,
  pensionChosenOn: null,
  paidIn: null,
};
const assess = (
  saver: Partial<Saver>,
  payDate: string,
  grossPence = 520_00,
  postponementMonths = 3,
) =>
  Object.values(
    pensionFor(
      paydayOn(payDate, publishedTables, { pensionMethod: 'reliefAtSource', postponementMonths }),
      { ...newcomer, ...saver },
      grossPence,
    ),
  );

test('passing the trigger enrols at once, or starts a postponement', () => {
  expect(assess({}, '2027-01-22', 192_00, 0)).toEqual(['none', null, 0, 0]);
  expect(assess({}, '2027-01-22', 192_01, 0)).toEqual(['member', '2027-01-22', 2_88, 2_16]);
  expect(assess({}, '2027-01-22')).toEqual(['postponed', '2027-04-22', 0, 0]);
});

test('a postponement ends on the first payday after it that passes the trigger', () => {
  const postponed = { pensionStatus: 'postponed', pensionDate: '2027-04-22' } as const;
  expect(assess(postponed, '2027-04-16')[0]).toBe('postponed');
  expect(assess(postponed, '2027-04-23', 100_00)[0]).toBe('postponed');
  expect(assess(postponed, '2027-04-23')).toEqual(['member', '2027-04-23', 16_00, 12_00]);
});

test('those under 22 or over State Pension age join only by asking, up to 74', () => {
  for (const dob of ['2005-06-16', '1955-01-01']) {
    expect(assess({ dob }, '2027-01-22', 520_00, 0)[0]).toBe('none');
    expect(assess({ dob, pensionChoice: 'in' }, '2027-01-22')[0]).toBe('member');
  }
  expect(assess({ dob: '1950-01-01', pensionChoice: 'in' }, '2027-01-22')[0]).toBe('none');
});

test('a member pays on the qualifying band alone', () => {
  const member = { pensionStatus: 'member', pensionDate: '2027-01-22' } as const;
  expect(assess(member, '2027-01-29', 100_00).slice(2)).toEqual([0, 0]);
  expect(assess(member, '2027-01-29', 2000_00).slice(2)).toEqual([33_88, 25_41]);
});

test('opting out refunds within a month, and only stops payments after it', () => {
  const leaver = (pensionChosenOn: string): Partial<Saver> => ({
    pensionStatus: 'member',
    pensionDate: '2027-01-22',
    pensionChoice: 'out',
    pensionChosenOn,
    paidIn: { pensionPence: 32_00, employerPensionPence: 24_00 },
  });
  expect(assess(leaver('2027-02-22'), '2027-02-26')).toEqual([
    'optedOut',
    '2027-02-22',
    -32_00,
    -24_00,
  ]);
  expect(assess(leaver('2027-02-23'), '2027-02-26')).toEqual(['optedOut', '2027-02-23', 0, 0]);
});

test('an opt-out lapses after three years', () => {
  const out = { pensionChoice: 'out', pensionChosenOn: '2027-02-01' } as const;
  const optedOut = { ...out, pensionStatus: 'optedOut', pensionDate: '2027-02-01' } as const;
  expect(assess(optedOut, '2030-01-25')[0]).toBe('optedOut');
  expect(assess(optedOut, '2030-02-01')[0]).toBe('member');
  expect(
    assess({ ...out, pensionStatus: 'member', pensionDate: '2030-02-01' }, '2030-02-08')[0],
  ).toBe('member');
});
