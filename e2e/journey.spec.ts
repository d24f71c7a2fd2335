import { attendanceRoutes } from '@flexshift/contract/attendance';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { formatPence } from '@flexshift/rules/format';
import { sumOf } from '@flexshift/rules/money';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

test('a newcomer claims a shift, joins a trip, moves the clock and is paid what was shown', async ({
  page,
}) => {
  test.slow();
  await server.open(page);
  await press(page, 'Demo: Seeker');

  await test.step('booking takes two taps from launch', async () => {
    await press(page, /^Claim /);
    await press(page, 'Claim');
    await expect(shown(page, 'Shift booked')).toBeVisible();
  });

  await openTab(page, 'Hub');
  const shortTrip = page.getByTestId('work').filter({ hasText: /\b[34][ -]day/ });
  await shortTrip
    .getByRole('button', { name: /^Join / })
    .last()
    .click();
  await press(page, 'Join');
  await expect(shown(page, 'Trip booked')).toBeVisible();

  const seeker = await server.as('seeker1');
  const promised = (await seeker(attendanceRoutes.schedule)).items;
  const earlier = (await seeker(attendanceRoutes.schedule, { view: 'past' })).items;
  await openTab(page, 'Schedule');
  await expect(
    shown(page, formatPence(sumOf(promised, (shift) => shift.grossPence))),
  ).toBeVisible();
  await expect(shown(page, /Hub day 1 of [34]/)).toBeVisible();

  await openTab(page, 'More');
  await press(page, /^Demo clock/);
  await page.getByRole('radio', { name: /Payday for all booked work/ }).click();
  await press(page, 'Move clock');
  await expect(shown(page, /^It is now Fri/)).toBeVisible({ timeout: 180_000 });

  const weekOf = ({ startsAt }: { startsAt: string }) => weekStartOf(ukDateOf(startsAt));
  const grossIn = (week: string) =>
    sumOf(
      [...promised, ...earlier].filter((shift) => weekOf(shift) === week),
      (shift) => shift.grossPence,
    );
  const weeks = [...new Set(promised.map(weekOf))].reverse();
  const payslips = (await (await server.as('seeker1'))(payslipRoutes.list)).items;
  expect(payslips.slice(0, weeks.length)).toMatchObject(
    weeks.map((weekStart) => ({ weekStart, grossPence: grossIn(weekStart), state: 'paid' })),
  );

  await test.step('the latest payslip is two taps from launch', async () => {
    await server.open(page);
    await openTab(page, 'Earnings');
    await press(page, /Latest payslip/);
    await expect(page.getByRole('heading', { name: 'Payslip', exact: true })).toBeVisible();
    await expect(shown(page, formatPence(grossIn(weeks[0]!)))).toBeVisible();
    await expect(shown(page, formatPence(payslips[0]!.netPence))).toBeVisible();
  });
});
