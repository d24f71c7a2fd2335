import { rateRoutes } from '@flexshift/contract/rates';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { ROLE as role, startWorld } from '#test/world';

const { list, minimumWages, remove, set, setMinimumWage } = rateRoutes;

test('a rate must exceed the minimum wage of every age that it covers', async () => {
  const { coordinator } = await startWorld();
  const rate = { role, effectiveFrom: '2027-01-04' };
  for (const basePayPence of [1200, 1271]) {
    expect(await coordinator.refusal(set, { ...rate, basePayPence })).toMatchObject({
      status: 422,
      message: 'Rate must be above minimum wage',
    });
  }
  await coordinator.call(set, { ...rate, band: 'from18', basePayPence: 1200 });
  await coordinator.call(set, { ...rate, basePayPence: 1272 });
  expect((await coordinator.call(list)).items.map((row) => [row.band, row.basePayPence])).toEqual([
    ['all', 1272],
    ['from18', 1200],
  ]);
});

test('a warning starts eight weeks before a rise overtakes a rate, unless a new rate comes first', async () => {
  const world = await startWorld('2027-02-03T09:00');
  const { coordinator } = world;
  const warnings = async () => (await coordinator.call(list)).items.map((rate) => rate.warning);
  const warning = { overtakenOn: '2027-04-01', minimumPence: 1321 };
  expect(await warnings()).toEqual([null]);
  world.setTime('2027-02-04T09:00');
  expect(await warnings()).toEqual([warning]);

  await coordinator.call(set, { role, effectiveFrom: '2027-04-01', basePayPence: 1350 });
  expect(await warnings()).toEqual([null, null]);
  await coordinator.call(remove, { role, effectiveFrom: '2027-04-01' });
  expect(await warnings()).toEqual([warning]);
  expect(await coordinator.refusal(remove, { role, effectiveFrom: '2024-04-01' })).toMatchObject({
    code: 'in_force',
  });
});

test('a backdated rise is added to shifts since its date, and a backdated cut takes nothing away', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const before = await world.work(seeker, '2027-01-11T09:00', '2027-01-11T17:00');
  const since = await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:00');
  await world.provider.call(timesheetRoutes.approve, { ids: [before.id, since.id] });
  for (const basePayPence of [1400, 1350]) {
    await world.coordinator.call(set, { role, effectiveFrom: '2027-01-12', basePayPence });
    await world.runTasks();
  }
  const grossOf = async ({ id }: { id: string }) =>
    (await seeker.call(timesheetRoutes.get, { id })).pay?.grossPence;
  expect([await grossOf(before), await grossOf(since)]).toEqual([10400, 11200]);
});

test('the minimum wage can be extended and confirmed, but not lowered or rewritten', async () => {
  const world = await startWorld('2027-06-01T09:00');
  const { coordinator } = world;
  const announced = (await coordinator.call(minimumWages)).items[0]!;
  const next = { ...announced, effectiveFrom: '2028-04-01', adultPence: 1390 };

  expect(
    await coordinator.refusal(setMinimumWage, { ...announced, adultPence: 1330 }),
  ).toMatchObject({ code: 'in_force' });
  expect((await coordinator.refusal(setMinimumWage, { ...next, youthPence: 381 })).fields).toEqual({
    youthPence: 'This is below the figure before it, £8.31',
  });
  await coordinator.call(setMinimumWage, { ...announced, announced: false });
  await coordinator.call(setMinimumWage, next);
  expect((await coordinator.call(minimumWages)).items.slice(0, 2)).toEqual([
    next,
    { ...announced, announced: false },
  ]);
  expect(
    await coordinator.refusal(set, { role, effectiveFrom: '2028-04-01', basePayPence: 1390 }),
  ).toMatchObject({ code: 'below_minimum_wage' });
});
