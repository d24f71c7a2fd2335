import { placementRoutes } from '@flexshift/contract/placements';
import { qualificationRoutes } from '@flexshift/contract/qualifications';
import { expect, test } from 'vitest';
import { bookedDays, inboxOf, postLongTerm } from '#test/requests';
import { startWorld } from '#test/world';

const { list, set, remove } = qualificationRoutes;

test("a qualification is checked on each shift's date, and shortening or removing it releases bookings", async () => {
  const world = await startWorld();
  const [{ id }, seeker] = [
    await postLongTerm(world, { qualifications: ['first-aid'] }),
    await world.seeker(),
  ];
  const held = { workerId: seeker.id, code: 'first-aid' };
  expect(await seeker.refusal(placementRoutes.commit, { id })).toMatchObject({
    message: 'Needs: First aid at work',
  });
  expect(await seeker.refusal(set, { ...held, expiresOn: null })).toMatchObject({ status: 403 });
  await world.coordinator.call(set, { ...held, expiresOn: '2027-01-21' });
  expect((await seeker.refusal(placementRoutes.commit, { id })).message).toContain(
    '1 date: Fri 22 Jan',
  );
  await seeker.call(placementRoutes.commit, { id, leaveOut: ['2027-01-22'] });

  await world.coordinator.call(set, { ...held, expiresOn: '2027-01-12' });
  expect(await bookedDays(seeker, id)).toEqual(['01-11', '01-12']);
  expect(await inboxOf(world, seeker, '7 shifts released')).toHaveLength(1);
  await world.coordinator.call(remove, held);
  expect(await bookedDays(seeker, id)).toEqual([]);
  expect(await (await world.seeker()).refusal(list, held)).toMatchObject({ status: 404 });
});

test('reminders come 60, 30 and 7 days before an expiry, once each', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await world.coordinator.call(set, {
    workerId: seeker.id,
    code: 'dbs-enhanced',
    expiresOn: '2027-04-01',
  });
  const counts = [];
  for (const date of ['01-30', '01-31', '03-01', '03-02', '03-25', '03-26']) {
    world.setTime(`2027-${date}T09:00`);
    await world.sweep();
    counts.push((await inboxOf(world, seeker, 'Enhanced DBS check runs out on 1 Apr 2027')).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 3, 3]);
});
