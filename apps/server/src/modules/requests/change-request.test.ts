import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { placementRoutes } from '@flexshift/contract/placements';
import { requestRoutes } from '@flexshift/contract/requests';
import { ukTimeOf } from '@flexshift/rules/time/instants';
import { expect, test } from 'vitest';
import { bookedDays, dayOf, inboxOf, liveShifts, postLongTerm } from '#test/requests';
import { startWorld } from '#test/world';
import { movePlaces } from './change-shifts';

const { change, setEnd, pause, cancel, changeShift, cancelShift, get } = requestRoutes;

async function staffed(details = {}) {
  const world = await startWorld();
  const [{ id, shifts }, seeker] = [await postLongTerm(world, details), await world.seeker()];
  await seeker.call(placementRoutes.commit, { id });
  return { world, id, shifts, seeker, provider: world.provider };
}

test('new times apply from a date, never to a worked shift, and let those booked leave freely', async () => {
  const { world, id, seeker, provider } = await staffed();
  const { booked } = await seeker.call(placementRoutes.role, { id });
  await world.attend(seeker, booked[0].id, '2027-01-11T09:00', '2027-01-11T17:00');
  await provider.call(change, { id, from: '2027-01-01', startTime: '10:00', endTime: '18:00' });
  await provider.call(change, { id, from: '2027-01-21', startTime: '11:00' });

  expect((await liveShifts(world, id)).map((shift) => ukTimeOf(shift.startsAt))).toEqual([
    '09:00',
    ...Array(7).fill('10:00'),
    '11:00',
    '11:00',
  ]);
  expect((await inboxOf(world, seeker, 'Changed'))[0]).toContain(
    '9 shifts from Tue 12 Jan. Your work at Test Depot is now 10:00–18:00',
  );
  expect(await seeker.call(bookingRoutes.cancel, booked[1])).toMatchObject({ state: 'cancelled' });
  const trail = await world.db
    .selectFrom('auditEntry')
    .selectAll()
    .where('subjectId', '=', id)
    .execute();
  expect(trail).toContainEqual(
    expect.objectContaining({
      actorId: provider.id,
      summary: 'Times changed: 9 shifts from Tue 12 Jan',
    }),
  );
});

test('nights can become days, and somebody whom the new times do not fit is released from that date only', async () => {
  const { world, id, seeker, provider } = await staffed({
    start: '2027-01-11T20:00',
    end: '2027-01-12T08:00',
    pattern: { weekdays: [1, 2, 3], until: '2027-01-13' },
  });
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-10T20:00', '2027-01-11T06:00'),
  });
  await provider.call(change, { id, startTime: '07:00', endTime: '19:00' });
  expect(await bookedDays(seeker, id)).toEqual(['01-12', '01-13']);
  expect(await inboxOf(world, seeker, 'Released: Mon 11 Jan')).toHaveLength(1);
});

test('headcount never goes below the places taken, those on Hub trips included', async () => {
  const { world, id, shifts, provider } = await staffed({ headcount: 3 });
  await movePlaces(world.context(), [shifts[1].id], 2);
  await expect(movePlaces(world.context(), [shifts[0].id, shifts[1].id], 1)).rejects.toMatchObject({
    code: 'places_taken',
  });
  expect((await provider.refusal(change, { id, headcount: 2 })).message).toBe(
    "Tue 12 Jan already has 3 places taken, so its headcount can't go below 3",
  );
  await provider.call(change, { id, headcount: 4 });
  expect((await liveShifts(world, id)).slice(0, 2)).toMatchObject([
    { headcount: 4 },
    { headcount: 2, movedPlaces: 2 },
  ]);
  await movePlaces(world.context(), [shifts[1].id], -2);
  expect((await liveShifts(world, id))[1]).toMatchObject({ headcount: 4, movedPlaces: 0 });
});

test('days are changed, paused, resumed, extended and ended, and a cancelled date stays cancelled', async () => {
  const { world, id, shifts, seeker, provider } = await staffed();
  const days = async () => (await liveShifts(world, id)).map(dayOf).join(' ');
  await provider.call(cancelShift, shifts[5]);
  await provider.call(change, { id, from: '2027-01-14', weekdays: [1, 6] });
  expect(await days()).toBe('01-11 01-12 01-13 01-16');
  await provider.call(setEnd, { id, until: '2027-02-01' });
  expect(await days()).toBe('01-11 01-12 01-13 01-16 01-23 01-25 01-30 02-01');
  await provider.call(pause, { id, first: '2027-01-23', last: '2027-01-30' });
  await provider.call(pause, { id, first: '2027-01-25', last: '2027-01-26', resume: true });
  expect(await days()).toBe('01-11 01-12 01-13 01-16 01-25 02-01');
  await provider.call(setEnd, { id, until: '2027-01-12' });
  expect(await days()).toBe('01-11 01-12');
  expect(await bookedDays(seeker, id)).toEqual(['01-11', '01-12']);
  expect(await inboxOf(world, seeker, 'Cancelled')).toHaveLength(3);
  expect(await inboxOf(world, seeker, 'more shift')).toHaveLength(3);
});

test("a change from beyond an ongoing request's last shift leaves the old times until then", async () => {
  const { world, id, provider } = await staffed({ pattern: { weekdays: [1] } });
  await provider.call(change, { id, from: '2027-05-03', startTime: '10:00' });
  world.setTime('2027-02-20T09:00');
  await world.sweep();
  expect(
    (await liveShifts(world, id))
      .slice(-3)
      .map((shift) => `${dayOf(shift)} ${ukTimeOf(shift.startsAt)}`),
  ).toEqual(['04-26 09:00', '05-03 10:00', '05-10 10:00']);
});

test('cancelling a request spares a shift that somebody has checked in to', async () => {
  const { world, id, shifts, seeker, provider } = await staffed();
  const { booked } = await seeker.call(placementRoutes.role, { id });
  world.setTime('2027-01-11T08:40');
  await seeker.call(attendanceRoutes.checkIn, booked[0]);
  expect(await provider.refusal(changeShift, { id: shifts[0].id, headcount: 2 })).toMatchObject({
    code: 'not_changeable',
  });
  await provider.call(cancel, { id });
  expect(await liveShifts(world, id)).toMatchObject([{ filled: 1 }]);
  expect(await bookedDays(seeker, id)).toEqual([]);
});

test('a one-off shift moves to another date with its booking, and becomes urgent if that is within a day', async () => {
  const world = await startWorld();
  const [{ id, shifts }, seeker] = [
    await postLongTerm(world, { term: 'oneOff', pattern: undefined, headcount: 2 }),
    await world.seeker(),
  ];
  await seeker.call(bookingRoutes.claim, shifts[0]);
  await world.provider.call(changeShift, {
    id: shifts[0].id,
    date: '2027-01-04',
    startTime: '15:00',
  });
  expect(await world.provider.call(get, { id })).toMatchObject({
    urgent: true,
    filled: 1,
    startsAt: '2027-01-04T15:00:00.000Z',
  });
});

test('a rotation changes to another that starts on the chosen date, and keeps to it when extended', async () => {
  const { world, id, seeker, provider } = await staffed({
    pattern: { rotation: { on: 4, off: 4 }, until: '2027-01-31' },
  });
  const days = async () =>
    (await liveShifts(world, id)).map((shift) => dayOf(shift).slice(3)).join(' ');
  const rotation = { on: 2, off: 3 };
  expect(await provider.refusal(change, { id, rotation, weekdays: [1] })).toMatchObject({
    code: 'bad_pattern',
  });
  await provider.call(change, { id, from: '2027-01-18', rotation });

  expect(await days()).toBe('11 12 13 14 18 19 23 24 28 29');
  expect((await bookedDays(seeker, id)).slice(4)).toEqual(['01-19', '01-28', '01-29']);
  expect((await provider.call(get, { id })).schedule).toMatchObject({
    days: '2 on, 3 off',
    rotation,
  });
  await provider.call(setEnd, { id, until: '2027-02-04' });
  expect(await days()).toBe('11 12 13 14 18 19 23 24 28 29 02 03');

  const other = await world.seeker();
  const lineOf = async (line) =>
    (await other.call(placementRoutes.role, { id, line })).dates
      .map(dayOf)
      .filter((day) => day >= '01-18');
  expect([await lineOf('A'), await lineOf('B')]).toEqual([
    ['01-18', '01-19', '01-28', '01-29'],
    ['01-23', '01-24', '02-02', '02-03'],
  ]);
});
