import { accountRoutes } from '@flexshift/contract/accounts';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { holidayRoutes, leaveRoutes } from '@flexshift/contract/holiday';
import { absenceRoutes, holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { adjustmentRoutes } from '@flexshift/contract/payroll';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { seekerRoutes } from '@flexshift/contract/workers';
import { expect, test } from 'vitest';
import { giveBalance, payWeek, workDays, type Seeker } from '#test/holiday';
import { PASSWORD, startWorld } from '#test/world';
import { planHoliday, settleHoliday } from './run-holiday';

const balanceOf = async (seeker: Seeker) => (await seeker.call(holidayRoutes.summary, {})).balance;
const entriesOf = async (seeker: Seeker) => (await seeker.call(holidayRoutes.entries, {})).items;

test('each entry shows its sum, and what is booked is still to come', async () => {
  const world = await startWorld();
  expect(
    await world.anyone.call(holidayRoutes.estimate, { hours: 10, basePayPence: 1200 }),
  ).toEqual({
    grossPence: 12_000,
    holidayPence: 1448,
    leaveMinutes: 72,
    statutoryMinutes: 60,
  });
  const seeker = await world.seeker();
  const [timesheet] = await workDays(world, seeker, '2027-01-11', [10]);
  expect(await entriesOf(seeker)).toMatchObject([
    {
      kind: 'work',
      pence: 1569,
      minutes: 72,
      sourceId: timesheet!.id,
      shift: { workDate: '2027-01-11', siteName: 'Test Depot' },
      working: expect.stringContaining('10 h × £13.00 × 12.07% = £15.69'),
    },
  ]);

  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-20T09:00', '2027-01-20T17:00'),
  });
  expect((await seeker.call(holidayRoutes.summary, {})).toCome).toEqual({
    pence: 1255,
    minutes: 60,
    shiftCount: 1,
  });
  await payWeek(world, '2027-01-11');
  const forecastFor = (date: string) => seeker.call(holidayRoutes.forecast, { date });
  expect((await forecastFor('2027-01-25')).booked.minutes).toBe(72);
  expect((await forecastFor('2027-01-26')).booked).toEqual({ minutes: 132, pence: 2860 });
  expect(await forecastFor('2027-02-09')).toMatchObject({
    usualWeekMinutes: 600,
    usual: { minutes: 132 + 2 * 72 },
  });
  expect(await seeker.call(holidayRoutes.average, {})).toMatchObject({
    hourlyPence: 1300,
    referenceWeeks: 52,
    weeks: [{ weekStart: '2027-01-11', paidMinutes: 600, payPence: 13_000 }],
  });
});

test('holiday accrues on minimum wage top-ups and bonuses, but not on sick pay', async () => {
  const world = await startWorld(undefined, { basePayPence: 1272 });
  const seeker = await world.seeker();
  for (const day of [11, 12, 13, 14, 15])
    await world.work(seeker, `2027-01-${day}T09:00`, `2027-01-${day}T17:07`);
  for (const kind of ['bonus', 'sickPay'] as const) {
    await world.coordinator.call(adjustmentRoutes.add, {
      workerId: seeker.id,
      kind,
      amountPence: 10_000,
      reason: 'Agreed',
    });
  }
  const line = (await payWeek(world, '2027-01-11'))(seeker);
  expect(line).toMatchObject({ topUpPence: 742, holidayAccruedPence: 5 * 1228 + 90 + 1207 });
  expect((await balanceOf(seeker)).availablePence).toBe(line?.holidayAccruedPence);
  expect((await seeker.call(holidayRoutes.average, {})).payPence).toBe(50_880 + 742 + 10_000);
});

test('a corrected timesheet posts a difference, and never takes back leave that is booked', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const [timesheet] = await workDays(world, seeker, '2027-01-11', [12]);
  await payWeek(world, '2027-01-11');
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-20'], minutes: 80 });
  await world.coordinator.call(timesheetRoutes.changeHours, {
    id: timesheet!.id,
    finishedAt: '2027-01-11T15:00',
    reason: 'Left early',
  });
  expect(await entriesOf(seeker)).toMatchObject([
    { kind: 'writeOff', pence: 0, minutes: 20 },
    {
      kind: 'workCorrection',
      pence: -628,
      minutes: -27,
      working: expect.stringContaining('£12.55, in place of £18.83'),
    },
    { kind: 'work', pence: 1883, minutes: 87 },
  ]);
  expect((await payWeek(world, '2027-01-18'))(seeker)?.holidayPaidPence).toBe(1733);
  await expect(world.db.deleteFrom('holidayEntry').execute()).rejects.toThrow('append-only');
});

test('a leaver is paid out in full, whether marked as left, suspended or deleted', async () => {
  const world = await startWorld();
  const leavers = [await world.seeker(), await world.seeker(), await world.seeker()] as const;
  const idle = await world.seeker();
  await giveBalance(world, idle, 3, 5000);
  await idle.call(leaveRoutes.book, { dates: ['2027-03-01'], minutes: 60 });
  for (const seeker of leavers) await workDays(world, seeker, '2027-02-01', [8, 8]);
  world.setTime('2027-02-05T10:00');
  for (const { id } of [leavers[0], idle])
    await world.coordinator.call(holidayAdminRoutes.recordLeaver, { workerId: id });
  await world.coordinator.call(seekerRoutes.suspend, { id: leavers[1].id, reason: 'Conduct' });
  await leavers[2].call(accountRoutes.remove, { password: PASSWORD });

  const lineOf = await payWeek(world, '2027-02-01');
  for (const seeker of leavers)
    expect(lineOf(seeker)).toMatchObject({ workPence: 20_800, holidayPaidPence: 2600 });
  expect(lineOf(idle)?.holidayPaidPence).toBe(5000);
  expect((await idle.call(leaveRoutes.list, {})).items).toEqual([]);
  expect((await world.coordinator.call(holidayAdminRoutes.report, {})).liability).toEqual({
    pence: 0,
    minutes: 0,
    workerCount: 0,
  });
});

test('rolled-up pay comes with the wages, once, and its time off is never priced', async () => {
  const world = await startWorld();
  const [leaver, stayer] = [await world.seeker(), await world.seeker()];
  await giveBalance(world, stayer, 2, 3000);
  for (const seeker of [leaver, stayer]) {
    await seeker.call(holidayRoutes.setMethod, { rolledUp: true });
    await workDays(world, seeker, '2027-01-11', [8]);
  }
  const first = await payWeek(world, '2027-01-11');
  expect([first(leaver)?.holidayPaidPence, first(stayer)?.holidayPaidPence]).toEqual([1255, 1255]);
  expect(await balanceOf(stayer)).toMatchObject({
    availablePence: 3000,
    availableMinutes: 120,
    prepaidMinutes: 60,
  });

  await world.coordinator.call(holidayAdminRoutes.recordLeaver, { workerId: leaver.id });
  await stayer.call(leaveRoutes.book, { dates: ['2027-01-20'], minutes: 60, prepaid: true });
  const second = await payWeek(world, '2027-01-18');
  expect([second(leaver), second(stayer)]).toEqual([undefined, undefined]);
  expect(await balanceOf(stayer)).toMatchObject({ availablePence: 3000, prepaidMinutes: 0 });

  const inBelfast = await world.seeker({ postcode: 'BT1 1AA' });
  expect(await inBelfast.refusal(holidayRoutes.setMethod, { rolledUp: true })).toMatchObject({
    code: 'not_in_great_britain',
  });
  expect((await inBelfast.call(holidayRoutes.average, {})).referenceWeeks).toBe(12);
});

test('sick and family leave keep accruing, and days recorded by mistake are taken back', async () => {
  const world = await startWorld();
  const [sick, parent] = [await world.seeker(), await world.seeker()];
  await parent.call(holidayRoutes.setMethod, { rolledUp: true });
  for (const seeker of [sick, parent]) await workDays(world, seeker, '2027-01-11', [9, 8, 8]);
  await payWeek(world, '2027-01-11');
  const before = await balanceOf(sick);
  const { call, refusal } = world.coordinator;
  await call(absenceRoutes.record, { workerId: parent.id, kind: 'family', startsOn: '2027-01-18' });
  expect((await payWeek(world, '2027-01-18'))(parent)?.holidayPaidPence).toBe(3922);

  const absence = { workerId: sick.id, kind: 'sick', startsOn: '2027-01-18' } as const;
  const { id } = await call(absenceRoutes.record, absence);
  expect(await refusal(absenceRoutes.record, { ...absence, startsOn: '2027-03-01' })).toMatchObject(
    { code: 'absence_overlaps' },
  );
  await payWeek(world, '2027-01-25');
  expect(await balanceOf(sick)).toMatchObject({
    availablePence: before.availablePence + 7844,
    availableMinutes: before.availableMinutes + 362,
  });

  await call(absenceRoutes.end, { id, endsOn: '2027-01-24' });
  await payWeek(world, '2027-02-01');
  expect((await balanceOf(sick)).availableMinutes).toBe(before.availableMinutes + 181);
  await call(absenceRoutes.remove, { id });
  expect(await balanceOf(sick)).toEqual(before);
});

test("a draft and its approval agree, and neither releases a later week's holiday", async () => {
  const world = await startWorld();
  const [steady, starter] = [await world.seeker(), await world.seeker()];
  await workDays(world, steady, '2027-01-17', [8, 10]);
  await workDays(world, starter, '2027-01-18', [8]);
  const [ids, weekStart] = [[steady.id, starter.id], '2027-01-11'];
  const drafted = await planHoliday(world.context(), weekStart, ids, []);
  expect(ids.map((id) => drafted.get(id)?.balancePence)).toEqual([1255, 0]);
  expect(await settleHoliday(world.context(), { id: steady.id, weekStart }, ids, [])).toEqual(
    drafted,
  );
});
