import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { holidayPayFor, payFor, sumOf } from '../money';
import { addDays } from '../time/dates';
import type { Nation } from '../vocabulary';
import type { Absence } from './absence';
import { accrueWork } from './accrual';
import { availableIn, freeMinutesIn, type Books } from './books';
import { correct } from './correction';
import { rollForward } from './roll-forward';
import { runHoliday, type Owed } from './weekly-run';

/** One worker, living a week at a time. */
function career(nation: Nation = 'england') {
  const books: Books = {
    rolledUp: false,
    balance: { pence: 0, minutes: 0, prepaidMinutes: 0 },
    reserved: { minutes: 0, prepaidMinutes: 0 },
    weeks: [],
    entries: [],
  };
  const sheets: { weekStart: string; minutes: number; rate: number }[] = [];
  const absences: Absence[] = [];
  let leave: Owed['leave'] = [];
  let weekStart = '2025-01-06';

  function setMinutes(sheet: (typeof sheets)[number], minutes: number) {
    accrueWork(books, {
      timesheetId: 't',
      weekStart: sheet.weekStart,
      paidMinutes: minutes - sheet.minutes,
      realMinutes: minutes - sheet.minutes,
      grossPence: payFor(minutes, sheet.rate) - payFor(sheet.minutes, sheet.rate),
      holidayPence: holidayPayFor(minutes, sheet.rate) - holidayPayFor(sheet.minutes, sheet.rate),
      isCorrection: sheet.minutes > 0,
      timesheetMinutes: minutes,
      basePayPence: sheet.rate,
    });
    sheet.minutes = minutes;
  }
  const life = {
    books,
    sheets,
    setMinutes,
    week: () => weekStart,
    work(hours: number, rate: number) {
      sheets.push({ weekStart, minutes: 0, rate });
      setMinutes(sheets.at(-1)!, hours * 60);
    },
    book(minutes: number, prepaid = false) {
      leave.push({ leaveId: 'l', minutes, prepaid });
      books.reserved[prepaid ? 'prepaidMinutes' : 'minutes'] += minutes;
    },
    fallIll(days: number) {
      absences.push({
        id: 'a',
        startsOn: weekStart,
        endsOn: addDays(weekStart, days - 1),
        accruedThrough: null,
      });
    },
    run({ bonusPence = 0, isLeaver = false } = {}) {
      const history = {
        nation,
        weeks: [],
        firstWeek: books.weeks[0]?.weekStart ?? null,
        absences,
        fallbackHourlyPence: 1272,
      };
      const extras = bonusPence
        ? [{ weekStart, kind: 'adjustment' as const, pence: bonusPence }]
        : [];
      const result = runHoliday(books, weekStart, extras, { leave, absences, isLeaver, history });
      const sunday = addDays(weekStart, 6);
      for (const absence of absences)
        absence.accruedThrough = absence.endsOn! < sunday ? absence.endsOn : sunday;
      leave = [];
      books.reserved = { minutes: 0, prepaidMinutes: 0 };
      weekStart = addDays(weekStart, 7);
      return result;
    },
    workWeeks(count: number, hours: number, rate: number) {
      for (let week = 0; week < count; week++) {
        life.work(hours, rate);
        life.run();
      }
    },
    take(hours: number) {
      life.book(hours * 60);
      return life.run().paidPence;
    },
  };
  return life;
}

describe('where 12.07% alone would pay less than the law', () => {
  test.each([
    [48, 6, 7800],
    [30, 4, 5200],
    [4.25, 1, 1300],
  ])('a week of %d hours rounds up to %d hours of leave', (worked, hours, statute) => {
    const life = career();
    life.workWeeks(1, worked, 1300);
    expect(life.take(hours)).toBe(statute);
  });

  test('the first leave after a rise', () => {
    const life = career();
    life.workWeeks(20, 25, 1300);
    life.workWeeks(20, 25, 1500);
    expect(life.take(60)).toBeGreaterThanOrEqual(84_000);
  });

  test('leave carried over from before a rise', () => {
    const life = career();
    life.workWeeks(26, 25, 1300);
    life.workWeeks(52, 25, 1500);
    expect(life.take(78)).toBe(117_000);
  });

  test('leave after a move to a lower rate', () => {
    const life = career();
    life.workWeeks(20, 25, 1500);
    expect(life.take(60)).toBeGreaterThanOrEqual(90_000);
    life.workWeeks(20, 25, 1300);
    expect(life.take(60)).toBe(84_000);
  });

  test('a premium paid outside the timesheet', () => {
    const life = career();
    life.work(25, 1300);
    expect(life.run({ bonusPence: 10_000 })).toMatchObject({
      extraAccruedPence: 1207,
      balancePence: 3923 + 1207,
    });
  });

  test('two weeks off sick', () => {
    const life = career();
    life.workWeeks(8, 25, 1300);
    const before = { ...life.books.balance };
    life.fallIll(14);
    life.run();
    life.run();
    expect(life.books.balance.minutes - before.minutes).toBe(362);
    expect(life.books.balance.pence - before.pence).toBe(7844);
  });
});

describe('average hourly pay', () => {
  test.each([
    ['england', 1400],
    ['northernIreland', 1500],
  ] as const)('in %s is %d pence after a rise 12 weeks ago', (nation, pence) => {
    const life = career(nation);
    life.workWeeks(12, 30, 1300);
    life.workWeeks(12, 30, 1500);
    expect(life.take(1)).toBe(pence);
  });

  test.each([
    [102, 2000],
    [103, 1811],
  ])('after %d weeks without work pays %d pence', (gap, pence) => {
    const life = career();
    life.workWeeks(1, 30, 2000);
    for (let week = 0; week < gap; week++) life.run();
    expect(life.take(1)).toBe(pence);
  });
});

test("weeks without work lower a sick worker's average, and earlier sickness does not", () => {
  const life = career();
  life.workWeeks(1, 40, 1300);
  life.fallIll(7);
  expect(life.run().extraAccruedPence).toBe(6500);
  life.run();
  life.fallIll(7);
  expect(life.run().extraAccruedPence).toBe(payFor(145, 1300));
});

test('a correction and its reversal leave the balance as it was', () => {
  const life = career();
  life.workWeeks(1, 48, 1300);
  life.take(6);
  life.setMinutes(life.sheets[0]!, 24 * 60);
  expect(life.books.entries.at(-1)).toMatchObject({ kind: 'writeOff', pence: 3766, minutes: 180 });
  life.setMinutes(life.sheets[0]!, 48 * 60);
  expect(life.books.balance).toEqual({ pence: 0, minutes: 0, prepaidMinutes: 0 });
});

const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn: number) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: oneIn - 1 }, { arbitrary: value, weight: 1 });
const quarters = fc.integer({ min: 1, max: 48 });
const randomWeek = fc.record({
  shifts: fc.array(quarters, { maxLength: 4 }),
  newRate: sometimes(fc.integer({ min: 1272, max: 3000 }), 12),
  gapWeeks: sometimes(fc.integer({ min: 1, max: 30 }), 40),
  leaveShare: sometimes(fc.constantFrom(0.05, 0.3, 0.7, 1), 4),
  recount: sometimes(fc.record({ back: fc.nat(8), quarters: fc.nat(48) }), 5),
  correction: sometimes(
    fc.record({
      pence: fc.integer({ min: -30_000, max: 9000 }),
      minutes: fc.integer({ min: -1500, max: 400 }),
    }),
    25,
  ),
  sickDays: sometimes(fc.integer({ min: 1, max: 7 }), 12),
  bonusPence: sometimes(fc.integer({ min: 1, max: 20_000 }), 15),
  changesMethod: sometimes(fc.constant(true), 20),
});

test('over any three years, nothing goes below zero, leave is paid once at the higher method, and the books close', () => {
  const threeYears = fc.array(randomWeek, { minLength: 156, maxLength: 156 });
  fc.assert(
    fc.property(fc.constantFrom('england', 'northernIreland'), threeYears, (nation, weeks) => {
      const life = career(nation);
      const { books, sheets } = life;
      const bonuses = new Map<string, number>();
      let [rate, paidPence, bookedMinutes] = [1300, 0, 0];

      // Worked out from the timesheets, apart from the books.
      function statutoryPay(minutes: number) {
        const tooOld = addDays(life.week(), -7 * 104);
        const paidWeeks = [...bonuses.keys()]
          .filter((week) => week > tooOld)
          .reverse()
          .map((week) => {
            const worked = sheets.filter((sheet) => sheet.weekStart === week);
            const pence =
              sumOf(worked, (sheet) => payFor(sheet.minutes, sheet.rate)) +
              (bonuses.get(week) ?? 0);
            return { pence, minutes: sumOf(worked, (sheet) => sheet.minutes) };
          })
          .filter((week) => week.pence > 0)
          .slice(0, nation === 'england' ? 52 : 12);
        const worked = sumOf(paidWeeks, (week) => week.minutes);
        return worked
          ? (minutes * sumOf(paidWeeks, (week) => week.pence)) / worked
          : (minutes * 1272) / 60;
      }

      for (const week of weeks) {
        if (life.week() >= '2028-01-03') break;
        rate = week.newRate ?? rate;
        if (week.changesMethod && nation === 'england') books.rolledUp = !books.rolledUp;
        const minutes = Math.floor(freeMinutesIn(books, false) * (week.leaveShare ?? 0));
        const prepaid = Math.floor(freeMinutesIn(books, true) * (week.leaveShare ?? 0));
        life.book(minutes);
        life.book(prepaid, true);
        bookedMinutes += minutes;
        if (week.sickDays) life.fallIll(week.sickDays);
        for (const shift of week.shifts) life.work(shift / 4, rate);
        const sheet = week.recount && sheets.at(-1 - week.recount.back);
        if (sheet) life.setMinutes(sheet, week.recount!.quarters * 15);
        if (week.correction) correct(books, { ...week.correction, working: 'Reason' });
        bonuses.set(life.week(), week.bonusPence ?? 0);

        const available = availableIn(books);
        expect(
          Math.min(available.pence, freeMinutesIn(books, false), freeMinutesIn(books, true)),
        ).toBeGreaterThanOrEqual(0);
        const higher =
          minutes &&
          Math.max((available.pence * minutes) / available.minutes, statutoryPay(minutes));
        const run = life.run({ bonusPence: week.bonusPence ?? 0 });
        const leavePay = sumOf(run.items, (item) =>
          ['leave', 'topUp'].includes(item.kind) ? item.pence : 0,
        );
        expect(Math.abs(leavePay - higher)).toBeLessThanOrEqual(0.5001);
        expect(Math.min(...Object.values(books.balance))).toBeGreaterThanOrEqual(0);
        paidPence += run.paidPence;
        for (let gap = 0; gap < (week.gapWeeks ?? 0); gap++) paidPence += life.run().paidPence;
      }
      paidPence += life.run({ isLeaver: true }).paidPence;

      expect(books.balance).toEqual({ pence: 0, minutes: 0, prepaidMinutes: 0 });
      expect(sumOf(books.entries, (entry) => (entry.kind === 'leave' ? -entry.minutes : 0))).toBe(
        bookedMinutes,
      );
      const movements = books.entries.map((entry) => ({ ...entry, month: '2025-01-01' }));
      const year = rollForward(movements, { from: '2025-01-01', to: '2025-12-31' });
      expect(year.accrued.pence + year.adjusted.pence).toBe(year.paid.pence);
      expect(year.paid.pence + year.topUpPence).toBe(paidPence);
    }),
    { numRuns: 30 },
  );
});
