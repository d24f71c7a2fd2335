import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toQuarterHour } from '../attendance';
import { payFor, sumOf } from '../money';
import { grossPayFor, type Earned, type WeekOfWork } from './gross-pay';

const MINIMUM = 1271;
type Shift = { minutes: number; ratePence: number };

const payOf = (shifts: Shift[]) =>
  sumOf(shifts, (shift) => payFor(toQuarterHour(shift.minutes), shift.ratePence));
const minutesOf = (shifts: Shift[]) => sumOf(shifts, (shift) => shift.minutes);
const weekOf = (shifts: Shift[], earlier: Shift[] = []): WeekOfWork => ({
  workPence: payOf(shifts),
  minimumPenceMinutes: minutesOf(shifts) * (MINIMUM + 1),
  earlierWorkPence: payOf(earlier),
  earlierMinimumPenceMinutes: minutesOf(earlier) * (MINIMUM + 1),
});
const gross = (earned: Partial<Earned>) =>
  grossPayFor({ weeks: [], adjustments: [], holidayPaidPence: 0, owedPence: 0, ...earned });

const shifts = fc.array(
  fc.record({
    minutes: fc.integer({ min: 60, max: 960 }),
    ratePence: fc.integer({ min: MINIMUM + 1, max: 1400 }),
  }),
  { minLength: 1, maxLength: 7 },
);

test('a week pays more than the minimum wage on real minutes, whatever is owed back', () => {
  fc.assert(
    fc.property(
      shifts,
      fc.nat(500_00),
      fc.nat(500_00),
      fc.nat(100_00),
      (worked, owedPence, overpaid, holidayPaidPence) => {
        const adjustments = [{ kind: 'overpayment', pence: -overpaid } as const];
        const pay = gross({ weeks: [weekOf(worked)], adjustments, owedPence, holidayPaidPence });
        expect((pay.grossPence - holidayPaidPence) * 60).toBeGreaterThan(
          minutesOf(worked) * MINIMUM,
        );
        expect(pay.grossPence - pay.owedPence).toBe(
          pay.workPence + pay.topUpPence + holidayPaidPence - owedPence - overpaid,
        );
      },
    ),
  );
});

test('a week paid in two runs comes to the same as in one', () => {
  fc.assert(
    fc.property(shifts, shifts, (onTime, late) => {
      const first = gross({ weeks: [weekOf(onTime)] });
      const second = gross({ weeks: [weekOf(late, onTime)] });
      expect(first.grossPence + second.grossPence).toBe(
        gross({ weeks: [weekOf([...onTime, ...late])] }).grossPence,
      );
    }),
  );
});

test('a correction larger than the pay leaves nothing to pay, and the rest owed', () => {
  const correction = {
    ...weekOf([], [{ minutes: 480, ratePence: 1300 }]),
    workPence: -52_00,
    minimumPenceMinutes: -240 * 1272,
  };
  expect(
    gross({ weeks: [correction], adjustments: [{ kind: 'bonus', pence: 20_00 }] }),
  ).toMatchObject({
    grossPence: 0,
    carriedPence: 32_00,
    owedPence: 32_00,
  });
});

test('sick pay is not used to repay an overpayment', () => {
  expect(
    gross({ adjustments: [{ kind: 'sickPay', pence: 123_25 }], owedPence: 50_00 }),
  ).toMatchObject({
    grossPence: 123_25,
    owedPence: 50_00,
  });
});
