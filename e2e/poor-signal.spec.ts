import { setTimeout as sleep } from 'node:timers/promises';
import { invitationRoutes } from '@flexshift/contract/accounts';
import { attendanceRoutes } from '@flexshift/contract/attendance';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';
import { fill, PASSWORD } from './support/joining';
import { bookShift } from './support/shifts';

const server = useServer();

test.use({ viewport: { width: 360, height: 640 } });

/** The next such call reaches the server, and its reply is lost. */
function loseReply(page: Page, url: string, how: 'cut off' | 'silence' = 'cut off') {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      if (how === 'cut off') await route.abort();
    },
    { times: 1 },
  );
}

const savedOnDevice = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

test('the app comes back online on a signal that takes 4 seconds to answer', async ({
  page,
  context,
}) => {
  await server.signIn(page, 'seeker2', '/schedule');
  const checkIn = page.getByRole('button', { name: /^Check in/ });
  await context.setOffline(true);
  await expect(checkIn).toBeDisabled();

  await page.route('**/health', (route) => sleep(4000).then(() => route.continue()));
  await context.setOffline(false);
  await expect(checkIn).toBeEnabled();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a long search for work does not push the schedule off the device', async ({
  page,
  context,
}) => {
  await server.signIn(page, 'seeker2', '/shifts');
  await expect.poll(() => savedOnDevice(page)).toContain('/bookings/:id');
  for (let attempt = 1; attempt <= 42; attempt++) {
    const answered = page.waitForResponse(`**/shifts?*role=cleaner*${attempt}*`);
    await fill(page, { 'Search roles': `cleaner ${attempt}` });
    await answered;
  }
  await expect.poll(() => savedOnDevice(page)).toContain('cleaner 42');

  await context.setOffline(true);
  await page.reload();
  await openTab(page, 'Schedule');
  await shown(page, 'Check-in open').click();
  await expect(shown(page, 'Call the site')).toBeVisible();
});

test('a check-in that was answered still shows when the signal goes straight after', async ({
  page,
}) => {
  await server.signIn(page, 'seeker2', '/schedule');
  await page.route(/\/(health|schedule\?.*|bookings\/[^/]+)$/, (route) => route.abort());
  await press(page, 'Check in');
  await expect(shown(page, "You're offline. Showing")).toBeVisible();
  await expect(page.getByTestId('booking')).toContainText('Checked in');
  await expect(page.getByText('report a missed check-in')).toHaveCount(0);
});

test('a claim whose reply never comes is not reported as failed, and then shows as booked', async ({
  page,
}) => {
  await server.signIn(page, 'seeker1', '/shifts');
  await press(page, /^Claim /);
  await loseReply(page, '**/claim', 'silence');
  await press(page, 'Claim');
  await expect(page.getByTestId('toast')).toContainText('This may still have gone through');
  await expect(shown(page, 'See your booking')).toBeVisible();
});

test('creating an account again after a lost reply signs in to it', async ({ page }) => {
  await server.open(page, '/create-account');
  await fill(page, { 'Your name': 'Jo Weak', Email: 'jo@example.com', Password: PASSWORD });
  await loseReply(page, '**/auth/register');
  await press(page, 'Create account');
  await expect(shown(page, "You're offline")).toBeVisible();
  await press(page, 'Create account');
  await expect(shown(page, 'Submit application')).toBeVisible();
});

test('an invitation that was accepted with no reply points to signing in', async ({ page }) => {
  const admin = await server.as('admin-a');
  const { link } = await admin(invitationRoutes.create, { name: 'Al', email: 'al@example.com' });
  await server.open(page, link.slice(link.indexOf('/accept-invitation')));
  await fill(page, { Password: PASSWORD });
  await loseReply(page, `**${invitationRoutes.accept.path}`);
  await press(page, 'Create account');
  await expect(shown(page, 'If you have already accepted it, sign in')).toBeVisible();
  await press(page, 'Continue');
  await fill(page, { Email: 'al@example.com', Password: PASSWORD });
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Employees' })).toBeVisible();
});

test('checking in hours into a shift says what it pays, and how to claim the rest', async ({
  page,
}) => {
  await bookShift(server, 'seeker1', '2027-01-14T06:00', '2027-01-14T14:00');
  await server.moveClock('2027-01-14T10:00');
  await server.signIn(page, 'seeker1', '/schedule');
  const card = page.getByTestId('booking').filter({ visible: true }).first();
  await expect(card).toContainText('£104.00');
  await expect(card).toContainText('your pay counts from check-in');

  await press(page, 'Check in');
  await expect(card).toContainText('£52.00');
  await shown(page, 'Checked in').waitFor();
  await card.getByText('Warehouse operative').click();
  await expect(shown(page, /If you started at 06:00.*dispute the hours/)).toBeVisible();
});

test('a check-in that times out says what to do, although the phone claims a signal', async ({
  page,
}) => {
  await server.signIn(page, 'employee-a');
  const [next] = (await (await server.as('employee-a'))(attendanceRoutes.schedule)).items;
  await server.moveClock(next!.startsAt);
  await server.open(page, '/schedule');
  await page.route('**/check-in', () => {});
  await press(page, 'Check in');
  await expect(shown(page, 'report a missed check-in afterwards')).toBeVisible();
});
