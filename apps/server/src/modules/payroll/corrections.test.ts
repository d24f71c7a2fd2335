import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { at, startWorld } from '#test/world';

/** An 8 h shift is paid, and then cut to 4 h in a week with no pay to take the £52.00 from. */
async function cutAfterPayment() {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  const [{ id }] = await workDays(world, seeker, '2027-01-12');
  await runPayroll(world, '2027-01-11');
  await world.provider.call(timesheetRoutes.changeHours, {
    id,
    finishedAt: at('2027-01-12T13:00'),
    reason: 'Left at lunch',
  });
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { grossPence: 0, owedPence: 52_00 },
  ]);
  async function putBack(finish: string) {
    const dispute = await seeker.call(timesheetRoutes.dispute, {
      id,
      finishedAt: at(`2027-01-12T${finish}`),
      note: 'I stayed',
    });
    await world.coordinator.call(exceptionRoutes.decide, { ...dispute, upheld: true });
  }
  return { world, seeker, putBack };
}

test.for([
  ['17:00', { grossPence: 0, owedPence: 0 }],
  ['15:00', { grossPence: 0, owedPence: 26_00 }],
  ['18:00', { grossPence: 13_00, owedPence: 0 }],
] as const)(
  'a cut that was never taken is not paid again when put back to %s',
  async ([finish, line]) => {
    const { world, putBack } = await cutAfterPayment();
    await putBack(finish);
    expect((await runPayroll(world, '2027-01-25')).lines).toMatchObject([line]);
  },
);

test('new work keeps its minimum wage beside hours that are partly put back', async () => {
  const { world, seeker, putBack } = await cutAfterPayment();
  await putBack('15:00');
  await workDays(world, seeker, '2027-01-28');
  expect((await runPayroll(world, '2027-01-25')).lines).toMatchObject([
    { grossPence: 101_76, owedPence: 26_00 - 2_24 },
  ]);
});
