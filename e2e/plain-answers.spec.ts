import { attendanceRoutes } from '@flexshift/contract/attendance';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

test.use({ viewport: { width: 360, height: 640 } });

test('a form names the field at fault, which a small screen may be hiding', async ({ page }) => {
  const seeker = await server.as('seeker1');
  const [worked] = (await seeker(attendanceRoutes.schedule, { view: 'past' })).items;
  await server.signIn(page, 'seeker1', `/timesheets/${worked!.timesheetId}`);
  await press(page, 'Dispute these hours');
  await press(page, 'Send dispute');
  await expect(shown(page, 'marked in red: What is wrong')).toBeInViewport();
});

test("a trip's pickup, which can be the day before, is on the schedule", async ({ page }) => {
  await server.signIn(page, 'seeker1', '/trips');
  await press(page, /^Join /);
  await press(page, 'Join');
  await expect(shown(page, 'Trip booked')).toBeVisible();
  await openTab(page, 'Schedule');
  const day = (number: number) => page.getByTestId('booking').filter({ hasText: `day ${number}` });
  await expect(day(1)).toContainText('Pickup: Leeds coach station, 13:00 the day before');
  await expect(day(2)).not.toContainText('Pickup');
});

test('work that is gone offers no retry', async ({ page }) => {
  await server.signIn(page, 'seeker1', '/shifts/00000000-0000-4000-8000-000000000000');
  await expect(shown(page, "We couldn't find that work")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
});

test('a refused token is refreshed unseen, and a refused refresh says why it signs out', async ({
  page,
}) => {
  const spoil = (token: string) =>
    page.evaluate((name) => {
      const session = JSON.parse(localStorage.session);
      session.tokens[name] = 'spoilt';
      localStorage.session = JSON.stringify(session);
    }, token);
  await server.signIn(page, 'seeker1', '/more');
  await spoil('accessToken');
  await server.open(page, '/inbox');
  await expect(shown(page, 'Your payslip is ready')).toBeVisible();

  await spoil('accessToken');
  await spoil('refreshToken');
  await server.open(page, '/inbox');
  await expect(shown(page, 'You have been signed out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeAttached();
});

test("an employee's 48-hour page speaks of the rota, and not of booking work", async ({ page }) => {
  await server.signIn(page, 'employee-a', '/opt-out');
  await expect(shown(page, 'The limit applies to you')).toBeVisible();
  await expect(page.getByText(/Hub trip|book work/)).toHaveCount(0);
});
