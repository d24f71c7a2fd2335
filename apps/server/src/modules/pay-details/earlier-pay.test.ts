import { payslipRoutes } from '@flexshift/contract/earnings';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { taxRoutes } from '@flexshift/contract/tax';
import { datesThrough } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { startWorld } from '#test/world';

const { setTaxCode } = payDetailRoutes;
const figures = { taxCode: '1257L', previousPayPence: 15_000_00, previousTaxPence: 1016_20 };

test("the earlier pay on HMRC's notice counts, so a cumulative code refunds no allowance twice", async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  const notice = { ...figures, workerId: seeker.id, effectiveFrom: '2027-01-18' };
  await workDays(world, seeker, ...datesThrough('2027-01-11', '2027-01-15'));
  await runPayroll(world, '2027-01-11');

  await world.coordinator.call(setTaxCode, notice);
  await workDays(world, seeker, ...datesThrough('2027-01-20', '2027-01-24'));
  const { id } = (await runPayroll(world, '2027-01-18')).run;
  const issued = await seeker.call(payslipRoutes.get, { id });
  expect(issued.deductions[0]).toEqual({
    label: 'Income tax',
    pence: 55_60,
    working: [
      'On £16,040.00 of pay so far this tax year, with earlier jobs',
      'The first £10,402.56 is tax-free',
      '£1,127.40 in all, less £1,071.80 already taken',
    ],
  });
  const stored = await world.db.selectFrom('earlierPay').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain('1500000');

  // HMRC corrects the figures, and then sends a code with none.
  await world.coordinator.call(setTaxCode, { ...notice, previousTaxPence: 1006_20 });
  await world.coordinator.call(setTaxCode, {
    workerId: seeker.id,
    taxCode: '1257T',
    effectiveFrom: '2027-02-01',
  });
  await workDays(world, seeker, ...datesThrough('2027-01-27', '2027-01-31'));
  expect((await runPayroll(world, '2027-01-25')).lines).toMatchObject([
    { taxCode: '1257T', taxPence: 65_60 },
  ]);
  expect(await seeker.call(payslipRoutes.get, { id })).toEqual(issued);
});

test("a notice's figures come as a pair, and count only in their own tax year", async () => {
  const world = await startWorld('2027-03-22T09:00');
  const { coordinator } = world;
  const seeker = await payableSeeker(world);
  const notice = { ...figures, workerId: seeker.id, effectiveFrom: '2027-03-22' };
  for (const wrong of [
    { previousPayPence: undefined },
    { previousTaxPence: undefined },
    { previousTaxPence: 10_162_00 },
  ]) {
    const { fields } = await coordinator.refusal(setTaxCode, { ...notice, ...wrong });
    expect(Object.keys(fields)).toEqual(Object.keys(wrong));
  }

  await coordinator.call(setTaxCode, notice);
  const [table] = (await coordinator.call(taxRoutes.listYears)).items;
  await coordinator.call(taxRoutes.confirmYear, { ...table, year: 2027 });
  await workDays(world, seeker, '2027-03-30');
  expect((await runPayroll(world, '2027-03-29')).lines).toMatchObject([{ taxPence: 0 }]);
  expect((await coordinator.refusal(setTaxCode, notice)).fields).toHaveProperty('effectiveFrom');
});
