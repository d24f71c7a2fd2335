import { earningsRoutes, payslipRoutes } from '@flexshift/contract/earnings';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollSettingRoutes } from '@flexshift/contract/payroll';
import { datesThrough } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { BANK, noticesOf, payableSeeker, runPayroll, workDays } from '#test/payroll';
import { PASSWORD, startWorld } from '#test/world';

const { get, setBank, setNiNumber, setStarter, setTaxCode, setDeductions, choosePension } =
  payDetailRoutes;
const bank = { ...BANK, password: PASSWORD };
const p45 = {
  kind: 'P45',
  p45TaxCode: '1257l',
  p45LeftOn: '2026-12-18',
  p45PayPence: 15_000_00,
  p45TaxPence: 1209_60,
} as const;

test('details are checked as typed, stored encrypted and shown masked', async () => {
  const world = await startWorld();
  const [seeker, other] = [await world.seeker(), await world.seeker()];
  expect(await seeker.call(get, {})).toMatchObject({ isComplete: false, taxCode: '0T W1' });

  expect(await seeker.refusal(setBank, { ...bank, accountNumber: '66374959' })).toMatchObject({
    code: 'bank_check_failed',
  });
  expect(await seeker.refusal(setBank, { ...bank, accountNumber: '6637495' })).toMatchObject({
    fields: { accountNumber: expect.stringContaining('8 digits') },
  });
  expect(await seeker.refusal(setBank, { ...bank, password: 'guess' })).toMatchObject({
    code: 'wrong_password',
  });
  expect(await seeker.refusal(setNiNumber, { niNumber: 'QQ123456C' })).toMatchObject({
    status: 422,
  });
  await seeker.call(setBank, { ...bank, sortCode: ' 08–99-99', accountNumber: '6637 4958' });
  await seeker.call(setNiNumber, { niNumber: 'ab 12 34 56 c' });
  await seeker.call(setStarter, p45);
  await seeker.call(setBank, bank);

  expect(await seeker.call(get, {})).toMatchObject({
    isComplete: true,
    bank: { sortCode: '••-••-99', accountNumber: '••••4958' },
    niNumber: '•• •• •• 56 C',
    taxCode: '1257L',
  });
  expect(await noticesOf(world, seeker)).toEqual([
    'Your bank details were added',
    'Your bank details were changed',
  ]);
  const stored = await Promise.all(
    (['payDetail', 'auditEntry', 'notice'] as const).map((table) =>
      world.db.selectFrom(table).selectAll().execute(),
    ),
  );
  expect(JSON.stringify(stored)).not.toMatch(/66374958|089999|AB123456C|1500000|Test Holder/);
  expect(await other.refusal(get, { workerId: seeker.id })).toMatchObject({ status: 404 });
  expect(await other.refusal(setBank, { ...bank, workerId: seeker.id })).toMatchObject({
    status: 404,
  });
});

test("a workspace's admin enters an employee's bank details, and cannot guess at a password for long", async () => {
  const world = await startWorld();
  const { admin, employee } = await world.workspace();
  const [worker, outsider] = [await employee(), await world.seeker()];
  await admin.call(setBank, { ...bank, workerId: worker.id });
  expect(await noticesOf(world, worker)).toEqual(['Your bank details were added']);
  expect(await admin.refusal(setBank, { ...bank, workerId: outsider.id })).toMatchObject({
    status: 404,
  });
  for (let guess = 0; guess < 10; guess++)
    await worker.refusal(setBank, { ...bank, password: 'guess' });
  expect(await worker.refusal(setBank, bank)).toMatchObject({ status: 429 });
});

test('a P45 that cannot be right is refused, naming the field', async () => {
  const seeker = await (await startWorld()).seeker();
  for (const wrong of [
    { p45LeftOn: '2026-04-05' },
    { p45LeftOn: '2027-01-05' },
    { p45TaxPence: 9000_00 },
    { p45PayPence: undefined },
    { p45TaxCode: undefined },
  ]) {
    expect(Object.keys((await seeker.refusal(setStarter, { ...p45, ...wrong })).fields)).toEqual(
      Object.keys(wrong),
    );
  }
});

test("tax follows the P45, refunds a gap, and then follows HMRC's new code from its date", async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const workerId = seeker.id;
  await seeker.call(setStarter, p45);
  await workDays(world, seeker, ...datesThrough('2027-01-11', '2027-01-15'));
  await world.sweep();
  expect((await seeker.call(earningsRoutes.summary)).week).toMatchObject({
    taxRefundPence: 137_80,
    deductedPence: 22_24,
    takeHomePence: 635_56,
  });
  // £15,520.00 less 42 × £241.92 is £5,359.36, which is taxed £1,071.80.
  const first = await runPayroll(world, '2027-01-11');
  expect((await seeker.call(payslipRoutes.get, { id: first.run.id })).deductions[0]).toEqual({
    label: 'Income tax refund',
    pence: -137_80,
    working: [
      'On £15,520.00 of pay so far this tax year, with your P45',
      'The first £10,160.64 is tax-free',
      '£1,071.80 in all, less £1,209.60 already taken',
    ],
  });
  expect(first.run.concerns).toContainEqual({ concern: 'earlierJobRefund', count: 1 });
  expect(await seeker.refusal(setStarter, { kind: 'A' })).toMatchObject({ code: 'starter_in_use' });

  await world.coordinator.call(setTaxCode, {
    workerId,
    taxCode: 'sbr w1',
    effectiveFrom: '2027-01-30',
  });
  await world.coordinator.call(setDeductions, {
    workerId,
    isApprentice: false,
    hasPostgraduateLoan: true,
  });
  await workDays(world, seeker, ...datesThrough('2027-01-20', '2027-01-24'));
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { taxCode: '1257L', taxPence: 55_60, postgraduateLoanPence: 6_00 },
  ]);
  await workDays(world, seeker, '2027-01-28');
  expect((await runPayroll(world, '2027-01-25')).lines).toMatchObject([
    { taxCode: 'SBR', week1: true, taxPence: 20_80 },
  ]);
});

test('opting out within a month refunds the pension, even in a week without work', async () => {
  const world = await startWorld();
  const settings = await world.coordinator.call(payrollSettingRoutes.get);
  await world.coordinator.call(payrollSettingRoutes.set, { ...settings, postponementMonths: 0 });
  const seeker = await payableSeeker(world);
  expect(await seeker.refusal(choosePension, { choice: 'out' })).toMatchObject({
    code: 'not_enrolled',
  });
  await workDays(world, seeker, ...datesThrough('2027-01-11', '2027-01-15'));
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([
    { pensionPence: 16_00, employerPensionPence: 12_00 },
  ]);
  expect(await noticesOf(world, seeker)).toContain('You are now in the workplace pension');

  await seeker.call(choosePension, { choice: 'out' });
  expect((await seeker.call(get, {})).pension).toMatchObject({
    status: 'member',
    pending: 'out',
    refundUntil: '2027-02-22',
  });
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { grossPence: 0, netPence: 16_00, employerPensionPence: -12_00 },
  ]);
  expect((await runPayroll(world, '2027-01-25')).lines).toEqual([]);
  expect((await seeker.call(get, {})).pension).toMatchObject({ status: 'optedOut', pending: null });
});
