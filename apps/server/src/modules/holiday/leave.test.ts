import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { holidayRoutes, leaveRoutes } from '@flexshift/contract/holiday';
import { expect, test } from 'vitest';
import { giveBalance, payWeek, workDays, type Seeker } from '#test/holiday';
import { startWorld } from '#test/world';

const balanceOf = async (seeker: Seeker) => (await seeker.call(holidayRoutes.summary, {})).balance;

test('leave pays the higher of its share of the balance and average hourly pay', async () => {
  const world = await startWorld();
  const [hub, flex, longDays] = [await world.seeker(), await world.seeker(), await world.seeker()];
  await workDays(world, hub, '2027-01-11', [12, 12, 12, 12]);
  await workDays(world, flex, '2027-01-11', [10, 10, 10]);
  await workDays(world, longDays, '2027-01-11', [12, 12, 12]);
  expect(await balanceOf(hub)).toMatchObject({
    pendingPence: 7532,
    pendingMinutes: 360,
    availableMinutes: 0,
  });
  expect(await hub.refusal(leaveRoutes.book, { dates: ['2027-01-16'], minutes: 60 })).toMatchObject(
    { code: 'not_enough_leave' },
  );

  await payWeek(world, '2027-01-11');
  expect(await balanceOf(flex)).toMatchObject({
    availablePence: 4707,
    availableMinutes: 240,
    pendingPence: 0,
  });
  const request = { dates: ['2027-01-20'], minutes: 360 };
  expect(await hub.call(leaveRoutes.quote, request)).toMatchObject({
    pence: 7800,
    takeHomePence: 6240,
    weeks: [{ payday: '2027-01-29', sharePence: 7532, averagePence: 7800 }],
  });
  const { id } = await hub.call(leaveRoutes.book, request);
  await flex.call(leaveRoutes.book, { ...request, minutes: 120 });
  await longDays.call(holidayRoutes.setMethod, { rolledUp: true });
  await longDays.call(leaveRoutes.book, { ...request, minutes: 261 });
  expect(await balanceOf(flex)).toMatchObject({
    reservedPence: 2354,
    reservedMinutes: 120,
    availablePence: 2353,
  });

  const lineOf = await payWeek(world, '2027-01-18');
  expect(lineOf(hub)).toMatchObject({
    holidayPaidPence: 7800,
    grossPence: 7800,
    netPence: 6240,
    paidMinutes: 0,
  });
  expect(await balanceOf(hub)).toMatchObject({ totalPence: 0, totalMinutes: 0 });
  const payslip = await hub.call(payslipRoutes.get, { id: lineOf(hub)!.runId });
  expect(payslip.additions).toMatchObject([
    { pence: 7532 },
    { label: 'Holiday top-up', pence: 268 },
  ]);
  expect(lineOf(flex)?.holidayPaidPence).toBe(2600);
  expect(await balanceOf(flex)).toMatchObject({ totalPence: 2353, totalMinutes: 120 });
  expect(lineOf(longDays)?.holidayPaidPence).toBe(5655);

  expect((await hub.call(leaveRoutes.list, {})).items).toEqual([
    { id, ...request, prepaid: false, state: 'paid', pence: 7800, payday: '2027-01-29' },
  ]);
  expect(await hub.refusal(leaveRoutes.withdraw, { id })).toMatchObject({ code: 'already_paid' });
});

test("leave in a week that is also worked draws only on earlier weeks' balance", async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await workDays(world, seeker, '2027-01-11', [8]);
  await payWeek(world, '2027-01-11');
  await workDays(world, seeker, '2027-01-18', [12, 12, 12, 12]);
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-24'], minutes: 60 });
  expect((await payWeek(world, '2027-01-18'))(seeker)).toMatchObject({
    holidayPaidPence: 1300,
    grossPence: 63_700,
  });
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-26'], minutes: 360 });
  expect((await payWeek(world, '2027-01-25'))(seeker)?.holidayPaidPence).toBe(7800);
});

test('of two requests that arrive together for the same time, one is granted', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await giveBalance(world, seeker, 4, 4707);
  const replies = await Promise.all(
    ['2027-01-12', '2027-01-13'].map((date) =>
      seeker.send(leaveRoutes.book, { dates: [date], minutes: 180 }),
    ),
  );
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
  for (const [minutes, message] of [
    [0, 'Ask for at least one minute'],
    [-60, 'Ask for at least one minute'],
    [61, 'Only 1 h of leave is available'],
  ] as const) {
    expect(
      await seeker.refusal(leaveRoutes.book, { dates: ['2027-01-14'], minutes }),
    ).toMatchObject({ message });
  }
});

test('leave and shifts never share a date, and withdrawing frees it', async () => {
  const world = await startWorld('2027-01-06T09:00');
  const seeker = await world.seeker();
  await giveBalance(world, seeker, 40, 52_000);
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-11T20:00', '2027-01-12T06:00'),
  });
  for (const [dates, minutes, message] of [
    [['2027-01-12'], 60, 'Tue 12 Jan has a shift booked'],
    [['2027-01-03'], 60, 'Leave must be in this pay week or later'],
    [['2028-02-01'], 60, 'Leave can be booked up to 12 months ahead'],
    [
      ['2027-01-14', '2027-01-14'],
      721,
      'A day holds up to 12 h of leave, so 12 h 1 min needs 2 dates',
    ],
  ] as const) {
    expect(await seeker.refusal(leaveRoutes.book, { dates, minutes })).toMatchObject({ message });
  }

  const { id } = await seeker.call(leaveRoutes.book, { dates: ['2027-01-15'], minutes: 480 });
  expect((await seeker.call(attendanceRoutes.schedule, {})).leave).toMatchObject([
    { date: '2027-01-15', minutes: 480 },
  ]);
  const shift = { id: await world.shift('2027-01-15T09:00', '2027-01-15T17:00') };
  expect(await seeker.refusal(bookingRoutes.claim, shift)).toMatchObject({ code: 'on_leave' });
  expect(
    await (await world.seeker()).refusal(leaveRoutes.withdraw, { id, workerId: seeker.id }),
  ).toMatchObject({ status: 404 });
  await seeker.call(leaveRoutes.withdraw, { id });
  expect((await balanceOf(seeker)).availableMinutes).toBe(2400);

  const race = await Promise.all([
    seeker.send(bookingRoutes.claim, shift),
    seeker.send(leaveRoutes.book, { dates: ['2027-01-15'], minutes: 60 }),
  ]);
  expect(race.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
});

test('leave across two pay weeks is paid, and taxed, in each', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await giveBalance(world, seeker, 48, 96_000);
  const request = {
    dates: ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'],
    minutes: 2880,
  };
  const quote = await seeker.call(leaveRoutes.quote, request);
  expect(quote.weeks).toMatchObject([
    { payday: '2027-01-15', pence: 48_000 },
    { payday: '2027-01-22', pence: 48_000 },
  ]);
  await seeker.call(leaveRoutes.book, request);

  const first = (await payWeek(world, '2027-01-04'))(seeker)!;
  expect((await seeker.call(leaveRoutes.list, {})).items).toMatchObject([
    { state: 'partPaid', pence: 96_000, payday: '2027-01-22' },
  ]);
  const second = (await payWeek(world, '2027-01-11'))(seeker)!;
  expect([first.holidayPaidPence, second.holidayPaidPence]).toEqual([48_000, 48_000]);
  expect(first.taxPence).toBeGreaterThan(0);
  expect(first.netPence + second.netPence).toBe(quote.takeHomePence);
});
