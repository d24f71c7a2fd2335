import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { earningsRoutes, payslipRoutes } from '@flexshift/contract/earnings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { rateRoutes } from '@flexshift/contract/rates';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { tripRoutes } from '@flexshift/contract/trips';
import { datesThrough } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { referenceRows } from '../../../../../test/reference-data';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { at, ROLE, startWorld, type Person, type World } from '#test/world';

async function claim(world: World, seeker: Person, start: string, end: string) {
  return (await seeker.call(bookingRoutes.claim, { id: await world.shift(start, end) })).id;
}

async function confirmMissedCheckIn(
  world: World,
  seeker: Person,
  id: string,
  start: string,
  end: string,
) {
  const times = { startedAt: at(start), finishedAt: at(end) };
  const report = await seeker.call(attendanceRoutes.reportMissedCheckIn, {
    id,
    ...times,
    note: 'No signal',
  });
  await world.coordinator.call(exceptionRoutes.decide, { id: report.id, upheld: true });
}

test('a night shift is paid with the week in which it starts', async () => {
  const world = await startWorld('2026-10-12T09:00');
  const [a, b] = [await world.seeker(), await world.seeker()];
  await world.work(a, '2026-10-18T22:00', '2026-10-19T06:00');
  await world.work(b, '2026-10-19T00:30', '2026-10-19T08:30');

  expect(await runPayroll(world, '2026-10-12')).toMatchObject({
    run: { payday: '2026-10-23' },
    lines: [{ workerId: a.id, grossPence: 104_00 }],
  });
  expect(await runPayroll(world, '2026-10-19')).toMatchObject({
    run: { payday: '2026-10-30' },
    lines: [{ workerId: b.id, grossPence: 104_00 }],
  });
});

test('a Hub trip across a weekend is paid on two paydays', async () => {
  const world = await startWorld('2027-03-15T09:00', { basePayPence: 1300 });
  const seeker = await world.seeker({ dob: '2007-01-01' });
  await seeker.call(tripRoutes.join, { id: await world.trip('2027-03-26', 4) });
  const days = await world.db.selectFrom('booking').select('id').orderBy('startsAt').execute();
  for (const [index, date] of datesThrough('2027-03-26', '2027-03-29').entries())
    await world.attend(seeker, days[index]!.id, `${date}T07:00`, `${date}T19:00`);

  const first = await runPayroll(world, '2027-03-22');
  expect(first.run).toMatchObject({
    payday: '2027-04-02',
    totals: { grossPence: 468_00, holidayAccruedPence: 56_49 },
  });
  world.setTime('2027-04-05T12:30');
  expect(
    await world.coordinator.call(payrollRoutes.draft, { weekStart: '2027-03-29' }),
  ).toMatchObject({
    payday: '2027-04-09',
    totals: { grossPence: 156_00, holidayAccruedPence: 18_83 },
  });
});

test('Earnings keeps one week across the new year', async () => {
  const world = await startWorld('2026-12-28T09:00');
  const seeker = await payableSeeker(world);
  await workDays(world, seeker, '2026-12-31', '2027-01-03');
  world.setTime('2027-01-03T23:30');
  expect((await seeker.call(earningsRoutes.summary)).week).toEqual({
    weekStart: '2026-12-28',
    payday: '2027-01-08',
    paidMinutes: 16 * 60,
    grossPence: 208_00,
    holidayAccruedPence: 25_10,
    rolledUpPence: 0,
    leavePence: 0,
    adjustmentPence: 0,
    taxRefundPence: 0,
    deductedPence: 0,
    takeHomePence: 208_00,
  });
});

test('Christmas pay goes a day early, and is taxed on the Friday', async () => {
  const world = await startWorld('2026-12-10T09:00');
  await workDays(world, await world.seeker(), '2026-12-15');
  const { run } = await runPayroll(world, '2026-12-14');
  expect(run).toMatchObject({ payday: '2026-12-24', taxWeek: 38 });
  const file = await world.coordinator.call(payrollRoutes.file, { id: run.id, kind: 'fps' });
  expect(Buffer.from(file.bytes).toString()).toContain(',25/12/2026,');
});

test('turning 21 lifts a shift claimed earlier to the adult minimum + 1p', async () => {
  const world = await startWorld('2026-06-01T09:00', { basePayPence: null });
  await world.coordinator.call(rateRoutes.set, {
    role: ROLE,
    band: 'from18',
    effectiveFrom: '2026-04-01',
    basePayPence: 1200,
  });
  const seeker = await world.seeker({ dob: '2005-06-16' });
  const first = await claim(world, seeker, '2026-06-15T09:00', '2026-06-15T17:00');
  const second = await claim(world, seeker, '2026-06-22T09:00', '2026-06-22T17:00');
  await world.attend(seeker, first, '2026-06-15T09:00', '2026-06-15T17:00');
  await world.attend(seeker, second, '2026-06-22T09:00', '2026-06-22T17:00');

  expect((await runPayroll(world, '2026-06-15')).lines).toMatchObject([{ grossPence: 96_00 }]);
  expect((await runPayroll(world, '2026-06-22')).lines).toMatchObject([{ grossPence: 101_76 }]);
});

test("pay with no rate is 1p an hour above GOV.UK's minimum for each age and year", async (context) => {
  for (const row of referenceRows(context, 'hmrc/minimum_wage.csv')) {
    const year = parseInt(row.rate_year!);
    const monday = year === 2025 ? '2025-06-02' : '2026-06-01';
    const world = await startWorld(`${year}-05-25T09:00`, { basePayPence: null });
    const seeker = await world.seeker({ dob: `${year - Number(row.age)}-01-01` });
    for (let day = 0; day < 3; day++) {
      const date = `${monday.slice(0, 9)}${Number(monday[9]) + day}`;
      await world.work(seeker, `${date}T07:00`, `${date}T${7 + Number(row.hours) / 3}:00`);
    }
    const { lines } = await runPayroll(world, monday);
    expect(lines[0]!.grossPence - Number(row.hours)).toBe(Number(row.expected_minimum_pay_pence));
  }
});

test('rounding that would breach the minimum wage is topped up, and follows a correction', async () => {
  const world = await startWorld('2027-01-04T09:00', { basePayPence: null });
  const seeker = await payableSeeker(world);
  const timesheets = [];
  for (const date of datesThrough('2027-01-11', '2027-01-15'))
    timesheets.push(await world.work(seeker, `${date}T09:00`, `${date}T17:07`));
  expect((await seeker.call(earningsRoutes.summary)).week.grossPence).toBe(516_22);

  const { run, lines } = await runPayroll(world, '2027-01-11');
  expect(lines).toMatchObject([
    {
      paidMinutes: 40 * 60,
      workPence: 508_80,
      topUpPence: 7_42,
      holidayAccruedPence: 5 * 12_28 + 90,
    },
  ]);
  expect(run.concerns).toContainEqual({ concern: 'topUp', count: 1 });
  const payslip = await seeker.call(payslipRoutes.get, { id: run.id });
  expect(payslip.shifts[0]!.working).toEqual([
    'Test Depot',
    '09:00–17:07, 8 h 7 min paid as 8 h',
    '8 h × £12.72 = £101.76',
  ]);
  expect(payslip.additions).toMatchObject([{ label: 'Minimum wage top-up', pence: 7_42 }]);

  await world.coordinator.call(timesheetRoutes.changeHours, {
    id: timesheets[0]!.id,
    finishedAt: at('2027-01-11T18:00'),
    reason: 'Stayed on',
  });
  const next = await runPayroll(world, '2027-01-18');
  expect(next.lines).toMatchObject([{ workPence: 12_72, topUpPence: -1_48 }]);
  expect((await seeker.call(payslipRoutes.get, { id: next.run.id })).shifts).toMatchObject([
    {
      label: expect.stringContaining('Correction to Mon 11 Jan'),
      pence: 12_72,
      working: expect.arrayContaining(['Less £101.76 already paid']),
    },
  ]);
  const frozen = await seeker.call(payslipRoutes.get, { id: run.id });
  expect(frozen).toMatchObject({ grossPence: 516_22, netPence: payslip.netPence });
  expect(frozen.shifts[0]!.working).toContain('8 h × £12.72 = £101.76');
});

test('two drafts at once make one run, and a shift confirmed after approval is paid once', async () => {
  const world = await startWorld();
  const [seeker, colleague] = [await world.seeker(), await world.person('coordinator')];
  const missed = await claim(world, seeker, '2027-01-15T07:00', '2027-01-15T19:00');
  for (const date of ['2027-01-11', '2027-01-13'])
    await world.work(seeker, `${date}T07:00`, `${date}T19:00`);
  world.setTime('2027-01-18T12:30');
  const drafts = await Promise.all(
    [world.coordinator, colleague].map((who) =>
      who.call(payrollRoutes.draft, { weekStart: '2027-01-11' }),
    ),
  );
  expect(drafts[0]!.id).toBe(drafts[1]!.id);
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([
    { grossPence: 312_00, holidayAccruedPence: 37_66 },
  ]);

  await confirmMissedCheckIn(world, seeker, missed, '2027-01-15T07:00', '2027-01-15T19:00');
  expect((await seeker.call(earningsRoutes.shifts)).items[0]).toMatchObject({
    state: 'approved',
    payday: '2027-01-29',
  });
  expect(await runPayroll(world, '2027-01-18')).toMatchObject({
    run: { payday: '2027-01-29' },
    lines: [{ grossPence: 156_00, holidayAccruedPence: 18_83 }],
  });
  expect((await runPayroll(world, '2027-01-25')).lines).toEqual([]);
});

test("each shift keeps its own date's rate across a rise, however late it is paid", async () => {
  const world = await startWorld('2026-03-23T09:00', { basePayPence: null });
  for (const [effectiveFrom, basePayPence] of [
    ['2025-04-01', 1250],
    ['2026-04-01', 1300],
  ] as const)
    await world.coordinator.call(rateRoutes.set, { role: ROLE, effectiveFrom, basePayPence });
  const [late, punctual] = [await world.seeker(), await world.seeker()];
  const missed = await claim(world, late, '2026-03-28T08:00', '2026-03-28T18:00');
  await runPayroll(world, '2026-03-23');
  await workDays(world, punctual, '2026-03-31', '2026-04-02');
  await confirmMissedCheckIn(world, late, missed, '2026-03-28T08:00', '2026-03-28T18:00');

  const { run } = await runPayroll(world, '2026-03-30');
  expect(await late.call(payslipRoutes.get, { id: run.id })).toMatchObject({
    grossPence: 125_00,
    holiday: { accruedPence: 15_09 },
  });
  const payslip = await punctual.call(payslipRoutes.get, { id: run.id });
  expect(payslip).toMatchObject({ grossPence: 204_00, holiday: { accruedPence: 24_62 } });
  expect(payslip.shifts.map((shift) => shift.working.at(-1))).toEqual([
    '8 h × £12.50 = £100.00',
    '8 h × £13.00 = £104.00',
  ]);
});

test("a Sunday night that nobody checked out of is in Monday's run", async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const id = await claim(world, seeker, '2027-01-17T20:00', '2027-01-18T08:00');
  world.setTime('2027-01-17T20:00');
  await seeker.call(attendanceRoutes.checkIn, { id });
  expect((await seeker.call(earningsRoutes.shifts)).items).toMatchObject([
    { state: 'worked', payday: '2027-01-22' },
  ]);
  world.setTime('2027-01-18T07:00');
  expect(
    await world.coordinator.call(payrollRoutes.draft, { weekStart: '2027-01-11' }),
  ).toMatchObject({ shiftsUnderWay: 1 });

  const { run, lines } = await runPayroll(world, '2027-01-11');
  expect(lines).toMatchObject([{ grossPence: 156_00 }]);
  expect(run.concerns.map(({ concern }) => concern)).toEqual(
    expect.arrayContaining(['flagged', 'autoApproved']),
  );
});
