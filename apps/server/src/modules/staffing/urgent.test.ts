import { slotBit } from '@flexshift/rules/availability';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { offerRoutes } from '@flexshift/contract/placements';
import { requestRoutes } from '@flexshift/contract/requests';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { addMinutes } from '@flexshift/rules/time/instants';
import { expect, test } from 'vitest';
import { noticesOf, postNights, setStanding, WAKEFIELD, YORK } from '#test/staffing';
import { at, ROLE, startWorld } from '#test/world';
import { countStaffingQueue } from './count-queue';

const TITLE = 'Warehouse operative at Test Depot';

test('a start under 24 hours away is pushed to every matching seeker, and to nobody else', async () => {
  const world = await startWorld('2027-01-04T14:00');
  const matching = [
    await world.seeker(),
    await world.seeker({ postcode: YORK, travelMiles: 25 }),
    await world.seeker({ availability: slotBit(1, 'night') }),
  ];
  const others = {
    far: await world.seeker({ postcode: YORK }),
    suspended: await world.seeker({ status: 'suspended' }),
    otherWork: await world.seeker({ skills: ['cleaner'] }),
    hubOnly: await world.seeker({ mode: 'hub' }),
    daysOnly: await world.seeker({ availability: slotBit(1, 'morning') }),
    seventeen: await world.seeker({ dob: '2009-06-01' }),
    visaEnded: await world.seeker({ rtwExpiresOn: '2027-01-03' }),
    blocked: await world.seeker(),
    busy: await world.seeker(),
  };
  await setStanding(world, others.blocked, 'blocked');
  await others.busy.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-04T15:00', '2027-01-04T21:00'),
  });

  await postNights(world, '2027-01-04', 1, { urgent: false });
  await world.sweep();
  for (const seeker of matching)
    expect(await noticesOf(world, seeker)).toEqual([`Urgent: ${TITLE}`]);
  for (const [why, seeker] of Object.entries(others))
    expect(await noticesOf(world, seeker), why).toEqual([]);
});

test('it tops the queue, returns there when it escalates after 2 hours, and leaves once filled', async () => {
  const world = await startWorld('2027-01-04T12:00');
  const [seeker] = await Promise.all([1, 2, 3].map(() => world.seeker()));
  const queue = async (input = {}) =>
    (await world.coordinator.call(staffingRoutes.queue, input)).items;
  await postNights(world, '2027-02-01', 1);
  const soon = await postNights(world, '2027-01-05', 1);
  const hard = await postNights(world, '2027-01-12', 3, { headcount: 5 });
  const first = await postNights(world, '2027-01-04', 1);
  world.setTime('2027-01-04T13:00');
  const second = await postNights(world, '2027-01-20', 1, { urgent: true });
  expect((await queue()).map(({ id, level }) => [id, level])).toEqual([
    [second.id, 'urgent'],
    [first.id, 'urgent'],
    [soon.id, 'high'],
    [hard.id, 'medium'],
  ]);
  const { nextCursor } = await world.coordinator.call(staffingRoutes.queue, { limit: 1 });
  expect(await queue({ cursor: nextCursor, limit: 2 })).toMatchObject([
    { id: first.id },
    { id: soon.id },
  ]);

  world.setTime('2027-01-04T13:59');
  await world.sweep();
  expect((await queue())[0]).toMatchObject({ id: first.id, escalated: false });
  world.setTime('2027-01-04T14:00');
  await world.sweep();
  await world.sweep();
  expect((await queue())[0]).toMatchObject({ id: first.id, escalated: true, openPlaces: 1 });
  expect(
    (await noticesOf(world, world.coordinator)).filter((title) => title.startsWith('Unfilled')),
  ).toHaveLength(1);

  await seeker!.call(bookingRoutes.claim, first.shifts[0]);
  expect(await queue({ only: 'urgent' })).toMatchObject([{ id: second.id }]);
  expect(await countStaffingQueue(world.context())).toEqual({ urgent: 1, atRisk: 2 });
});

test('a coordinator sees who is eligible, and can invite or assign until the shift ends', async () => {
  const world = await startWorld('2027-01-04T05:00');
  const { coordinator } = world;
  const near = await world.seeker({ name: 'Near' });
  const favourite = await world.seeker({ name: 'Favourite', postcode: WAKEFIELD });
  const tired = await world.seeker({ name: 'Tired' });
  await world.seeker({ name: 'Cleaner', skills: ['cleaner'] });
  await setStanding(world, favourite, 'favourite');
  await tired.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-04T06:00', '2027-01-04T14:00'),
  });
  const request = await postNights(world, '2027-01-04', 1);
  const id = request.shifts[0]!.id;

  await coordinator.call(staffingRoutes.invite, {
    id: request.id,
    members: [{ workerId: near.id, shiftIds: [id] }],
  });
  expect((await near.call(offerRoutes.list)).items).toHaveLength(1);
  expect((await coordinator.call(staffingRoutes.candidates, { id })).items).toMatchObject([
    { name: 'Favourite', favourite: true, reason: null },
    { name: 'Near', invited: true, reason: null },
    { name: 'Tired', reason: 'Leaves less than 11 hours of rest between working days' },
  ]);
  expect(
    (await coordinator.call(staffingRoutes.candidates, { id, q: 'clean' })).items,
  ).toMatchObject([{ name: 'Cleaner', reason: null }]);
  expect((await coordinator.refusal(staffingRoutes.assign, { id, workerId: tired.id })).code).toBe(
    'daily_rest',
  );

  world.setTime('2027-01-04T21:00');
  const booking = await coordinator.call(staffingRoutes.assign, { id, workerId: near.id });
  expect(await coordinator.call(staffingRoutes.assign, { id, workerId: near.id })).toEqual(booking);
  expect(
    (await noticesOf(world, near)).filter((title) => title.startsWith("You're booked")),
  ).toHaveLength(1);
  expect(
    (await coordinator.refusal(staffingRoutes.assign, { id, workerId: favourite.id })).message,
  ).toBe('Shift just filled');
});

const post = (world, start, details = {}) =>
  world.provider.call(requestRoutes.post, {
    ...{ siteId: world.provider.siteId, role: ROLE, headcount: 1 },
    ...{ start, end: addMinutes(at(start), 480), ...details },
  });

async function urgentAt(world, time) {
  world.setTime(time);
  await world.sweep();
  const { items } = await world.coordinator.call(staffingRoutes.queue, { only: 'urgent' });
  return items.map(({ id }) => id);
}

test('after a quarter of an hour on top, urgent requests go by who starts soonest', async () => {
  const world = await startWorld('2027-01-04T12:00');
  const soon = await post(world, '2027-01-04T13:00');
  const next = await post(world, '2027-01-04T15:00');
  world.setTime('2027-01-04T12:30');
  const later = await post(world, '2027-01-04T18:30');

  expect(await urgentAt(world, '2027-01-04T12:44')).toEqual([later.id, soon.id, next.id]);
  expect(await urgentAt(world, '2027-01-04T12:45')).toEqual([soon.id, next.id, later.id]);
  expect(await urgentAt(world, '2027-01-04T13:00')).toEqual([next.id, later.id, soon.id]);
});

test('each date of a request turns urgent once it is under 24 hours away and still has a gap', async () => {
  const world = await startWorld();
  const [seeker, taker] = [await world.seeker(), await world.seeker(), await world.seeker()];
  const pushes = async () =>
    (await noticesOf(world, seeker)).filter((title) => title.startsWith('Urgent')).length;
  const { id, shifts } = await post(world, '2027-01-08T09:00', {
    alsoOn: ['2027-01-11', '2027-01-13'],
  });
  await taker.call(bookingRoutes.claim, shifts[1]);

  expect([await urgentAt(world, '2027-01-07T09:00'), await pushes()]).toEqual([[], 0]);
  expect([await urgentAt(world, '2027-01-07T09:01'), await pushes()]).toEqual([[id], 1]);
  expect([await urgentAt(world, '2027-01-07T11:01'), await pushes()]).toEqual([[id], 1]);
  expect(await noticesOf(world, world.coordinator)).toContain(`Unfilled after 2 hours: ${TITLE}`);
  expect([await urgentAt(world, '2027-01-10T12:00'), await pushes()]).toEqual([[], 1]);
  expect([await urgentAt(world, '2027-01-12T09:01'), await pushes()]).toEqual([[id], 2]);
});
