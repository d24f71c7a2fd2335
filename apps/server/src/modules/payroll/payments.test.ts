import { execFileSync, spawnSync } from 'node:child_process';
import { accountRoutes } from '@flexshift/contract/accounts';
import { earningsRoutes, payslipRoutes } from '@flexshift/contract/earnings';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { adjustmentRoutes, paymentRoutes, payrollRoutes } from '@flexshift/contract/payroll';
import { sumOf } from '@flexshift/rules/money';
import { datesThrough } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { addSite } from '#modules/providers/add-site';
import { BANK, csvRows, noticesOf, payableSeeker, runPayroll, workDays } from '#test/payroll';
import { PASSWORD, startWorld, type World } from '#test/world';

const AWKWARD_NAME = "Zoë Łąka-O'Test, Jr";

const fileOf = async (world: World, id: string, kind: 'bank' | 'journal' | 'fps') =>
  csvRows(await world.coordinator.call(payrollRoutes.file, { id, kind }));

test("a run's three files agree with it, and keep users' text whole and inert", async () => {
  const world = await startWorld();
  const [zoe, sly] = [
    await payableSeeker(world, { name: AWKWARD_NAME }),
    await payableSeeker(world, { name: '=1+1' }),
  ];
  await zoe.call(payDetailRoutes.setNiNumber, { niNumber: 'ab 12 34 56 c' });
  await zoe.call(payDetailRoutes.choosePension, { choice: 'in' });
  await workDays(world, zoe, ...datesThrough('2027-01-11', '2027-01-15'));
  await workDays(world, sly, '2027-01-15');
  const { run } = await runPayroll(world, '2027-01-11');

  expect(await fileOf(world, run.id, 'bank')).toEqual(
    expect.arrayContaining([
      {
        Name: AWKWARD_NAME,
        'Sort code': '089999',
        'Account number': '66374958',
        Amount: '426.16',
        Reference: 'WAGES 2027-01-11',
        'Payment date': '22/01/2027',
      },
      expect.objectContaining({ Name: "'=1+1", Amount: '104.00' }),
    ]),
  );
  const journal = await fileOf(world, run.id, 'journal');
  const total = (side: string) => sumOf(journal, (entry) => Math.round(Number(entry[side]) * 100));
  expect([total('Debit'), total('Credit')]).toEqual([700_80, 700_80]);
  expect(
    (await fileOf(world, run.id, 'fps')).find((row) => row.Name === AWKWARD_NAME),
  ).toMatchObject({
    'NI number': 'AB123456C',
    'Start date': '11/01/2027',
    'Starter declaration': 'B',
    'Tax code': '1257L',
    'Non-cumulative': 'Yes',
    'Tax week': '42',
    'Tax to date': '55.60',
    'Category A earnings at LEL to date': '129.00',
    'Category A earnings LEL to PT to date': '113.00',
    'Category A earnings PT to UEL to date': '278.00',
    'Category M employee NICs to date': '',
  });
});

test("a payslip's PDF keeps an accented name and a site that looks like a formula", async ({
  skip,
}) => {
  if (spawnSync('pdftotext', ['-v']).error && process.env.CI !== 'true')
    skip('pdftotext was not found');
  const world = await startWorld();
  const zoe = await payableSeeker(world, { name: AWKWARD_NAME });
  const siteId = await addSite(world.context(), world.provider.providerId, {
    name: '+44 Depot',
    postcode: 'LS1 4AP',
  });
  await world.work(zoe, '2027-01-12T09:00', '2027-01-12T17:00', { siteId });
  const { run } = await runPayroll(world, '2027-01-11');

  const { bytes, fileName } = await zoe.call(payslipRoutes.pdf, { id: run.id });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes }).toString();
  expect(fileName).toBe('payslip-2027-01-22.pdf');
  for (const words of [AWKWARD_NAME, '+44 Depot', '8 h × £13.00 = £104.00'])
    expect(text).toContain(words);
  expect(text).toMatch(/Net pay +£104.00/);
});

test('missing bank details hold up one payment only, and a bounced one is sent again', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const [ready, unready] = [await payableSeeker(world), await world.seeker()];
  for (const seeker of [ready, unready]) await workDays(world, seeker, '2027-01-12');
  const { run } = await runPayroll(world, '2027-01-11');
  const { id } = run;
  const unsent = async () => (await coordinator.call(paymentRoutes.listUnsent, {})).items;
  const stateOf = async (seeker: typeof ready) =>
    (await seeker.call(payslipRoutes.get, { id })).state;
  const bounce = { id, workerId: ready.id, reason: 'Account closed' };

  expect(run.heldPence).toBe(83_20);
  expect(
    (await coordinator.call(payrollRoutes.lines, { id, concern: 'noBank' })).items,
  ).toMatchObject([{ workerId: unready.id }]);
  expect(await coordinator.refusal(paymentRoutes.bounce, bounce)).toMatchObject({
    code: 'payment_not_sent',
  });
  const [held] = await unsent();
  expect(await coordinator.refusal(paymentRoutes.markSent, held!)).toMatchObject({
    code: 'no_bank_details',
  });
  await unready.call(payDetailRoutes.setBank, { ...BANK, password: PASSWORD });
  expect(await fileOf(world, id, 'bank')).toMatchObject([{ Name: ready.name }]);

  world.setTime('2027-01-22T10:00');
  await coordinator.call(payrollRoutes.markPaid, { id });
  expect([await stateOf(ready), await stateOf(unready)]).toEqual(['paid', 'held']);
  await world.runTasks();
  expect(await noticesOf(world, ready)).toContain('You have been paid');
  expect(await noticesOf(world, unready)).not.toContain('You have been paid');
  expect(csvRows(await coordinator.call(paymentRoutes.file, held!))).toMatchObject([
    { Amount: '83.20' },
  ]);
  await coordinator.call(paymentRoutes.markSent, held!);
  expect(await coordinator.refusal(paymentRoutes.file, held!)).toMatchObject({
    code: 'already_sent',
  });

  await Promise.all([1, 2].map(() => coordinator.call(paymentRoutes.bounce, bounce)));
  expect(await unsent()).toMatchObject([{ bounceReason: 'Account closed', bank: 'unchanged' }]);
  expect(await stateOf(ready)).toBe('bounced');
  expect((await ready.call(earningsRoutes.shifts)).items).toMatchObject([{ state: 'approved' }]);
  await ready.call(payDetailRoutes.setBank, {
    ...BANK,
    sortCode: '107999',
    accountNumber: '88837491',
    password: PASSWORD,
  });
  const [bounced] = await unsent();
  expect(csvRows(await coordinator.call(paymentRoutes.file, bounced!))).toMatchObject([
    { 'Sort code': '107999', Amount: '104.00' },
  ]);
  await coordinator.call(paymentRoutes.markSent, bounced!);
  expect([await stateOf(ready), await stateOf(unready), await unsent()]).toEqual([
    'paid',
    'paid',
    [],
  ]);
});

test('a late payment is dated today, and every download of bank details is audited', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const [ready, unready] = [await payableSeeker(world), await world.seeker()];
  for (const seeker of [ready, unready]) await workDays(world, seeker, '2027-01-12');
  world.setTime('2027-01-26T10:00');
  const { run } = await runPayroll(world, '2027-01-11');
  await unready.call(payDetailRoutes.setBank, { ...BANK, password: PASSWORD });
  const [held] = (await coordinator.call(paymentRoutes.listUnsent, {})).items;

  const payments = [
    ...(await fileOf(world, run.id, 'bank')),
    ...csvRows(await coordinator.call(paymentRoutes.file, held!)),
  ];
  expect.soft(payments.map((row) => row['Payment date'])).toEqual(['26/01/2027', '26/01/2027']);
  const downloads = await world.db
    .selectFrom('auditEntry')
    .select(['actorId', 'summary'])
    .where('summary', 'like', 'Downloaded%')
    .orderBy('id')
    .execute();
  const [line] = (await coordinator.call(payrollRoutes.lines, { id: run.id, concern: 'noBank' }))
    .items;
  expect(downloads).toMatchObject([
    { actorId: coordinator.id },
    {
      actorId: coordinator.id,
      summary: expect.stringMatching(`payroll number ${line.payrollNumber}$`),
    },
  ]);
});

test('a deleted account is paid as Former user, and then its bank details go', async () => {
  const world = await startWorld('2027-01-25T09:00');
  const { coordinator } = world;
  const seeker = await payableSeeker(world);
  const workerId = seeker.id;
  await seeker.call(payDetailRoutes.setNiNumber, { niNumber: 'AB123456C' });
  await workDays(world, seeker, '2027-02-01', '2027-02-02');
  world.setTime('2027-02-07T10:00');
  await seeker.call(accountRoutes.remove, { password: PASSWORD });
  await world.sweep();

  const { run } = await runPayroll(world, '2027-02-01');
  await world.sweep();
  const payslip = await coordinator.call(payslipRoutes.get, { id: run.id, workerId });
  expect(payslip).toMatchObject({ workerName: 'Former user', grossPence: 208_00 + 26_00 });
  expect(JSON.stringify(payslip.facts)).not.toMatch(/Payroll number|Insurance number/);
  expect(await fileOf(world, run.id, 'bank')).toMatchObject([
    { 'Account number': BANK.accountNumber },
  ]);

  world.setTime('2027-02-12T10:00');
  await coordinator.call(payrollRoutes.markPaid, { id: run.id });
  expect(await coordinator.call(payDetailRoutes.get, { workerId })).toMatchObject({
    bank: null,
    niNumber: null,
  });
  expect(await fileOf(world, run.id, 'fps')).toMatchObject([
    {
      Name: 'Former user',
      'NI number': 'AB123456C',
      'Date of birth': '05/05/1990',
      'Leaving date': '07/02/2027',
    },
  ]);

  await coordinator.call(adjustmentRoutes.add, {
    workerId,
    kind: 'sickPay',
    amountPence: 100_00,
    reason: 'Owed',
  });
  const after = await runPayroll(world, '2027-02-08');
  expect(await fileOf(world, after.run.id, 'fps')).toMatchObject([
    { 'Tax code': '0T', 'Payment after leaving': 'Yes', Tax: '20.00' },
  ]);
});
