import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/dates';
import { addMinutes, minutesBetween, parseInstant } from '../time/instants';
import { checkShift, checkShifts } from './check';
import { timesToKeepClear } from './keep-clear';

const attempt = { now: '2026-01-01T00:00:00.000Z' };
let made = 0;

function shift(start, hours, details = {}) {
  const startsAt = parseInstant(start);
  const endsAt = addMinutes(startsAt, hours * 60);
  return {
    shiftId: `shift${++made}`,
    requestId: `request${made}`,
    providerId: 'provider',
    startsAt,
    endsAt,
    blocksUntil: endsAt,
    breakMinutes: 0,
    tripDays: null,
    compensatoryRest: false,
    cancelled: false,
    placesLeft: 1,
    qualifications: [],
    favouritesUntil: null,
    ...details,
  };
}

function worker(details = {}) {
  return {
    status: 'active',
    dob: '1990-01-01',
    rtwExpiresOn: null,
    weeklyCapMinutes: null,
    optedOut: true,
    firstWorkAt: null,
    qualifications: [],
    standings: {},
    bookings: [],
    leaveDates: [],
    ...details,
  };
}

const daily = (first, days, time, hours, details = {}) =>
  Array.from({ length: days }, (_, day) => shift(`${addDays(first, day)}T${time}`, hours, details));
const verdict = (details, wanted) => checkShift(worker(details), wanted, attempt)?.code ?? 'yes';

test.each([
  ['ends as it starts', '05:00', 4, 'yes'],
  ['starts as it ends', '17:00', 5, 'yes'],
  ['overlaps its start', '06:00', 4, 'overlap'],
  ['overlaps its end', '16:00', 4, 'overlap'],
  ['lies inside it', '10:00', 2, 'overlap'],
  ['surrounds it', '08:00', 10, 'overlap'],
  ['stretches the day past 13 hours', '18:00', 4.25, 'daily_rest'],
])('a shift that %s, beside 09:00–17:00', (_, time, hours, expected) => {
  expect(
    verdict({ bookings: [shift('2027-02-01T09:00', 8)] }, shift(`2027-02-01T${time}`, hours)),
  ).toBe(expected);
});

test('right to work and qualifications must hold on the date, and come before a full shift', () => {
  const wanted = shift('2027-02-01T22:00', 8, { qualifications: ['dbs-enhanced'] });
  const holding = (expiresOn) => ({ qualifications: [{ code: 'dbs-enhanced', expiresOn }] });
  expect(verdict(holding('2027-02-01'), wanted)).toBe('yes');
  expect(verdict(holding('2027-01-31'), wanted)).toBe('qualification');
  expect(verdict({}, { ...wanted, placesLeft: 0 })).toBe('qualification');
  expect(verdict({ ...holding(null), rtwExpiresOn: '2027-01-31' }, wanted)).toBe('right_to_work');
  expect(verdict({ ...holding(null), leaveDates: ['2027-02-02'] }, wanted)).toBe('on_leave');
});

test('daily rest is 11 hours on the wall clock, or 8 with compensatory rest', () => {
  const evening = shift('2027-03-27T12:00', 8);
  expect(verdict({ bookings: [evening] }, shift('2027-03-28T07:00', 8))).toBe('yes');
  expect(verdict({ bookings: [evening] }, shift('2027-03-28T06:45', 8))).toBe('daily_rest');
  const care = { compensatoryRest: true };
  expect(verdict({ bookings: [{ ...evening, ...care }] }, shift('2027-03-28T04:00', 8, care))).toBe(
    'yes',
  );
  expect(verdict({}, shift('2027-02-01T06:00', 16))).toBe('yes');
});

test('a fortnight needs two days of rest, and a 7-day trip a day on each side', () => {
  expect(
    verdict({ bookings: daily('2027-02-01', 12, '09:00', 4) }, shift('2027-02-13T09:00', 4)),
  ).toBe('yes');
  expect(
    verdict({ bookings: daily('2027-02-01', 15, '09:00', 4) }, shift('2027-02-16T09:00', 4)),
  ).toBe('weekly_rest');
  const bookings = daily('2027-02-01', 7, '07:00', 12, { tripDays: 7, requestId: 'trip' });
  expect(verdict({ bookings }, shift('2027-02-08T18:00', 4))).toBe('weekly_rest');
  expect(verdict({ bookings }, shift('2027-02-08T19:00', 4))).toBe('yes');
});

test('an average above 48 hours since starting needs the opt-out', () => {
  const fullWeek = { optedOut: false, bookings: daily('2027-02-01', 4, '07:00', 12) };
  const extra = shift('2027-02-06T09:00', 4);
  expect(verdict(fullWeek, extra)).toBe('opt_out_needed');
  expect(verdict({ ...fullWeek, firstWorkAt: '2026-06-01T09:00:00.000Z' }, extra)).toBe('yes');
  expect(verdict({ ...fullWeek, optedOut: true }, extra)).toBe('yes');
});

test("a visa's cap holds for each Monday-to-Sunday week", () => {
  const student = { weeklyCapMinutes: 20 * 60, bookings: daily('2027-02-01', 2, '09:00', 8) };
  expect(verdict(student, shift('2027-02-07T09:00', 4))).toBe('yes');
  expect(verdict(student, shift('2027-02-07T09:00', 5))).toBe('visa_hours');
  expect(verdict(student, shift('2027-02-08T09:00', 8))).toBe('yes');
});

test('a 17-year-old has shorter days, no nights and no trips', () => {
  const dob = '2009-06-01';
  expect(verdict({ dob }, shift('2027-02-01T14:00', 8))).toBe('yes');
  for (const wanted of [
    shift('2027-02-01T15:00', 8),
    shift('2027-02-01T05:30', 4),
    shift('2027-02-01T08:00', 9),
    shift('2027-02-01T08:00', 8, { tripDays: 3 }),
  ]) {
    expect(verdict({ dob }, wanted)).toBe('young_worker');
  }
  expect(
    verdict({ dob, bookings: daily('2027-02-01', 5, '09:00', 8) }, shift('2027-02-06T09:00', 1)),
  ).toBe('young_worker');
  expect(verdict({ dob }, shift('2027-06-01T22:00', 8))).toBe('yes');
});

test('in whatever order shifts are claimed, those accepted never overlap or make a day over 13 hours', () => {
  const anyShift = fc
    .tuple(fc.nat(10 * 24), fc.integer({ min: 1, max: 13 }))
    .map(([hour, hours]) => shift(addMinutes('2027-02-01T00:00:00.000Z', hour * 60), hours));
  fc.assert(
    fc.property(fc.array(anyShift, { maxLength: 30, size: 'max' }), (shifts) => {
      const refusals = checkShifts(worker(), shifts, attempt);
      const diary = shifts
        .filter((_, index) => !refusals[index])
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
      let dayStart = diary[0]?.startsAt;
      diary.slice(1).forEach((next, index) => {
        const rest = minutesBetween(diary[index].endsAt, next.startsAt);
        expect(rest).toBeGreaterThanOrEqual(0);
        if (rest >= 11 * 60) dayStart = next.startsAt;
        expect(minutesBetween(dayStart, next.endsAt)).toBeLessThanOrEqual(13 * 60);
      });
    }),
  );
});

test.each(['2027-02-01', '2027-03-26', '2027-10-29'])(
  'from %s, every shift that overlaps a time to keep clear is refused',
  (date) => {
    const anyShift = fc
      .tuple(fc.nat(4 * 48), fc.integer({ min: 1, max: 26 }), fc.boolean())
      .map(([start, length, compensatoryRest]) =>
        shift(addMinutes(`${date}T00:00:00.000Z`, start * 30), length / 2, { compensatoryRest }),
      );
    const booked = fc
      .array(anyShift, { maxLength: 4 })
      .map((shifts) => shifts.filter((_, at) => !checkShifts(worker(), shifts, attempt)[at]));
    const leave = fc.subarray([addDays(date, 2)]);
    const born = fc.constantFrom('1990-01-01', '2010-06-01');
    fc.assert(
      fc.property(booked, leave, born, anyShift, (bookings, leaveDates, dob, wanted) => {
        const details = { bookings, leaveDates, dob };
        fc.pre(
          timesToKeepClear(worker(details), attempt.now).some(
            ([from, until]) => wanted.startsAt < until && from < wanted.endsAt,
          ),
        );
        expect(verdict(details, wanted)).not.toBe('yes');
      }),
      { numRuns: 2000 },
    );
  },
);
