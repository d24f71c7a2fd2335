import { bookingRoutes } from '@flexshift/contract/bookings';
import { offerRoutes, placementRoutes } from '@flexshift/contract/placements';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { onPostgres } from '#test/databases';
import { bookedDays, inboxOf, postLongTerm } from '#test/requests';
import { startWorld } from '#test/world';
import { inviteWorkers } from './invite';
import { withdrawWorker } from './withdraw-worker';

const { list, accept, decline, waitlists, setWaiting } = offerRoutes;
const { claim, cancel } = bookingRoutes;
const { people, setStanding, invite, commit, role } = placementRoutes;
const BLOCKED = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
const offersOf = async (seeker) => (await seeker.call(list)).items;

async function regular(world) {
  const seeker = await world.seeker();
  await seeker.call(claim, { id: await world.shift('2027-01-06T09:00', '2027-01-06T17:00') });
  return seeker;
}

test('a freed place is held for the waitlist, and goes down it as offers are declined or expire', async () => {
  const world = await startWorld();
  const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00');
  const [holder, first, second, busy, last, outsider] = await Promise.all(
    [...Array(6)].map(() => world.seeker()),
  );
  expect(await first.refusal(setWaiting, { id, waiting: true })).toMatchObject({
    code: 'not_full',
  });
  const booking = await holder.call(claim, { id });
  for (const [index, seeker] of [first, second, busy, last].entries())
    expect(await seeker.call(setWaiting, { id, waiting: true })).toEqual({ position: index + 1 });
  await busy.call(claim, { id: await world.shift('2027-01-12T10:00', '2027-01-12T12:00') });

  await holder.call(cancel, booking);
  for (const seeker of [outsider, second])
    expect(await seeker.refusal(claim, { id })).toMatchObject({ code: 'shift_full' });
  await world.sweep();
  expect(await offersOf(second)).toEqual([]);
  await first.call(decline, (await offersOf(first))[0]);
  const [held] = await offersOf(second);
  expect(held).toMatchObject({ kind: 'waitlist', expiresAt: '2027-01-04T21:00:00.000Z' });

  world.setTime('2027-01-04T21:00');
  expect(await second.refusal(accept, held)).toMatchObject({ code: 'offer_closed' });
  await world.sweep();
  expect(await offersOf(busy)).toEqual([]);
  expect(await last.call(accept, (await offersOf(last))[0])).toEqual({
    state: 'active',
    shiftCount: 1,
  });
  await world.sweep();
  expect(await world.db.selectFrom('waitlistEntry').selectAll().execute()).toEqual([]);
});

test('favourites get first refusal for the set time, and an invitation gets past it', async () => {
  const world = await startWorld();
  const [favourite, invited, stranger] = [
    await regular(world),
    await regular(world),
    await world.seeker(),
  ];
  await world.provider.call(setStanding, { id: favourite.id, standing: 'favourite' });
  const { id, shifts } = await postLongTerm(world, { favouritesFirstHours: 24, headcount: 3 });
  expect(await inboxOf(world, favourite, 'until Tue 5 Jan, 09:00')).toHaveLength(1);
  expect(await stranger.refusal(commit, { id })).toMatchObject({ code: 'favourites_first' });
  await favourite.call(commit, { id });

  expect(await world.provider.refusal(invite, { id, workerId: stranger.id })).toMatchObject({
    status: 404,
  });
  await world.provider.call(invite, { id, workerId: invited.id });
  expect(await world.provider.refusal(invite, { id, workerId: invited.id })).toMatchObject({
    code: 'no_dates',
  });
  const [offer] = await offersOf(invited);
  expect(await stranger.refusal(accept, offer)).toMatchObject({ status: 404 });
  expect(await invited.call(accept, { id: offer.id, leaveOut: ['2027-01-12'] })).toMatchObject({
    shiftCount: 9,
  });
  expect(await invited.call(accept, { id: offer.id, leaveOut: ['2027-01-12'] })).toMatchObject({
    shiftCount: 9,
  });

  world.setTime('2027-01-05T09:00');
  expect(await stranger.call(claim, shifts[0])).toMatchObject({ state: 'booked' });
});

test("a block ends a seeker's future work with that provider alone, and hides it", async () => {
  const world = await startWorld();
  const [seeker, other] = [await world.seeker(), await world.newProvider()];
  const { id, shifts } = await postLongTerm(world);
  await seeker.call(commit, { id, weekdays: [1] });
  await seeker.call(claim, {
    id: await world.shift('2027-01-16T09:00', '2027-01-16T17:00', { siteId: other.siteId }),
  });
  await world.provider.call(setStanding, { id: seeker.id, standing: 'blocked' });

  expect(await seeker.refusal(role, { id })).toMatchObject({ status: 404 });
  expect(await seeker.refusal(claim, shifts[1])).toMatchObject({ code: 'shift_closed' });
  expect(
    await world.db.selectFrom('booking').select('id').where('state', '=', 'booked').execute(),
  ).toHaveLength(1);
  expect((await world.provider.call(people, { standing: 'blocked' })).items).toMatchObject([
    { name: seeker.name },
  ]);
  expect((await other.call(people)).items).toMatchObject([{ standing: null }]);
});

test('an invitation to a Hub trip is taken whole', async () => {
  const world = await startWorld();
  const [requestId, seeker] = [await world.trip('2027-02-08', 3), await world.seeker()];
  const days = await world.db
    .selectFrom('shift')
    .select('id')
    .where('requestId', '=', requestId)
    .execute();
  await inviteWorkers(world.context(), [
    { workerId: seeker.id, requestId, shiftIds: days.map(({ id }) => id) },
  ]);
  const [{ id }] = await offersOf(seeker);
  expect(await seeker.refusal(accept, { id, leaveOut: ['2027-02-09'] })).toMatchObject({
    code: 'whole_trip',
  });
  expect(await seeker.call(accept, { id })).toMatchObject({ shiftCount: 3 });
});

test('withdrawing a worker clears their bookings, placements, offers and waitlists', async () => {
  const world = await startWorld();
  const [{ id, shifts }, seeker] = [await postLongTerm(world), await world.seeker()];
  await seeker.call(commit, { id, weekdays: [1] });
  await (await world.seeker()).call(claim, shifts[1]);
  await seeker.call(setWaiting, { id: shifts[1].id, waiting: true });
  expect(
    await inviteWorkers(world.context(), [
      { workerId: seeker.id, requestId: id, shiftIds: [shifts[2].id] },
    ]),
  ).toBe(1);

  await withdrawWorker(world.context(), seeker.id);
  expect(await bookedDays(seeker, id)).toEqual([]);
  for (const route of [list, waitlists, placementRoutes.list])
    expect((await seeker.call(route)).items).toEqual([]);
});

test.runIf(onPostgres())(
  'of two places freed together, a crowd takes only the one that nobody is waiting for',
  async () => {
    const world = await startWorld();
    const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00', { headcount: 2 });
    const [waiting, ...others] = await Promise.all([...Array(6)].map(() => world.seeker()));
    const [holders, crowd] = [others.slice(0, 2), others.slice(2)];
    const bookings = await Promise.all(holders.map((holder) => holder.call(claim, { id })));
    await waiting.call(setWaiting, { id, waiting: true });

    await Promise.all(holders.map((holder, index) => holder.call(cancel, bookings[index])));
    // Each of them sees both places free before any of them takes one.
    const claims = await world.db.transaction().execute(async (db) => {
      await db.selectFrom('shift').select('id').where('id', '=', id).forUpdate().execute();
      const sent = crowd.map((seeker) => seeker.send(claim, { id }));
      await vi.waitUntil(
        async () => (await BLOCKED.execute(world.db)).rows.length === crowd.length,
        10_000,
      );
      return sent;
    });
    const replies = await Promise.all(claims);
    expect(replies.filter((reply) => reply.statusCode === 200)).toHaveLength(1);
    await world.sweep();
    expect(await waiting.call(accept, (await offersOf(waiting))[0])).toMatchObject({
      shiftCount: 1,
    });
  },
);

test('two places freed together go to the first two in line, however they race', async () => {
  const world = await startWorld();
  const id = await world.shift('2027-01-12T09:00', '2027-01-12T17:00', { headcount: 2 });
  const seekers = await Promise.all([...Array(5)].map(() => world.seeker()));
  const [holders, [first, second, third]] = [seekers.slice(0, 2), seekers.slice(2)];
  const bookings = await Promise.all(holders.map((holder) => holder.call(claim, { id })));
  for (const seeker of [first, second, third]) await seeker.call(setWaiting, { id, waiting: true });

  await Promise.all(holders.map((holder, index) => holder.call(cancel, bookings[index])));
  await Promise.all([
    world.sweep(),
    second.call(claim, { id }),
    third.refusal(claim, { id }),
    first.call(claim, { id }),
  ]);
  expect(await offersOf(third)).toEqual([]);
});
