import { attendanceRoutes } from '@flexshift/contract/attendance';
import { authRoutes } from '@flexshift/contract/auth';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { tripRoutes } from '@flexshift/contract/trips';
import { expect, test } from 'vitest';
import { at, startWorld, type Person, type World } from '#test/world';

const { booking, cantAttend, checkIn, checkOut, reportMissedCheckIn, schedule } = attendanceRoutes;
const { decide, noShows, overturn, recordHours } = exceptionRoutes;

async function book(world: World, seeker: Person, start: string, end: string) {
  return (await seeker.call(bookingRoutes.claim, { id: await world.shift(start, end) })).id;
}
const bookDay = (world: World, seeker: Person, day: number) =>
  book(world, seeker, `2027-01-${day}T09:00`, `2027-01-${day}T17:00`);
const timesOn = (day: number) => ({
  startedAt: `2027-01-${day}T09:00`,
  finishedAt: `2027-01-${day}T17:00`,
});
const statusOf = async (seeker: Person) => (await seeker.call(authRoutes.me)).workerStatus;
const openCases = async (world: World) =>
  (await world.coordinator.call(exceptionRoutes.list)).items;

async function sweepAt(world: World, time: string) {
  world.setTime(time);
  await world.sweep();
}

test('checking out of one night leaves the next booked, and a late check-out is capped', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const first = await book(world, seeker, '2027-01-12T20:00', '2027-01-13T08:00');
  const second = await book(world, seeker, '2027-01-13T20:00', '2027-01-14T08:00');

  world.setTime('2027-01-12T19:29');
  expect((await seeker.refusal(checkIn, { id: first })).message).toBe(
    'Check-in opens on Tue 12 Jan, 19:30',
  );
  expect(await world.attend(seeker, first, '2027-01-12T20:00', '2027-01-13T08:05')).toMatchObject({
    paidMinutes: 720,
    grossPence: 15600,
    holidayPence: 1883,
    flag: null,
  });
  expect((await seeker.call(schedule)).items).toMatchObject([{ id: second, state: 'booked' }]);
  expect(await world.attend(seeker, second, '2027-01-13T19:30', '2027-01-14T11:30')).toMatchObject({
    paidMinutes: 840,
    grossPence: 18200,
    holidayPence: 2197,
    flag: 'capped',
  });
});

test('an early start that was asked for and a stated finish both count', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const id = await bookDay(world, seeker, 12);
  world.setTime('2027-01-12T08:30');
  await seeker.call(checkIn, { id, startedEarly: true });
  world.setTime('2027-01-12T21:00');
  expect(await seeker.refusal(checkOut, { id, finishedAt: '2027-01-12T21:30' })).toMatchObject({
    code: 'bad_times',
  });
  await seeker.call(checkOut, { id, finishedAt: '2027-01-12T17:15' });
  expect(await seeker.call(booking, { id })).toMatchObject({
    paidMinutes: 525,
    grossPence: 11375,
    isApproved: false,
  });
});

test('the schedule lists each Hub day, pages, and totals everything to come', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await seeker.call(tripRoutes.join, { id: await world.trip('2027-01-19', 4) });
  const first = await seeker.call(schedule, { limit: 3 });
  const second = await seeker.call(schedule, { limit: 3, cursor: first.nextCursor! });

  expect(first.totals).toEqual({ shifts: 4, paidMinutes: 48 * 60, grossPence: 62400 });
  expect(
    [...first.items, ...second.items].map((day) => [day.tripDay, day.paidMinutes, day.cancelUntil]),
  ).toEqual([1, 2, 3, 4].map((day) => [day, 720, at('2027-01-18T07:00')]));
  const { id } = first.items[0]!;
  expect(await seeker.call(booking, { id })).toMatchObject({
    trip: { accommodation: 'A single room' },
  });
  expect(await (await world.seeker()).refusal(booking, { id })).toMatchObject({ status: 404 });

  await sweepAt(world, '2027-01-23T09:00');
  const past = await seeker.call(schedule, { view: 'past', limit: 3 });
  const rest = await seeker.call(schedule, { view: 'past', cursor: past.nextCursor! });
  expect([...past.items, ...rest.items].map((day) => day.tripDay)).toEqual([4, 3, 2, 1]);
  expect([past.noShows, await statusOf(seeker)]).toEqual([1, 'active']);
});

test('a third no-show suspends, except while it is reported, and an overturn lifts that', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const ids = [];
  for (const day of [11, 12, 13, 21]) ids.push(await bookDay(world, seeker, day));
  await sweepAt(world, '2027-01-12T17:00');
  expect(await statusOf(seeker)).toBe('active');
  await sweepAt(world, '2027-01-13T17:00');
  expect(await statusOf(seeker)).toBe('suspended');
  expect((await seeker.call(schedule)).items).toEqual([]);

  const report = { id: ids[2]!, ...timesOn(13), note: 'No signal' };
  const opened = await seeker.call(reportMissedCheckIn, report);
  expect(await statusOf(seeker)).toBe('active');
  await world.coordinator.call(decide, {
    ...opened,
    upheld: false,
    note: 'The site did not see you',
  });
  expect(await statusOf(seeker)).toBe('suspended');
  expect(await seeker.refusal(reportMissedCheckIn, report)).toMatchObject({ code: 'wrong_state' });

  const first = await world.coordinator.call(noShows, { limit: 2 });
  expect(first.items[0]).toMatchObject({ bookingId: ids[2], noShows: 3, isSuspended: true });
  expect((await world.coordinator.call(noShows, { cursor: first.nextCursor! })).items).toHaveLength(
    1,
  );
  await world.coordinator.call(overturn, { id: ids[0]! });
  expect([await statusOf(seeker), (await seeker.call(schedule)).noShows]).toEqual(['active', 2]);
});

test('overturning a no-show leaves alone a suspension that had another cause', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const ids = [];
  for (const day of [11, 12, 13]) ids.push(await bookDay(world, seeker, day));
  await sweepAt(world, '2027-01-13T17:00');
  for (const status of ['active', 'suspended'] as const)
    await world.db.updateTable('worker').set({ status }).execute();
  await world.coordinator.call(overturn, { id: ids[0]! });
  expect(await statusOf(seeker)).toBe('suspended');
});

test('a missed check-in is paid once it is confirmed, or once a manager records it', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const [reported, recorded] = [await bookDay(world, seeker, 12), await bookDay(world, seeker, 13)];
  const report = { id: reported, ...timesOn(12), breakMinutes: 30, note: 'No signal' };
  world.setTime('2027-01-12T16:59');
  expect(await seeker.refusal(reportMissedCheckIn, report)).toMatchObject({ code: 'wrong_state' });
  world.setTime('2027-01-12T17:00');
  const opened = await seeker.call(reportMissedCheckIn, report);
  await sweepAt(world, '2027-01-14T09:00');
  expect((await seeker.call(schedule)).noShows).toBe(1);
  expect(
    await world.coordinator.refusal(recordHours, { id: reported, ...timesOn(12) }),
  ).toMatchObject({ code: 'case_open' });

  await world.coordinator.call(decide, { ...opened, upheld: true });
  await world.coordinator.call(recordHours, { id: recorded, ...timesOn(13) });
  const past = await seeker.call(schedule, { view: 'past' });
  expect(past).toMatchObject({
    noShows: 0,
    items: [
      { state: 'completed', isApproved: true, grossPence: 10400 },
      { state: 'completed', isApproved: true, grossPence: 9750 },
    ],
  });
  expect(
    (await world.coordinator.call(exceptionRoutes.list, { view: 'decided' })).items,
  ).toMatchObject([{ state: 'upheld' }]);
});

test('"I can\'t attend" frees the place with no no-show, however late the answer', async () => {
  const world = await startWorld();
  const [onTrip, late, cameAnyway] = [
    await world.seeker(),
    await world.seeker(),
    await world.seeker(),
  ];
  await onTrip.call(tripRoutes.join, { id: await world.trip('2027-01-12', 3) });
  const tripDay = (await onTrip.call(schedule)).items[1]!.id;
  const [lateId, anywayId] = [await bookDay(world, late, 12), await bookDay(world, cameAnyway, 12)];

  world.setTime('2027-01-12T06:00');
  const tripCase = await onTrip.call(cantAttend, { id: tripDay, note: 'Unwell' });
  const lateCase = await late.call(cantAttend, { id: lateId, note: 'Unwell' });
  await cameAnyway.call(cantAttend, { id: anywayId, note: 'Car trouble' });
  const first = await world.coordinator.call(exceptionRoutes.list, { limit: 2 });
  expect(
    (await world.coordinator.call(exceptionRoutes.list, { cursor: first.nextCursor! })).items,
  ).toHaveLength(1);
  expect(
    await (await world.workspace()).admin.refusal(decide, { ...tripCase, upheld: true }),
  ).toMatchObject({ status: 404 });

  await world.coordinator.call(decide, { ...tripCase, upheld: true });
  expect((await onTrip.call(schedule)).items).toEqual([]);
  await world.attend(cameAnyway, anywayId, '2027-01-12T09:00', '2027-01-12T17:00');
  await world.sweep();
  expect((await openCases(world)).map(({ id }) => id)).toEqual([lateCase.id]);

  await world.coordinator.call(decide, { ...lateCase, upheld: true });
  expect((await late.call(schedule)).noShows).toBe(0);
});

test.each([
  ['before the start', '08:35', '08:50', false],
  ['moments after an early start', '08:35', '08:37', true],
  ['in the same minute', '09:10', '09:10', false],
])(
  'checking out %s undoes the check-in, and is no way round a no-show',
  async (_, from, to, startedEarly) => {
    const world = await startWorld();
    const seeker = await world.seeker();
    const id = await bookDay(world, seeker, 12);
    world.setTime(`2027-01-12T${from}`);
    await seeker.call(checkIn, { id, startedEarly });
    world.setTime(`2027-01-12T${to}`);
    expect(await seeker.call(checkOut, { id })).toMatchObject({ state: 'booked' });

    await sweepAt(world, '2027-01-12T17:00');
    expect(await seeker.call(schedule, { view: 'past' })).toMatchObject({
      noShows: 1,
      items: [{ state: 'noShow', timesheetId: null }],
    });
  },
);

test('an undone check-in can be made again, and early work is paid to somebody sent home', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const [again, sentHome] = [await bookDay(world, seeker, 12), await bookDay(world, seeker, 13)];
  world.setTime('2027-01-12T08:40');
  await seeker.call(checkIn, { id: again });
  await seeker.call(checkOut, { id: again });
  expect(await world.attend(seeker, again, '2027-01-12T09:00', '2027-01-12T17:00')).toMatchObject({
    grossPence: 10400,
  });

  world.setTime('2027-01-13T08:30');
  await seeker.call(checkIn, { id: sentHome, startedEarly: true });
  world.setTime('2027-01-13T08:55');
  await seeker.call(checkOut, { id: sentHome });
  expect(await seeker.call(booking, { id: sentHome })).toMatchObject({
    state: 'completed',
    grossPence: 650,
  });
});

test('after a late check-in, the estimate is what the shift can still pay', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const id = await bookDay(world, seeker, 12);
  world.setTime('2027-01-12T13:00');
  await seeker.call(checkIn, { id });
  const half = { paidMinutes: 240, grossPence: 5200 };
  expect(await seeker.call(schedule)).toMatchObject({ items: [half], totals: half });

  world.setTime('2027-01-12T17:00');
  await seeker.call(checkOut, { id });
  expect(await seeker.call(booking, { id })).toMatchObject(half);
});
