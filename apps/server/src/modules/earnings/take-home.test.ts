import { earningsRoutes } from '@flexshift/contract/earnings';
import { leaveRoutes } from '@flexshift/contract/holiday';
import { adjustmentRoutes } from '@flexshift/contract/payroll';
import { expect, test } from 'vitest';
import { giveBalance } from '#test/holiday';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { startWorld } from '#test/world';

test("this week's take-home counts leave, adjustments and what is owed, as its payslip will", async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  const thisWeek = async () => (await seeker.call(earningsRoutes.summary)).week;
  const adjust = (kind, amountPence) =>
    world.coordinator.call(adjustmentRoutes.add, {
      ...{ workerId: seeker.id, kind, amountPence },
      reason: 'Agreed',
    });
  await workDays(world, seeker, '2027-01-12');
  await adjust('overpayment', 32_24);
  await adjust('sickPay', 20_00);
  world.setTime('2027-01-18T12:00');
  await world.sweep();
  // Last week's run is still open, and takes both.
  expect(await thisWeek()).toMatchObject({ takeHomePence: 0 });
  await runPayroll(world, '2027-01-11');

  await giveBalance(world, seeker, 24, 312_00);
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-22', '2027-01-23'], minutes: 16 * 60 });
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-25'], minutes: 8 * 60 });
  await workDays(world, seeker, '2027-01-21');
  await adjust('sickPay', 50_00);
  const estimate = await thisWeek();
  const { lines } = await runPayroll(world, '2027-01-18');
  expect(estimate).toMatchObject({
    takeHomePence: lines[0].netPence,
    grossPence: 104_00,
    leavePence: 208_00,
    // Only what the day paid above the minimum wage can be taken back.
    adjustmentPence: 50_00 - 2_24,
  });
});
