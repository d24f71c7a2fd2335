import { accountRoutes } from '@flexshift/contract/accounts';
import { holidayRoutes } from '@flexshift/contract/holiday';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { expect, test } from 'vitest';
import { csvRows, payableSeeker, runPayroll, workDays } from '#test/payroll';
import { PASSWORD, startWorld } from '#test/world';
import { payDetailsOf } from './read-pay-details';

const { choosePension } = payDetailRoutes;

/** Enrolled on 22 January with £4.52 paid in, and no holiday left to pay. */
async function startWithMember() {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  await seeker.call(holidayRoutes.setMethod, { rolledUp: true });
  await seeker.call(choosePension, { choice: 'in' });
  await workDays(world, seeker, '2027-01-12', '2027-01-13');
  const { run } = await runPayroll(world, '2027-01-11');
  world.setTime('2027-01-22T10:00');
  await world.coordinator.call(payrollRoutes.markPaid, { id: run.id });
  return { world, seeker };
}

test('opting out again after the deadline keeps the refund', async () => {
  const { world, seeker } = await startWithMember();
  world.setTime('2027-02-22T15:00');
  await runPayroll(world, '2027-02-15');
  await seeker.call(choosePension, { choice: 'out' });
  world.setTime('2027-02-24T15:00');
  await world.coordinator.call(choosePension, { choice: 'out', workerId: seeker.id });
  expect((await runPayroll(world, '2027-02-22')).lines).toMatchObject([{ netPence: 4_52 }]);
});

test("a deleted account's bank details are kept until its pension refund is paid", async () => {
  const { world, seeker } = await startWithMember();
  await seeker.call(choosePension, { choice: 'out' });
  await seeker.call(accountRoutes.remove, { password: PASSWORD });
  await world.sweep();

  const { id } = (await runPayroll(world, '2027-01-18')).run;
  const file = await world.coordinator.call(payrollRoutes.file, { id, kind: 'bank' });
  expect(csvRows(file)).toMatchObject([{ Amount: '4.52' }]);
  world.setTime('2027-01-29T10:00');
  await world.coordinator.call(payrollRoutes.markPaid, { id });
  expect(await payDetailsOf(world.context(), seeker.id)).toMatchObject({ bank: null });
});

test("an opt-out too late for a refund does not keep a deleted account's bank details", async () => {
  const { world, seeker } = await startWithMember();
  world.setTime('2027-02-23T10:00');
  await seeker.call(choosePension, { choice: 'out' });
  await seeker.call(accountRoutes.remove, { password: PASSWORD });
  await world.sweep();
  expect(await payDetailsOf(world.context(), seeker.id)).toMatchObject({ bank: null });
});
