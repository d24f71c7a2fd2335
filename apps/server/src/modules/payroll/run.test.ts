import { earningsRoutes, payslipRoutes } from '@flexshift/contract/earnings';
import { leaveRoutes } from '@flexshift/contract/holiday';
import { adjustmentRoutes, payrollRoutes, payrollSettingRoutes } from '@flexshift/contract/payroll';
import { taxRoutes } from '@flexshift/contract/tax';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { sumOf } from '@flexshift/rules/money';
import { addDays, datesThrough } from '@flexshift/rules/time/dates';
import { addMinutes, ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { giveBalance } from '#test/holiday';
import { noticesOf, payableSeeker, runPayroll, workDays } from '#test/payroll';
import { at, startWorld, type World } from '#test/world';

const { list, draft, get, approve, markPaid } = payrollRoutes;
const runsOf = async (world: World) => (await world.coordinator.call(list, {})).items;

test('a week goes from Monday noon to Friday, and each shift shows where its money is', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seeker = await payableSeeker(world);
  const shiftPay = async () => (await seeker.call(earningsRoutes.shifts)).items[0];
  await world.sweep();
  await workDays(world, seeker, ...datesThrough('2027-01-11', '2027-01-15'));
  const { takeHomePence } = (await seeker.call(earningsRoutes.summary)).week;

  world.setTime('2027-01-18T11:59');
  await world.sweep();
  expect(await shiftPay()).toMatchObject({
    state: 'awaitingApproval',
    payday: '2027-01-22',
    grossPence: 104_00,
  });
  expect((await seeker.call(earningsRoutes.summary)).lastWeek).toEqual({
    grossPence: 520_00,
    payday: '2027-01-22',
  });
  world.setTime('2027-01-18T12:00');
  await world.sweep();
  const [run, ...others] = await runsOf(world);
  const { id, revision } = run!;
  expect(others).toEqual([]);
  expect(run).toMatchObject({
    state: 'draft',
    totals: {
      grossPence: 520_00,
      taxPence: 55_60,
      employeeNiPence: 22_24,
      employerNiPence: 63_60,
      netPence: takeHomePence,
    },
  });
  expect(await seeker.refusal(payslipRoutes.get, { id })).toMatchObject({ status: 404 });
  expect(
    (await coordinator.call(payslipRoutes.get, { id, workerId: seeker.id })).shifts,
  ).toHaveLength(5);
  expect(await coordinator.refusal(markPaid, { id })).toMatchObject({ code: 'run_not_approved' });
  expect(await coordinator.refusal(payrollRoutes.file, { id, kind: 'bank' })).toMatchObject({
    code: 'run_not_approved',
  });

  for (const time of ['2027-01-19T09:00', '2027-01-19T15:00', '2027-01-20T09:00']) {
    world.setTime(time);
    await world.sweep();
  }
  await Promise.all([1, 2, 3].map(() => coordinator.call(approve, { id, revision })));
  expect(await shiftPay()).toMatchObject({ state: 'approved', payslipId: id });
  expect(await coordinator.refusal(markPaid, { id })).toMatchObject({ code: 'before_payday' });
  expect(await coordinator.refusal(draft, { weekStart: '2027-01-11' })).toMatchObject({
    code: 'run_frozen',
  });
  await expect(world.db.deleteFrom('payLine').execute()).rejects.toThrow('frozen');

  world.setTime('2027-01-22T09:00');
  await world.sweep();
  await Promise.all([1, 2].map(() => coordinator.call(markPaid, { id })));
  expect(await shiftPay()).toMatchObject({ state: 'paid' });
  expect((await seeker.call(earningsRoutes.summary)).latestPayslip).toMatchObject({
    id,
    state: 'paid',
    netPence: 442_16,
  });
  await world.runTasks();
  expect(await noticesOf(world, coordinator)).toEqual([
    'Payroll is ready to check',
    'Approve payroll today',
    'Approve payroll now: it is late',
    'Pay the payroll today',
  ]);
  expect(await noticesOf(world, seeker)).toEqual([
    'Your bank details were added',
    'Your payslip is ready',
    'About your workplace pension',
    'You have been paid',
  ]);
  const audit = await world.db
    .selectFrom('auditEntry')
    .select(['summary', 'actorId'])
    .where('subjectId', '=', id)
    .orderBy('id')
    .execute();
  expect(audit).toEqual([
    {
      actorId: coordinator.id,
      summary: 'Approved the run for the week of 11 Jan 2027: 1 payslip, £442.16 net',
    },
    { actorId: coordinator.id, summary: 'Marked as paid the run for the week of 11 Jan 2027' },
  ]);
});

test('approval stops to show a change, and a second click cannot approve it unseen', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seeker = await payableSeeker(world);
  await workDays(world, seeker, '2027-01-12');
  world.setTime('2027-01-18T12:30');
  const { id, revision } = await coordinator.call(draft, { weekStart: '2027-01-11' });
  const bonus = await coordinator.call(adjustmentRoutes.add, {
    workerId: seeker.id,
    kind: 'bonus',
    amountPence: 50_00,
    reason: 'Peak week',
  });

  const stopped = await coordinator.call(approve, { id, revision });
  expect(stopped).toMatchObject({
    state: 'draft',
    wasApprovalStopped: true,
    changes: [{ workerName: seeker.name, wasGrossPence: 104_00, grossPence: 154_00 }],
  });
  expect(await coordinator.refusal(approve, { id, revision })).toMatchObject({
    code: 'run_changed',
  });
  expect(await noticesOf(world, seeker)).not.toContain('Your payslip is ready');

  expect(await coordinator.call(approve, { id, revision: stopped.revision })).toMatchObject({
    state: 'approved',
  });
  expect(await seeker.call(payslipRoutes.get, { id })).toMatchObject({
    additions: [{ label: 'Bonus', working: ['Peak week'], pence: 50_00 }],
    holiday: { accruedPence: 12_55 + 6_04 },
  });
  expect(await coordinator.refusal(adjustmentRoutes.withdraw, bonus)).toMatchObject({
    code: 'run_frozen',
  });
  expect((await seeker.call(payslipRoutes.get, { id })).additions).toHaveLength(1);
});

test('sick pay alone makes a payslip, and an overpayment waits for pay above the minimum', async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  const adjust = (kind: 'sickPay' | 'overpayment', amountPence: number) =>
    world.coordinator.call(adjustmentRoutes.add, {
      workerId: seeker.id,
      kind,
      amountPence,
      reason: 'Agreed',
    });
  await world.coordinator.call(adjustmentRoutes.withdraw, await adjust('sickPay', 999_00));
  await adjust('sickPay', 123_25);
  await adjust('overpayment', 3_00);
  expect((await runPayroll(world, '2027-01-04')).lines).toMatchObject([
    { grossPence: 123_25, holidayAccruedPence: 0, owedPence: 3_00 },
  ]);
  await workDays(world, seeker, '2027-01-14');
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([
    { grossPence: 101_76, owedPence: 76 },
  ]);
  await workDays(world, seeker, '2027-01-21');
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { grossPence: 103_24, owedPence: 0 },
  ]);
});

test('an empty draft takes in pay that arrives by Tuesday, and otherwise gives way to the next', async () => {
  const world = await startWorld('2027-01-11T12:00');
  const { id: workerId } = await world.seeker();
  await world.sweep();
  world.setTime('2027-01-18T12:00');
  await world.sweep();
  expect(await runsOf(world)).toMatchObject([
    { weekStart: '2027-01-11', totals: { lineCount: 0 } },
  ]);
  expect(await noticesOf(world, world.coordinator)).toEqual([]);

  await world.coordinator.call(adjustmentRoutes.add, {
    workerId,
    kind: 'sickPay',
    amountPence: 24_65,
    reason: 'One day',
  });
  await world.sweep();
  expect(await runsOf(world)).toMatchObject([
    { weekStart: '2027-01-11', totals: { grossPence: 24_65 } },
  ]);
  expect(await noticesOf(world, world.coordinator)).toEqual(['Payroll is ready to check']);
});

test('after weeks of downtime, each week gets its own run, in order', async () => {
  const world = await startWorld();
  await workDays(world, await world.seeker(), '2027-01-12', '2027-01-19');
  world.setTime('2027-02-03T08:00');
  for (const weekStart of ['2027-01-11', '2027-01-18']) {
    await world.sweep();
    const [run] = await runsOf(world);
    expect(run).toMatchObject({ weekStart, totals: { grossPence: 104_00 } });
    expect(await world.coordinator.refusal(draft, { weekStart: '2027-01-25' })).toMatchObject({
      code: 'another_run_open',
    });
    await world.coordinator.call(approve, run!);
  }
  expect(await world.coordinator.refusal(draft, { weekStart: '2027-01-26' })).toMatchObject({
    code: 'not_a_monday',
  });
  expect(await world.coordinator.refusal(draft, { weekStart: '2027-02-01' })).toMatchObject({
    code: 'week_not_over',
  });
});

test('weeks of leave behind a late run are each run, and so taxed, on their own', async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  await giveBalance(world, seeker, 24, 312_00);
  await seeker.call(leaveRoutes.book, { dates: ['2027-01-19', '2027-01-26'], minutes: 24 * 60 });
  await workDays(world, seeker, '2027-01-12');
  world.setTime('2027-02-03T08:00');
  for (const weekStart of ['2027-01-11', '2027-01-18', '2027-01-25']) {
    await world.sweep();
    const [run] = await runsOf(world);
    expect(run).toMatchObject({ weekStart, totals: { taxPence: 0, employeeNiPence: 0 } });
    await world.coordinator.call(approve, run!);
  }
});

test('a new tax year starts afresh, and is approved only once its figures are confirmed', async () => {
  const world = await startWorld('2027-02-08T09:00');
  const { coordinator } = world;
  expect((await coordinator.call(taxRoutes.listYears)).yearToConfirm).toBeNull();
  world.setTime('2027-02-09T09:00');
  const { yearToConfirm, items } = await coordinator.call(taxRoutes.listYears);
  expect(yearToConfirm).toBe(2027);

  const seeker = await payableSeeker(world);
  await workDays(world, seeker, '2027-03-23', '2027-03-30');
  await runPayroll(world, '2027-03-22');
  world.setTime('2027-04-05T12:30');
  const run = await coordinator.call(draft, { weekStart: '2027-03-29' });
  expect(run).toMatchObject({ taxYear: 2027, taxWeek: 1, hasTaxTable: false });
  expect(await coordinator.refusal(approve, run)).toMatchObject({ code: 'tax_year_unconfirmed' });

  const table = { ...items[0]!, year: 2027 };
  const backwards = { ...table, bands: { ...table.bands, uk: table.bands.uk.toReversed() } };
  expect(await coordinator.refusal(taxRoutes.confirmYear, backwards)).toMatchObject({
    code: 'invalid_table',
  });
  await coordinator.call(taxRoutes.confirmYear, {
    ...table,
    nationalInsurance: { ...table.nationalInsurance, employerPercent: 13.8 },
  });
  const changed = await coordinator.call(approve, run);
  expect(changed).toMatchObject({ state: 'draft', totals: { employerNiPence: 1_10 } });
  await coordinator.call(approve, changed);

  expect((await seeker.call(payslipRoutes.get, { id: run.id })).yearToDate[0]).toMatchObject({
    pence: 104_00,
  });
  expect(await seeker.call(payslipRoutes.list, {})).toMatchObject({
    taxYear: 2027,
    taxYears: [2027, 2026],
    items: [{ id: run.id }],
  });
});

test("a workspace runs its own payroll, with its own settings, and sees nobody else's", async () => {
  const world = await startWorld();
  const { admin, employee } = await world.workspace();
  const [worker, seeker] = [await employee(), await world.seeker()];
  await workDays(world, seeker, '2027-01-12');
  await admin.call(payrollSettingRoutes.set, {
    payeReference: '123/AB456',
    accountsOfficeReference: '',
    pensionMethod: 'netPay',
    postponementMonths: 0,
  });
  await admin.call(adjustmentRoutes.add, {
    workerId: worker.id,
    kind: 'sickPay',
    amountPence: 520_00,
    reason: 'Company scheme',
  });

  const own = await runPayroll(world, '2027-01-11', admin);
  const agency = await runPayroll(world, '2027-01-11');
  expect(own.lines).toMatchObject([
    { workerId: worker.id, pensionPence: 20_00, taxablePence: 500_00 },
  ]);
  expect(agency.lines).toMatchObject([{ workerId: seeker.id }]);
  expect((await worker.call(payslipRoutes.get, { id: own.run.id })).facts).toContainEqual({
    label: 'PAYE reference',
    value: '123/AB456',
  });
  expect(
    (await admin.call(payrollRoutes.file, { id: own.run.id, kind: 'fps' })).bytes.length,
  ).toBeGreaterThan(0);
  expect(await admin.refusal(get, { id: agency.run.id })).toMatchObject({ status: 404 });
  expect(
    await world.coordinator.refusal(payslipRoutes.list, { workerId: worker.id }),
  ).toMatchObject({ status: 404 });
  expect(
    await seeker.refusal(payslipRoutes.get, { id: own.run.id, workerId: worker.id }),
  ).toMatchObject({ status: 404 });
});

test('over random weeks each timesheet is paid once, payslips add up, and pay beats the minimum', async () => {
  const shift = fc.record({
    minutes: fc.integer({ min: 120, max: 600 }),
    laterMinutes: fc.option(fc.integer({ min: 60, max: 600 }), { freq: 2 }),
  });
  const weeks = ['2027-01-11', '2027-01-18', '2027-01-25'];
  const history = fc.array(fc.array(shift, { maxLength: 3 }), { minLength: 3, maxLength: 3 });
  const world = await startWorld('2027-01-04T09:00', { basePayPence: null });
  const people = [];
  for (const worked of fc.sample(history, 8)) people.push({ worked, seeker: await world.seeker() });

  const corrections: { id: string; finishedAt: string }[] = [];
  for (const [index, week] of [...weeks, '2027-02-01'].entries()) {
    for (const change of corrections.splice(0))
      await world.coordinator.call(timesheetRoutes.changeHours, {
        ...change,
        reason: 'Checked again',
      });
    for (const { seeker, worked } of people) {
      for (const [day, { minutes, laterMinutes }] of (worked[index] ?? []).entries()) {
        const start = `${addDays(week, 2 + day)}T08:00`;
        const end = addMinutes(at(start), minutes);
        const { id } = await world.work(seeker, start, `${ukDateOf(end)}T${ukTimeOf(end)}`);
        if (laterMinutes) corrections.push({ id, finishedAt: addMinutes(at(start), laterMinutes) });
      }
    }
    await runPayroll(world, week);
  }

  const timesheets = await world.db.selectFrom('timesheet').selectAll().execute();
  const lines = await world.db.selectFrom('payLine').selectAll().orderBy('weekStart').execute();
  expect(timesheets.length).toBeGreaterThan(15);
  for (const { seeker } of people) {
    const own = timesheets.filter((timesheet) => timesheet.workerId === seeker.id);
    const { items } = await seeker.call(payslipRoutes.list, {});
    const payslips = await Promise.all(
      items.map(({ id }) => seeker.call(payslipRoutes.get, { id })),
    );
    for (const { shifts, additions, deductions, grossPence, netPence } of payslips) {
      expect(sumOf([...shifts, ...additions], (item) => item.pence)).toBe(grossPence);
      expect(grossPence - sumOf(deductions, (item) => item.pence)).toBe(netPence);
    }
    const paid = payslips.flatMap((payslip) => payslip.shifts);
    for (const { id, grossPence } of own)
      expect(sumOf(paid, (item) => (item.timesheetId === id ? item.pence : 0))).toBe(grossPence);
    const forWork = sumOf(lines, (line) =>
      line.workerId === seeker.id ? line.workPence + line.topUpPence : 0,
    );
    if (own.length > 0)
      expect(forWork * 60).toBeGreaterThan(sumOf(own, (timesheet) => timesheet.realMinutes) * 1271);
  }
});
