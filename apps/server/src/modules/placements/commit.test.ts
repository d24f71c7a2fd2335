import { bookingRoutes } from '@flexshift/contract/bookings';
import { offerRoutes, placementRoutes } from '@flexshift/contract/placements';
import { requestRoutes } from '@flexshift/contract/requests';
import { expect, test } from 'vitest';
import { bookedDays, dayOf, inboxOf, liveShifts, postLongTerm } from '#test/requests';
import { startWorld } from '#test/world';
import { inviteWorkers } from './invite';

const { role, commit, list, giveNotice, applicants, decide } = placementRoutes;
const nights = {
  start: '2027-02-01T20:00',
  end: '2027-02-02T08:00',
  pattern: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2027-05-03' },
};

test('two rota lines cover every night between them, and nobody can take both', async () => {
  const world = await startWorld();
  const { id } = await postLongTerm(world, nights);
  const [first, second] = [await world.seeker(), await world.seeker()];
  expect(await first.call(role, { id })).toMatchObject({
    tooMuchForOne: true,
    weeklyMinutes: 42 * 60,
    payPence: 1300,
  });
  expect(await first.call(commit, { id, line: 'A' })).toEqual({ state: 'active', shiftCount: 48 });
  expect(await first.refusal(commit, { id, line: 'B' })).toMatchObject({ status: 409 });
  await second.call(commit, { id, line: 'B' });
  expect(await world.provider.call(requestRoutes.get, { id })).toMatchObject({
    state: 'filled',
    filled: 92,
    teamSize: 2,
    continuityPercent: 100,
  });
});

test('a clashing date is named and stops the whole commitment, until it is left out', async () => {
  const world = await startWorld();
  const [{ id }, seeker] = [await postLongTerm(world), await world.seeker()];
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-13T12:00', '2027-01-13T18:00'),
  });
  const weekdays = [1, 3];
  const { dates } = await seeker.call(role, { id, weekdays });
  expect(dates.map((date) => date.problem?.code)).toEqual([
    undefined,
    'overlap',
    undefined,
    undefined,
  ]);
  expect(await seeker.refusal(commit, { id, weekdays })).toMatchObject({
    code: 'dates_clash',
    message: expect.stringContaining('Wed 13 Jan'),
  });
  expect(await bookedDays(seeker, id)).toEqual([]);

  const choice = { id, weekdays, leaveOut: ['2027-01-13'] };
  await Promise.all([seeker.call(commit, choice), seeker.call(commit, choice)]);
  expect(await bookedDays(seeker, id)).toEqual(['01-11', '01-18', '01-20']);
  expect((await seeker.call(list)).items).toMatchObject([{ state: 'active', shiftCount: 3 }]);
});

test('of seekers racing for one whole role, one gets all of it and the rest get none', async () => {
  const world = await startWorld();
  const { id } = await postLongTerm(world);
  const seekers = await Promise.all([1, 2, 3, 4, 5].map(() => world.seeker()));
  const answers = await Promise.all(seekers.map((seeker) => seeker.send(commit, { id })));
  expect(answers.map((answer) => answer.statusCode).sort()).toEqual([200, 409, 409, 409, 409]);
  expect(await world.provider.call(requestRoutes.get, { id })).toMatchObject({
    team: [{ shiftCount: 10 }],
  });
});

test('notice reopens the later shifts, but cannot drop one within 24 hours', async () => {
  const world = await startWorld();
  const [{ id }, seeker] = [await postLongTerm(world), await world.seeker()];
  await seeker.call(commit, { id });
  const { placement } = await seeker.call(role, { id });
  world.setTime('2027-01-10T12:00');
  expect(await (await world.seeker()).refusal(giveNotice, { id: placement.id })).toMatchObject({
    status: 404,
  });
  expect(await seeker.refusal(giveNotice, { id: placement.id })).toMatchObject({
    code: 'too_late_to_cancel',
  });
  expect(await seeker.call(giveNotice, { id: placement.id, lastDate: '2027-01-12' })).toEqual({
    releasedCount: 8,
  });
  expect((await liveShifts(world, id)).filter((shift) => shift.filled).map(dayOf)).toEqual([
    '01-11',
    '01-12',
  ]);
  expect(await inboxOf(world, world.provider, '8 places reopened, from Wed 13 Jan')).toHaveLength(
    1,
  );
});

test('an ongoing placement takes its days as they are posted, skips a clash, and stops at its notice', async () => {
  const world = await startWorld();
  const [{ id }, seeker] = [
    await postLongTerm(world, { pattern: { weekdays: [1, 2] } }),
    await world.seeker(),
  ];
  await seeker.call(commit, { id, weekdays: [1] });
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-04-12T12:00', '2027-04-12T18:00'),
  });
  const { placement } = await seeker.call(role, { id });
  await seeker.call(giveNotice, { id: placement.id, lastDate: '2027-04-20' });
  // Late enough to post four more weeks, with the shifts in between worked.
  for (const booking of (await seeker.call(role, { id })).booked.slice(0, 4))
    await world.attend(seeker, booking.id, booking.startsAt, booking.endsAt);
  world.setTime('2027-02-05T09:00');
  await world.sweep();
  expect((await bookedDays(seeker, id)).slice(-3)).toEqual(['03-29', '04-05', '04-19']);
  expect(await inboxOf(world, seeker, 'Not booked: Mon 12 Apr')).toHaveLength(1);
});

test('where the provider picks, nothing is booked until they do', async () => {
  const world = await startWorld();
  const { id, shifts } = await postLongTerm(world, { byApplication: true });
  const [first, second, third] = [await world.seeker(), await world.seeker(), await world.seeker()];
  expect(await first.refusal(bookingRoutes.claim, shifts[0])).toMatchObject({
    code: 'application_needed',
  });
  expect(await first.call(commit, { id, weekdays: [1] })).toEqual({
    state: 'applied',
    shiftCount: 2,
  });
  await second.call(commit, { id });
  await inviteWorkers(world.context(), [
    { workerId: third.id, requestId: id, shiftIds: [shifts[1].id] },
  ]);
  const [offer] = (await third.call(offerRoutes.list)).items;
  expect(await third.call(offerRoutes.accept, offer)).toMatchObject({ state: 'applied' });
  expect(await world.provider.call(requestRoutes.get, { id })).toMatchObject({ filled: 0 });

  const idOf = async ({ name }) =>
    (await world.provider.call(applicants, { id })).items.find((item) => item.name === name).id;
  const [one, two, three] = [await idOf(first), await idOf(second), await idOf(third)];
  expect(
    await (await world.newProvider()).refusal(decide, { id: one, accept: true }),
  ).toMatchObject({ status: 404 });
  expect(await world.provider.call(decide, { id: one, accept: true })).toEqual({ shiftCount: 2 });
  expect(await world.provider.call(decide, { id: two, accept: true })).toEqual({ shiftCount: 8 });
  expect(await world.provider.refusal(decide, { id: three, accept: true })).toMatchObject({
    code: 'no_dates',
  });
  await world.provider.call(decide, { id: three, accept: false });
  expect(await world.provider.refusal(decide, { id: three, accept: true })).toMatchObject({
    code: 'already_answered',
  });
  expect(await inboxOf(world, second, 'No longer possible: Mon 11 Jan, Mon 18 Jan')).toHaveLength(
    1,
  );
});

test('an applicant is told when the role is cancelled', async () => {
  const world = await startWorld();
  const [{ id }, seeker] = [
    await postLongTerm(world, { byApplication: true }),
    await world.seeker(),
  ];
  await seeker.call(commit, { id });
  await world.provider.call(requestRoutes.cancel, { id });
  await world.sweep();
  expect(await inboxOf(world, seeker, 'no longer available')).toHaveLength(1);
  expect((await seeker.call(list)).items).toEqual([]);
});
