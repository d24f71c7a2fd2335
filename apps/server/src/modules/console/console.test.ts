import { appointmentRoutes, slotRoutes } from '@flexshift/contract/appointments';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { consoleRoutes } from '@flexshift/contract/console';
import { seekerRoutes } from '@flexshift/contract/workers';
import { expect, test } from 'vitest';
import { startWorld } from '#test/world';

test('the queues count what waits, and an ID check waits until its verdict', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const waiting = async () =>
    Object.fromEntries(
      Object.entries(await coordinator.call(consoleRoutes.queues)).filter(([, count]) => count > 0),
    );
  await (await world.workspace()).employee({ status: 'submitted' });
  expect(await waiting()).toEqual({});

  await world.newProvider({ approved: false });
  const seeker = await world.seeker({ status: 'submitted' });
  expect(await waiting()).toEqual({ applications: 1, providerApprovals: 1 });
  const slots = await coordinator.call(slotRoutes.publish, {
    kind: 'idCheck',
    start: '2027-01-04T10:00',
    minutes: 30,
    count: 2,
    place: 'The office',
  });
  const { id } = await seeker.call(appointmentRoutes.book, { slotId: slots.items[0]!.id });
  await coordinator.call(appointmentRoutes.markAttendance, { id, attended: true });
  expect(await waiting()).toEqual({ idChecks: 1, providerApprovals: 1 });
  await coordinator.call(seekerRoutes.verifyId, {
    id: seeker.id,
    dob: '1990-05-05',
    rtwType: 'citizen',
    rtwExpiresOn: null,
    weeklyCapMinutes: null,
  });

  await world.work(await world.seeker(), '2027-01-06T09:00', '2027-01-06T17:00');
  world.setTime('2027-01-11T12:30');
  await world.sweep();
  await world.sweep();
  expect(await waiting()).toEqual({
    toTrain: 1,
    providerApprovals: 1,
    payrollRuns: 1,
    draftInvoices: 1,
  });
});

test("a provider's home counts its own places over the next seven days", async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await world.work(seeker, '2027-01-06T09:00', '2027-01-06T17:00');
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-08T09:00', '2027-01-08T17:00', { headcount: 3 }),
  });
  await world.shift('2027-01-14T09:00', '2027-01-14T17:00');
  expect(await world.provider.call(consoleRoutes.providerHome)).toEqual({
    filled: 1,
    needed: 3,
    pendingTimesheets: 1,
  });
  expect(await (await world.newProvider()).call(consoleRoutes.providerHome)).toEqual({
    filled: 0,
    needed: 0,
    pendingTimesheets: 0,
  });
});
