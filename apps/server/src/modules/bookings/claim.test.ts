import { bookingRoutes } from '@flexshift/contract/bookings';
import { tripRoutes } from '@flexshift/contract/trips';
import { expect, test } from 'vitest';
import { onPostgres } from '#test/databases';
import { startWorld, type World } from '#test/world';

const { claim, cancel } = bookingRoutes;

const seekers = (world: World, count: number) =>
  Promise.all(Array.from({ length: count }, () => world.seeker()));
const filled = async (world: World, id: string) =>
  (
    await world.db
      .selectFrom('shift')
      .select('filled')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
  ).filled;

test('twenty seekers race for the last of three places, and one gets it', async () => {
  const world = await startWorld();
  const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00', { headcount: 3 });
  for (const seeker of await seekers(world, 2)) await seeker.call(claim, { id });

  const answers = await Promise.all(
    (await seekers(world, 20)).map((seeker) => seeker.send(claim, { id })),
  );
  const refused = answers.filter((answer) => answer.statusCode !== 200);
  expect(refused.map((answer) => [answer.statusCode, answer.json().message])).toEqual(
    Array(19).fill([409, 'Shift just filled']),
  );
  expect(await filled(world, id)).toBe(3);
});

test.runIf(onPostgres())(
  '2,000 simultaneous claims for 200 places make exactly 200 bookings',
  async () => {
    const world = await startWorld();
    const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00', { headcount: 200 });
    const answers = await Promise.all(
      (await seekers(world, 2000)).map((seeker) => seeker.send(claim, { id })),
    );
    expect(answers.filter((answer) => answer.statusCode === 200)).toHaveLength(200);
    expect(answers.filter((answer) => answer.json().message === 'Shift just filled')).toHaveLength(
      1800,
    );
    expect(await filled(world, id)).toBe(200);
  },
);

test('a repeated claim gives the same booking, even at once and on a full shift', async () => {
  const world = await startWorld();
  const [id, seeker] = [
    await world.shift('2027-01-12T09:00', '2027-01-12T17:00'),
    await world.seeker(),
  ];
  const bookings = await Promise.all([1, 2, 3, 4].map(() => seeker.call(claim, { id })));
  expect(new Set(bookings.map((booking) => booking.id)).size).toBe(1);
  expect(await filled(world, id)).toBe(1);
});

test('simultaneous claims by one seeker cannot get round the rest rule, and compatible ones all succeed', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const tooClose = [
    await world.shift('2027-01-12T06:00', '2027-01-12T14:00'),
    await world.shift('2027-01-12T16:00', '2027-01-12T23:00'),
  ];
  const answers = await Promise.all(tooClose.map((id) => seeker.send(claim, { id })));
  expect(answers.map((answer) => answer.json().code ?? 'booked').sort()).toEqual([
    'booked',
    'daily_rest',
  ]);

  const apart = await Promise.all(
    [14, 16, 18, 20, 22, 24, 26, 28].map((day) =>
      world.shift(`2027-01-${day}T09:00`, `2027-01-${day}T17:00`),
    ),
  );
  expect(await Promise.all(apart.map((id) => seeker.call(claim, { id })))).toHaveLength(8);
});

test('only an Active seeker can claim', async () => {
  const world = await startWorld();
  const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00');
  expect(await (await world.seeker({ status: 'trained' })).refusal(claim, { id })).toMatchObject({
    status: 409,
    code: 'not_active',
  });
  expect(await (await world.person('seeker')).refusal(claim, { id })).toMatchObject({
    code: 'not_active',
  });
  expect(await world.provider.refusal(claim, { id })).toMatchObject({ status: 403 });
  expect(await world.anyone.refusal(claim, { id })).toMatchObject({ status: 401 });
});

test('cancelling closes 24 real hours before the start, across a clock change', async () => {
  const world = await startWorld('2026-10-20T09:00');
  const id = await world.shift('2026-10-25T08:00', '2026-10-25T16:00', { headcount: 2 });
  const [early, late] = await seekers(world, 2);
  const [first, second] = [await early.call(claim, { id }), await late.call(claim, { id })];

  world.setTime('2026-10-24T09:00');
  expect(await late.refusal(cancel, { id: first.id })).toMatchObject({ status: 404 });
  expect(await early.call(cancel, { id: first.id })).toMatchObject({ state: 'cancelled' });
  world.setTime('2026-10-24T09:01');
  expect((await late.refusal(cancel, { id: second.id })).message).toContain('Sat 24 Oct, 09:00');
  expect(await filled(world, id)).toBe(1);
});

test('a trip is joined and cancelled whole, and blocks its nights', async () => {
  const world = await startWorld();
  const [id, seeker] = [await world.trip('2027-02-08', 3), await world.seeker()];
  const days = await world.db
    .selectFrom('shift')
    .select('id')
    .where('requestId', '=', id)
    .orderBy('startsAt')
    .execute();
  expect(await seeker.refusal(claim, days[1])).toMatchObject({ code: 'whole_trip' });

  const booking = await seeker.call(tripRoutes.join, { id });
  expect(await seeker.call(tripRoutes.join, { id })).toEqual(booking);
  const evening = await world.shift('2027-02-09T20:00', '2027-02-09T23:00');
  expect(await seeker.refusal(claim, { id: evening })).toMatchObject({ code: 'overlap' });
  expect(await Promise.all(days.map((day) => filled(world, day.id)))).toEqual([1, 1, 1]);

  await seeker.call(cancel, { id: booking.id });
  expect(await Promise.all(days.map((day) => filled(world, day.id)))).toEqual([0, 0, 0]);
});

test('a new starter needs the opt-out for a 7-day trip, but not for a 4-day one', async () => {
  const world = await startWorld();
  const [four, seven] = [await world.trip('2027-02-01', 4), await world.trip('2027-03-04', 7)];
  const [first, second] = await seekers(world, 2);
  await first.call(tripRoutes.join, { id: four });
  expect(await second.refusal(tripRoutes.join, { id: seven })).toMatchObject({
    code: 'opt_out_needed',
  });
  await second.call(bookingRoutes.setOptOut, { signed: true });
  expect(await second.call(tripRoutes.join, { id: seven })).toMatchObject({ state: 'booked' });
});
