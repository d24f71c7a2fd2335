import { payslipRoutes } from '@flexshift/contract/earnings';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { taxRoutes } from '@flexshift/contract/tax';
import { expect, test } from 'vitest';
import { payableSeeker, runPayroll, workDays } from '#test/payroll';
import { startWorld } from '#test/world';

const p45 = (workerId, p45PayPence) => ({
  ...{ workerId, kind: 'P45', p45TaxCode: '1257L', p45LeftOn: '2026-12-18' },
  ...{ p45PayPence, p45TaxPence: 100_000 },
});

test('an approved payslip reads the same after its P45 and its tax table are edited', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seeker = await world.seeker();
  const issued = [];
  async function payWeek(weekStart) {
    await workDays(world, seeker, weekStart);
    const { id } = (await runPayroll(world, weekStart)).run;
    issued.push({ id, seen: await read(id) });
    return issued
      .at(-1)
      .seen.payslip.deductions.flatMap((item) => item.working)
      .join('. ');
  }
  const read = async (id) => ({
    payslip: await seeker.call(payslipRoutes.get, { id }),
    fps: String((await coordinator.call(payrollRoutes.file, { id, kind: 'fps' })).bytes),
  });

  expect(await payWeek('2027-01-11')).toContain('Give your tax details');
  await coordinator.call(payDetailRoutes.setStarter, p45(seeker.id, 1_500_000));
  expect(await payWeek('2027-01-18')).toContain('£15,208.00 of pay so far');

  for (const pence of [1_700_000, 1_600_000])
    await coordinator.call(payDetailRoutes.setStarter, p45(seeker.id, pence));
  const [table] = (await coordinator.call(taxRoutes.listYears)).items;
  const nationalInsurance = { ...table.nationalInsurance, mainPercent: 10 };
  await coordinator.call(taxRoutes.confirmYear, { ...table, nationalInsurance });
  expect(await payWeek('2027-01-25')).toMatch(/£16,312.00 of pay so far.*10% of pay above/);

  for (const { id, seen } of issued) expect(await read(id)).toEqual(seen);
});

test('a payslip says what the time worked had to pay, and what it did', async () => {
  const world = await startWorld('2027-01-04T09:00', { basePayPence: 1272 });
  const seeker = await payableSeeker(world);
  await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:07');
  const { run } = await runPayroll(world, '2027-01-11');
  expect((await seeker.call(payslipRoutes.get, run)).minimumWageCheck).toBe(
    'You worked 8 h 7 min, counted to the minute. To be above the minimum wage for your age, that must pay at least £103.24. You were paid £103.24, with a £1.48 top-up.',
  );
});
