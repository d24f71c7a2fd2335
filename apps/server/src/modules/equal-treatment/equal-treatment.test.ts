import { equalTreatmentRoutes } from '@flexshift/contract/equal-treatment';
import { absenceRoutes } from '@flexshift/contract/holiday-admin';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { addDays } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { inboxOf } from '#test/requests';
import { ROLE, startWorld } from '#test/world';

const { list, setRate, addBreak } = equalTreatmentRoutes;

async function start() {
  const world = await startWorld('2026-06-01T09:00');
  const seeker = await world.seeker();
  const work = (week: number, details = {}) => {
    const date = addDays('2026-06-08', (week - 1) * 7);
    return world.work(seeker, `${date}T09:00`, `${date}T17:00`, details);
  };
  const rate = { providerId: world.provider.providerId, role: ROLE, payPence: 1500 };
  return { world, seeker, work, rate };
}

test('the clock warns at week 10, and from week 13 the comparable rate reaches pay, holiday and the charge', async () => {
  const { world, seeker, work, rate } = await start();
  for (let week = 1; week <= 9; week++) await work(week);
  expect(await inboxOf(world, world.provider, 'week 13')).toEqual([]);
  await work(10);
  for (const person of [world.provider, world.coordinator, seeker])
    expect(await inboxOf(world, person, 'week 13')).toHaveLength(1);

  expect(await (await world.newProvider()).refusal(setRate, rate)).toMatchObject({ status: 404 });
  expect(await world.provider.call(setRate, rate)).toEqual({ extraChargePence: 258 });
  await work(11);
  expect(await work(12)).toMatchObject({ basePayPence: 1300, chargePence: 1950 });
  expect(await work(13)).toMatchObject({
    basePayPence: 1500,
    grossPence: 12_000,
    holidayPence: 1448,
    chargePence: 2208,
  });
  expect((await seeker.call(list)).items).toMatchObject([
    { weeks: 13, comparablePayPence: 1500, chargePence: null, comparableChargePence: null },
  ]);

  expect(await work(14, { siteId: (await world.newProvider()).siteId })).toMatchObject({
    basePayPence: 1300,
  });
  expect(await work(20)).toMatchObject({ basePayPence: 1300, chargePence: 1950 });
  expect((await world.provider.call(list)).items).toMatchObject([{ weeks: 1 }]);
});

test('a rate that is entered late, or weeks that come to light, pay the difference on shifts already approved', async () => {
  const { world, seeker, work, rate } = await start();
  const sheets = [await work(12), await work(13)];
  await world.provider.call(timesheetRoutes.approve, { ids: sheets.map(({ id }) => id) });
  await world.provider.call(setRate, rate);
  await world.coordinator.call(addBreak, {
    ...rate,
    workerId: seeker.id,
    reason: 'otherAgency',
    firstDate: '2026-06-08',
    lastDate: '2026-08-20',
  });

  const entries = await world.db.selectFrom('workEntry').selectAll().execute();
  const paid = sheets.map(({ id }) =>
    entries
      .filter((entry) => entry.timesheetId === id)
      .reduce((sum, entry) => sum + entry.grossPence, 0),
  );
  expect(paid).toEqual([10_400, 12_000]);
});

test('recorded sickness keeps the weeks through a long gap', async () => {
  const { world, seeker, work } = await start();
  await work(1);
  await world.coordinator.call(absenceRoutes.record, {
    workerId: seeker.id,
    kind: 'sick',
    startsOn: '2026-06-09',
    endsOn: '2026-08-01',
  });
  await work(12);
  expect((await seeker.call(list)).items).toMatchObject([{ weeks: 2 }]);
});
