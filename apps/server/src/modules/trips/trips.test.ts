import { bookingRoutes } from '@flexshift/contract/bookings';
import { requestRoutes } from '@flexshift/contract/requests';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { tripRoutes } from '@flexshift/contract/trips';
import { expect, test } from 'vitest';
import { LONDON, noticesOf, postNights } from '#test/staffing';
import { startWorld } from '#test/world';

const travel = { pickupPoint: 'Euston', returnPoint: 'Euston', accommodation: 'A single room' };

test('nobody is assigned between the days of their trip, and a repeated Join books once', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const id = await world.trip('2027-02-08', 3);
  const booking = await seeker.call(tripRoutes.join, { id });
  const evening = await world.shift('2027-02-09T20:00', '2027-02-09T23:00');

  expect(
    await world.coordinator.refusal(staffingRoutes.assign, { id: evening, workerId: seeker.id }),
  ).toMatchObject({ status: 409, code: 'overlap' });
  expect(await seeker.call(tripRoutes.join, { id })).toEqual(booking);
  expect((await world.coordinator.call(tripRoutes.list)).items).toMatchObject([
    { id, booked: 1, capacity: 5, days: 3 },
  ]);
});

test('gaps become trips that keep their uplift, and go back when a trip is cancelled', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const traveller = await world.seeker({ postcode: LONDON });
  const { id, shifts } = await postNights(world, '2027-01-11', 9, { upliftCapPence: 200 });
  await (await world.seeker()).call(bookingRoutes.claim, shifts[1]);
  const openPlaces = async () => (await coordinator.call(staffingRoutes.get, { id })).openPlaces;

  const { items: runs } = await coordinator.call(tripRoutes.runs, { id, days: 3 });
  expect(runs.map((run) => run.startDate)).toEqual(['2027-01-13', '2027-01-16']);
  const overlapping = [runs[0]!, { startDate: '2027-01-15', places: 1 }];
  expect(
    (await coordinator.refusal(tripRoutes.convert, { id, days: 3, runs: overlapping, ...travel }))
      .code,
  ).toBe('places_taken');
  expect(await openPlaces()).toBe(8);

  const { tripIds } = await coordinator.call(tripRoutes.convert, { id, days: 3, runs, ...travel });
  expect(await openPlaces()).toBe(2);
  await world.runTasks();
  expect(await noticesOf(world, traveller)).toEqual([
    'Work away: Warehouse operative at Test Depot',
  ]);
  await traveller.call(tripRoutes.join, { id: tripIds[0]! });
  const days = await world.db
    .selectFrom('shift')
    .select(['upliftPence', 'chargePence'])
    .where('requestId', '=', tripIds[0]!)
    .execute();
  expect(days).toEqual(Array(3).fill({ upliftPence: 100, chargePence: 2079 }));

  await coordinator.call(tripRoutes.cancel, { id: tripIds[1]! });
  await coordinator.call(tripRoutes.cancel, { id: tripIds[1]! });
  expect(await openPlaces()).toBe(5);

  await world.provider.call(requestRoutes.cancel, { id });
  await world.sweep();
  expect((await coordinator.call(tripRoutes.list)).items).toMatchObject([
    { cancelled: true, booked: 0 },
    { cancelled: true },
  ]);
  expect((await noticesOf(world, traveller)).at(-1)).toMatch(/^Cancelled/);
});

test('a place is sold once when claims race a conversion', async () => {
  const world = await startWorld();
  const seekers = await Promise.all([1, 2, 3, 4].map(() => world.seeker()));
  for (const first of ['2027-02-01', '2027-02-15', '2027-03-01']) {
    const { id, shifts } = await postNights(world, first, 3, { headcount: 2 });
    const conversion = { id, days: 3, runs: [{ startDate: first, places: 1 }], ...travel };
    const replies = await Promise.all([
      world.coordinator.send(tripRoutes.convert, conversion),
      ...seekers.map((seeker) => seeker.send(bookingRoutes.claim, shifts[1])),
      world.coordinator.send(tripRoutes.convert, conversion),
    ]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 200, 409, 409, 409, 409]);
  }
});
