import { requestRoutes } from '@flexshift/contract/requests';
import { ukTimeOf } from '@flexshift/rules/time/instants';
import { expect, test } from 'vitest';
import { dayOf, inboxOf, liveShifts, longTerm, postLongTerm } from '#test/requests';
import { ROLE, startWorld } from '#test/world';

const { post, estimate, list, get, cancel } = requestRoutes;
const everyDay = [1, 2, 3, 4, 5, 6, 7];

test('a pattern of nights is priced on real hours, and keeps its times across the clock change', async () => {
  const world = await startWorld();
  const nights = longTerm(world, {
    start: '2027-02-01T20:00',
    end: '2027-02-02T08:00',
    headcount: 2,
    pattern: { weekdays: everyDay, until: '2027-05-03' },
  });
  expect(await world.provider.call(estimate, nights)).toEqual({
    shiftCount: 92,
    hours: 1103,
    ratePence: 1950,
    totalPence: 4_301_700,
    urgent: false,
    tooMuchForOne: true,
  });
  const { id, shifts } = await world.provider.call(post, nights);
  const cover = await liveShifts(world, id);
  expect(cover.map((shift) => shift.id)).toEqual(shifts.map((shift) => shift.id));
  expect(
    new Set(cover.map((shift) => `${ukTimeOf(shift.startsAt)}-${ukTimeOf(shift.endsAt)}`)),
  ).toEqual(new Set(['20:00-08:00']));
});

test('rotations, skipped dates and several dates each make the right shifts', async () => {
  const world = await startWorld();
  const daysOf = async (details) =>
    (await liveShifts(world, (await postLongTerm(world, details)).id)).map(dayOf);
  expect(
    await daysOf({
      pattern: { rotation: { on: 2, off: 2 }, until: '2027-01-19', skip: ['2027-01-15'] },
    }),
  ).toEqual(['01-11', '01-12', '01-16', '01-19']);
  expect(
    await daysOf({
      term: 'oneOff',
      pattern: undefined,
      alsoOn: ['2027-02-01', '2027-01-08', '2027-01-11'],
    }),
  ).toEqual(['01-08', '01-11', '02-01']);
  expect(await daysOf({ pattern: undefined })).toEqual(['01-11']);
});

test('a request that cannot be right is refused with its cause, and nothing is posted', async () => {
  const world = await startWorld();
  const other = await world.newProvider({ approved: false });
  for (const [details, message] of [
    [{ pattern: { weekdays: [2], until: '2027-02-01' } }, 'The first shift is on a Monday'],
    [{ pattern: { weekdays: [1], until: '2027-01-10' } }, 'before the first shift'],
    [{ pattern: { weekdays: [1], until: '2028-02-01' } }, '12 months'],
    [{ pattern: { weekdays: [], until: '2027-02-01' } }, 'at least one day'],
    [{ pattern: { until: '2027-02-01' } }, 'either weekdays or a rotation'],
    [{ pattern: { weekdays: [1], until: '2027-01-11', skip: ['2027-01-11'] } }, 'skipped'],
    [{ term: 'oneOff', pattern: undefined, alsoOn: ['2027-01-01'] }, 'in the future'],
    [{ end: '2027-01-12T17:00' }, '16 hours'],
    [{ headcount: 201 }, '200 or less'],
    [{ siteId: other.siteId }, "couldn't find that site"],
  ]) {
    for (const route of [estimate, post])
      expect((await world.provider.refusal(route, longTerm(world, details))).message).toContain(
        message,
      );
  }
  expect(await other.refusal(post, longTerm(world, { siteId: other.siteId }))).toMatchObject({
    code: 'provider_not_approved',
  });
  expect((await world.coordinator.call(list)).items).toEqual([]);
});

test('a start under 24 hours away is urgent whatever the toggle says', async () => {
  const world = await startWorld('2027-01-10T09:01');
  const { id } = await postLongTerm(world, { term: 'oneOff', pattern: undefined, urgent: false });
  expect(await world.provider.call(get, { id })).toMatchObject({
    urgent: true,
    state: 'open',
    filled: 0,
    needed: 1,
  });
});

test('an ongoing request is kept 12 weeks ahead, until it is cancelled', async () => {
  const world = await startWorld();
  const { id, shifts } = await postLongTerm(world, { pattern: { weekdays: [1] } });
  expect(shifts).toHaveLength(12);
  world.setTime('2027-02-02T09:00');
  await world.sweep();
  await world.sweep();
  expect((await liveShifts(world, id)).map(dayOf).slice(-2)).toEqual(['04-19', '04-26']);

  await world.provider.call(cancel, { id });
  world.setTime('2027-03-02T09:00');
  await world.sweep();
  expect((await liveShifts(world, id)).map(dayOf)).toEqual(['01-11', '01-18', '01-25', '02-01']);
});

test('a gap raises a warning 14, 7 and 2 days ahead, once each', async () => {
  const world = await startWorld('2027-01-01T09:00');
  await postLongTerm(world, {
    start: '2027-01-18T09:00',
    end: '2027-01-18T17:00',
    headcount: 2,
    pattern: { weekdays: [1], until: '2027-01-18' },
  });
  for (const day of ['03', '04', '04', '10', '12', '16', '17']) {
    world.setTime(`2027-01-${day}T10:00`);
    await world.sweep();
  }
  expect(await inboxOf(world, world.provider, 'Gap in')).toEqual(
    [14, 6, 2].map(
      (days) => `Gap in ${days} days at Test Depot. 2 places still to fill: Mon 18 Jan (2).`,
    ),
  );
});

test('a warning counts the gaps that it does not name', async () => {
  const world = await startWorld('2027-01-10T09:00');
  await postLongTerm(world, {
    start: '2027-01-13T09:00',
    end: '2027-01-13T17:00',
    headcount: 2,
    pattern: { weekdays: everyDay, until: '2027-01-15' },
  });
  world.setTime('2027-01-11T09:00');
  await world.sweep();
  expect(await inboxOf(world, world.provider, 'Gap in')).toEqual([
    'Gap in 2 days at Test Depot. 2 places still to fill: Wed 13 Jan (2). The next 14 days have 4 more.',
  ]);
});

test("the list pages through a provider's own requests, and a coordinator's through everybody's", async () => {
  const world = await startWorld();
  const other = await world.newProvider();
  const theirs = await other.call(post, longTerm(world, { siteId: other.siteId }));
  const ids = [];
  for (const day of [12, 13, 14])
    ids.push(
      (
        await postLongTerm(world, {
          term: 'oneOff',
          pattern: undefined,
          start: `2027-01-${day}T09:00`,
          end: `2027-01-${day}T17:00`,
        })
      ).id,
    );
  const first = await world.provider.call(list, { limit: 2 });
  const second = await world.provider.call(list, { limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((item) => item.id)).toEqual(ids);
  expect((await world.coordinator.call(list, { view: 'longTerm' })).items).toMatchObject([
    { id: theirs.id, needed: 10 },
  ]);
  expect(await world.provider.refusal(get, theirs)).toMatchObject({ status: 404 });
  expect(await world.provider.refusal(cancel, theirs)).toMatchObject({ status: 404 });

  await world.provider.call(cancel, { id: ids[2] });
  world.setTime('2027-01-12T18:00');
  expect(
    (await world.provider.call(list, { view: 'past' })).items.map((item) => item.state),
  ).toEqual(['completed', 'cancelled']);
});

test("a coordinator lists one provider's requests, and a provider still sees only its own", async () => {
  const world = await startWorld();
  const other = await world.newProvider();
  const shift = { role: ROLE, start: '2027-02-01T09:00', end: '2027-02-01T17:00', headcount: 1 };
  await world.provider.call(post, { ...shift, siteId: world.provider.siteId });
  const { id } = await other.call(post, { ...shift, siteId: other.siteId });
  const { providerId } = other;
  expect((await world.coordinator.call(list, { providerId })).items).toMatchObject([{ id }]);
  expect((await world.provider.call(list, { providerId })).items).toEqual([]);
});
