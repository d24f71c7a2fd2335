import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { runPayroll } from '#test/payroll';
import { startWorld } from '#test/world';

async function startBackToBack() {
  const world = await startWorld();
  const seeker = await world.seeker();
  const claim = async (from, to) =>
    seeker.call(bookingRoutes.claim, {
      id: await world.shift(`2027-01-12T${from}`, `2027-01-12T${to}`),
    });
  const [morning, afternoon] = [await claim('09:00', '13:00'), await claim('13:00', '17:00')];
  return { world, seeker, morning, afternoon };
}

const overlap = { finishedAt: 'That overlaps a shift with no check-out yet, on Tue 12 Jan' };

test('changed hours cannot run into the shift that the worker is now on', async () => {
  const { world, seeker, morning, afternoon } = await startBackToBack();
  const { id } = await world.attend(seeker, morning.id, '2027-01-12T09:00', '2027-01-12T13:00');
  world.setTime('2027-01-12T13:30');
  await seeker.call(attendanceRoutes.checkIn, { id: afternoon.id });
  world.setTime('2027-01-12T15:00');

  const until = (time) => ({ id, finishedAt: `2027-01-12T${time}`, reason: 'Stayed on' });
  const refusal = await world.provider.refusal(timesheetRoutes.changeHours, until('14:00'));
  expect(refusal.fields).toEqual(overlap);
  await world.provider.call(timesheetRoutes.changeHours, until('13:30'));
  world.setTime('2027-01-12T17:00');
  await seeker.call(attendanceRoutes.checkOut, { id: afternoon.id });
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([{ paidMinutes: 8 * 60 }]);
});

test('a late check-out stops where hours recorded for the next shift begin', async () => {
  const { world, seeker, morning, afternoon } = await startBackToBack();
  world.setTime('2027-01-12T09:00');
  await seeker.call(attendanceRoutes.checkIn, { id: morning.id });
  world.setTime('2027-01-12T17:30');
  await world.sweep();

  const from = (time) => ({
    id: afternoon.id,
    startedAt: `2027-01-12T${time}`,
    finishedAt: '2027-01-12T17:00',
  });
  const refusal = await world.coordinator.refusal(exceptionRoutes.recordHours, from('12:00'));
  expect(refusal.fields).toEqual(overlap);
  await world.coordinator.call(exceptionRoutes.recordHours, from('13:00'));
  const { id } = await world.attend(seeker, morning.id, '2027-01-12T17:30', '2027-01-12T17:30');
  await world.provider.call(timesheetRoutes.approve, { ids: [id] });
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([{ paidMinutes: 8 * 60 }]);
});
