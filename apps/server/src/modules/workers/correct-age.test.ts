import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { seekerRoutes } from '@flexshift/contract/workers';
import { expect, test } from 'vitest';
import { payableSeeker, runPayroll } from '#test/payroll';
import { at, startWorld } from '#test/world';

const correctDob = (world, { id }, dob) =>
  world.coordinator.call(seekerRoutes.setRightToWork, {
    ...{ id, dob, rtwType: 'citizen' },
    ...{ rtwExpiresOn: null, weeklyCapMinutes: null },
  });

test('somebody found to be older is back-paid to their own minimum wage, on real minutes', async () => {
  const world = await startWorld('2027-01-04T09:00', { basePayPence: null });
  const seeker = await payableSeeker(world, { dob: '2007-05-05' });
  await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:07');
  const [asYoung] = (await runPayroll(world, '2027-01-11')).lines;
  expect(asYoung).toMatchObject({ workPence: 8688, grossPence: 8815 });

  await correctDob(world, seeker, '1997-05-05');
  const [arrears] = (await runPayroll(world, '2027-01-18')).lines;
  // 8 h 7 min at £12.72.
  expect(asYoung.grossPence + arrears.grossPence).toBe(10324);
  expect(arrears).toMatchObject({ paidMinutes: 0, workPence: 10176 - 8688 });
});

test('somebody found to be under 18 is released from a night, and keeps a day', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  for (const [start, end] of [
    ['2027-01-12T09:00', '2027-01-12T17:00'],
    ['2027-01-14T22:00', '2027-01-15T06:00'],
  ])
    await seeker.call(bookingRoutes.claim, { id: await world.shift(start, end) });

  await correctDob(world, seeker, '2009-06-01');
  expect((await seeker.call(attendanceRoutes.schedule)).items).toMatchObject([
    { startsAt: at('2027-01-12T09:00') },
  ]);
});
