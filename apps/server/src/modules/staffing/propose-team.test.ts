import { offerRoutes } from '@flexshift/contract/placements';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { slotBit } from '@flexshift/rules/availability';
import { expect, test } from 'vitest';
import { MANCHESTER, postNights, WAKEFIELD } from '#test/staffing';
import { startWorld } from '#test/world';

const nights = (...weekdays: number[]) =>
  weekdays.reduce((bits, weekday) => bits | slotBit(weekday, 'night'), 0);

test('a plan covers the most, then uses the fewest people, then the least travel', async () => {
  const world = await startWorld();
  // Taking the nearest, or the freest, first would need three people.
  await world.seeker({ name: 'Midweek', availability: nights(2, 3, 4, 5) });
  await world.seeker({ name: 'Mondays', availability: nights(1) });
  const early = await world.seeker({
    name: 'Early',
    availability: nights(1, 2, 3),
    postcode: WAKEFIELD,
  });
  await world.seeker({ name: 'Late, further', availability: nights(4, 5, 6), postcode: WAKEFIELD });
  const late = await world.seeker({ name: 'Late', availability: nights(4, 5, 6) });
  await world.seeker({ name: 'Sundays', availability: nights(7), postcode: MANCHESTER });
  const { id } = await postNights(world, '2027-02-01', 14);
  const namesIn = (plan: { members: { name: string }[] }) =>
    plan.members.map(({ name }) => name).sort();

  const plan = await world.coordinator.call(staffingRoutes.proposeTeam, { id });
  expect([plan.places, plan.covered, plan.upperBound, namesIn(plan)]).toEqual([
    14,
    12,
    12,
    ['Early', 'Late'],
  ]);
  const wider = await world.coordinator.call(staffingRoutes.proposeTeam, { id, miles: 50 });
  expect([wider.covered, namesIn(wider)]).toEqual([14, ['Early', 'Late', 'Sundays']]);

  const members = plan.members.map(({ workerId, shifts }) => ({
    workerId,
    shiftIds: shifts.map((shift) => shift.id),
  }));
  expect(await world.coordinator.call(staffingRoutes.invite, { id, members })).toEqual({
    invited: 2,
  });
  expect((await world.coordinator.call(staffingRoutes.get, { id })).openPlaces).toBe(14);
  await early.call(offerRoutes.accept, (await early.call(offerRoutes.list)).items[0]);
  await late.call(offerRoutes.decline, (await late.call(offerRoutes.list)).items[0]);
  expect(namesIn(await world.coordinator.call(staffingRoutes.proposeTeam, { id }))).toEqual([
    'Late, further',
  ]);
});

test('every member can accept their whole rota, across a clock change and within their own limits', async () => {
  const world = await startWorld();
  const seekers = [
    await world.seeker({ name: 'Usual' }),
    await world.seeker({ name: 'Opted out', optedOutAt: world.context().now }),
    await world.seeker({ name: 'Student', weeklyCapMinutes: 20 * 60 }),
    await world.seeker({ name: 'Leaving', rtwExpiresOn: '2027-10-19' }),
  ];
  const { id } = await postNights(world, '2027-10-18', 21, { headcount: 3 });
  const plan = await world.coordinator.call(staffingRoutes.proposeTeam, { id });
  expect(Object.fromEntries(plan.members.map(({ name, shifts }) => [name, shifts.length]))).toEqual(
    {
      'Opted out': 14,
      Usual: 11,
      Student: 3,
      Leaving: 2,
    },
  );

  const members = plan.members.map(({ workerId, shifts }) => ({
    workerId,
    shiftIds: shifts.map((shift) => shift.id),
  }));
  await world.coordinator.call(staffingRoutes.invite, { id, members });
  for (const seeker of seekers)
    await seeker.call(offerRoutes.accept, (await seeker.call(offerRoutes.list)).items[0]);
  expect((await world.coordinator.call(staffingRoutes.get, { id })).openPlaces).toBe(
    63 - plan.covered,
  );
});
