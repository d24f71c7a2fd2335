import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { rateRoutes } from '@flexshift/contract/rates';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { runPayroll } from '#test/payroll';
import { startWorld } from '#test/world';

const startAtMinimum = () => startWorld('2027-01-04T09:00', { basePayPence: 1272 });

test('agreeing to extra time keeps the minutes past the cap in the minimum wage check', async () => {
  const world = await startAtMinimum();
  const seeker = await world.seeker();
  const { id } = await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-12T09:00', '2027-01-12T17:00'),
  });
  world.setTime('2027-01-12T09:00');
  await seeker.call(attendanceRoutes.checkIn, { id });
  world.setTime('2027-01-12T21:00');
  await seeker.call(attendanceRoutes.checkOut, { id, finishedAt: '2027-01-12T21:00' });
  const [certain] = (await runPayroll(world, '2027-01-11')).lines;

  const [extraTime] = (await world.coordinator.call(exceptionRoutes.list)).items;
  await world.coordinator.call(exceptionRoutes.decide, { id: extraTime.id, upheld: true });
  const [rest] = (await runPayroll(world, '2027-01-18')).lines;
  expect(certain.grossPence + rest.grossPence).toBe(12 * 1272);
});

test('a dispute is paid as clocked even when the cut leaves the rounded hours the same', async () => {
  const world = await startAtMinimum();
  const seeker = await world.seeker();
  const { id } = await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:00', {
    checkOut: '2027-01-12T16:52',
  });
  const finish = (time) => ({ id, finishedAt: `2027-01-12T${time}` });
  await world.provider.call(timesheetRoutes.changeHours, {
    ...finish('16:40'),
    reason: 'Left early',
  });
  await seeker.call(timesheetRoutes.dispute, { ...finish('16:52'), note: 'I was tidying up' });

  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([
    { paidMinutes: 465, realMinutes: 472, grossPence: 10006 },
  ]);
});

test('a minimum wage that starts today reaches the shifts already worked today', async () => {
  const world = await startAtMinimum();
  await world.work(await world.seeker(), '2027-01-11T06:00', '2027-01-11T14:00');
  await world.work(await world.seeker(), '2027-01-12T06:00', '2027-01-12T14:00');
  await world.coordinator.call(rateRoutes.setMinimumWage, {
    ...{ effectiveFrom: '2027-01-12', announced: false },
    ...{ adultPence: 1300, youngAdultPence: 1100, youthPence: 820 },
  });

  const { lines } = await runPayroll(world, '2027-01-11');
  expect(lines.map((line) => line.grossPence).sort()).toEqual([8 * 1272, 8 * 1301]);
});
