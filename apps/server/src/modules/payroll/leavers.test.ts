import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { seekerRoutes } from '@flexshift/contract/workers';
import { datesThrough } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { giveBalance } from '#test/holiday';
import { csvRows, noticesOf, payableSeeker, runPayroll, workDays } from '#test/payroll';
import { at, startWorld, type World } from '#test/world';

const checked = Object.fromEntries(
  ['idVerifiedAt', 'trainedAt', 'vettedAt', 'termsAcceptedAt'].map((step) => [
    step,
    at('2027-01-04T09:00'),
  ]),
);
const fpsOf = async (world: World, { id }: { id: string }) =>
  csvRows(await world.coordinator.call(payrollRoutes.file, { id, kind: 'fps' }));

test('a leaver who comes back starts a new job, so their P45 does not count the old one twice', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seeker = await payableSeeker(world, checked);
  const workerId = seeker.id;
  await coordinator.call(payDetailRoutes.setTaxCode, {
    ...{ workerId, taxCode: 'BR', effectiveFrom: '2027-01-04' },
    ...{ previousPayPence: 10_000_00, previousTaxPence: 2000_00 },
  });
  await workDays(world, seeker, ...datesThrough('2027-01-11', '2027-01-15'));
  await coordinator.call(holidayAdminRoutes.recordLeaver, { workerId });
  const { run: last } = await runPayroll(world, '2027-01-11');
  const readLast = async () => [
    await fpsOf(world, last),
    await seeker.call(payslipRoutes.get, { id: last.id }),
  ];
  const issued = await readLast();
  const payrollId = issued[0][0]['Payroll ID'];

  world.setTime('2027-02-18T09:00');
  await coordinator.call(seekerRoutes.reinstate, { id: workerId });
  expect(await noticesOf(world, seeker)).toContain('Give your tax details again');
  expect(await seeker.call(payDetailRoutes.get, {})).toMatchObject({ taxCode: '0T W1' });
  // £15,000.00 less 47 × £241.92 is taxed £725.80. It includes the first job here.
  for (const p45TaxPence of [72_58, 725_80]) {
    await seeker.call(payDetailRoutes.setStarter, {
      ...{ kind: 'P45', p45TaxCode: '1257L', p45LeftOn: '2027-02-17' },
      ...{ p45PayPence: 15_000_00, p45TaxPence },
    });
  }
  await workDays(world, seeker, ...datesThrough('2027-02-22', '2027-02-26'));
  const { run: first } = await runPayroll(world, '2027-02-22');
  expect(await fpsOf(world, first)).toMatchObject([
    {
      'Payroll ID': `${payrollId}R1`,
      'Start date': '22/02/2027',
      'Starter declaration': 'B',
      'Leaving date': '',
      'Tax code': '1257L',
      Tax: '55.60',
      'Taxable pay to date': '520.00',
      'Category A gross for NICs to date': '520.00',
    },
  ]);

  await workDays(world, seeker, '2027-03-04');
  const { run: second } = await runPayroll(world, '2027-03-01');
  expect(await fpsOf(world, second)).toMatchObject([
    {
      'Payroll ID': `${payrollId}R1`,
      'Start date': '',
      'Taxable pay to date': '624.00',
      'Category A gross for NICs to date': '624.00',
    },
  ]);
  expect(await readLast()).toEqual(issued);
});

test('a leaver who is reinstated before their last payslip carries on as before', async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world, checked);
  await workDays(world, seeker, '2027-01-12');
  await runPayroll(world, '2027-01-11');
  await world.coordinator.call(holidayAdminRoutes.recordLeaver, { workerId: seeker.id });
  await world.coordinator.call(seekerRoutes.reinstate, { id: seeker.id });
  await workDays(world, seeker, '2027-01-21');
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { taxCode: '1257L', taxableToDatePence: 208_00 },
  ]);
});

test("a leaver's holiday pay does not enrol them in the pension", async () => {
  const world = await startWorld('2026-09-01T09:00');
  const seeker = await payableSeeker(world);
  await workDays(world, seeker, '2026-09-08', '2026-09-09');
  expect((await runPayroll(world, '2026-09-07')).lines).toMatchObject([
    { pensionStatus: 'postponed', pensionDate: '2026-12-18' },
  ]);
  await giveBalance(world, seeker, 30, 390_00);

  world.setTime('2027-01-07T09:00');
  await world.coordinator.call(holidayAdminRoutes.recordLeaver, { workerId: seeker.id });
  expect((await runPayroll(world, '2027-01-04')).lines).toMatchObject([
    { grossPence: 416_00, pensionPence: 0, employerPensionPence: 0 },
  ]);
});

test('a leaver who is on shift when the run is approved leaves with the pay for that shift', async () => {
  const world = await startWorld();
  const seeker = await payableSeeker(world);
  await workDays(world, seeker, '2027-01-12');
  const { id } = await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-18T09:00', '2027-01-18T17:00'),
  });
  world.setTime('2027-01-18T09:00');
  await seeker.call(attendanceRoutes.checkIn, { id });
  await world.coordinator.call(holidayAdminRoutes.recordLeaver, { workerId: seeker.id });
  expect((await runPayroll(world, '2027-01-11')).lines).toMatchObject([{ leftOn: null }]);

  world.setTime('2027-01-18T17:00');
  await seeker.call(attendanceRoutes.checkOut, { id });
  expect((await runPayroll(world, '2027-01-18')).lines).toMatchObject([
    { leftOn: '2027-01-18', taxCode: '1257L', taxPence: 0 },
  ]);
});
