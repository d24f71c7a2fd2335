import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { searchRoutes } from '@flexshift/contract/search';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onPostgres } from '#test/databases';
import { startWorld } from '#test/world';
import { loadSearcher } from './load-searcher';

test('searches that arrive together each get their own seeker, place and refusal', async () => {
  const world = await startWorld();
  const [booked, free, trained] = [
    await world.seeker(),
    await world.seeker(),
    await world.seeker({ status: 'trained' }),
  ];
  await booked.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-12T09:00', '2027-01-12T17:00'),
  });
  const ctx = world.context();
  const load = (id, postcode?, tenantId = ctx.tenantId) =>
    loadSearcher({ ...ctx, tenantId }, id, postcode).then(
      ({ worker, origin }) => [worker.id, worker.bookings.length, origin.postcode],
      ({ code }) => code,
    );
  const round = () => [
    load(free.id, 'ze1'),
    load(trained.id),
    load(booked.id, 'BT1'),
    load(randomUUID()),
    load(booked.id, 'TR21'),
    load(free.id, 'ZE1', randomUUID()),
  ];
  const expected = [
    [free.id, 0, 'ZE1'],
    'not_active',
    [booked.id, 1, 'BT1'],
    'not_active',
    [booked.id, 1, 'TR21'],
    'not_active',
  ];
  expect(await Promise.all([...round(), ...round(), ...round(), ...round()])).toEqual([
    ...expected,
    ...expected,
    ...expected,
    ...expected,
  ]);
});

test.runIf(onPostgres())('slow searches leave connections for other work', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00');
  const waiting = async () => {
    const { rows } = await sql<{ count: number }>`select count(*) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(world.db);
    return rows[0].count;
  };

  const searches = await world.db.transaction().execute(async (tx) => {
    await sql`lock table listing`.execute(tx);
    const held = Array.from({ length: 30 }, () => seeker.call(searchRoutes.search, {}));
    await expect.poll(waiting, { timeout: 20_000 }).toBe(5);
    expect(await seeker.call(searchRoutes.availability)).toMatchObject({ travelMiles: 15 });
    return held;
  });
  for (const { items } of await Promise.all(searches)) expect(items).toMatchObject([{ id }]);
});
