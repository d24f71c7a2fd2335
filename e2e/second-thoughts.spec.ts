import { authRoutes } from '@flexshift/contract/auth';
import { requestRoutes } from '@flexshift/contract/requests';
import { expect, press, shown, test, useServer } from './support';

const server = useServer();
const idOf = async (account: string) => (await (await server.as(account))(authRoutes.me)).id;

test("the shift that is about to start is in the console's urgent queue", async ({ page }) => {
  await server.signIn(page, 'coordinator');
  await expect(page.getByTestId('queue-item').filter({ hasText: '10:30' })).toContainText(
    'Leeds Depot',
  );
});

test('checking out before the start undoes the check-in', async ({ page }) => {
  await server.signIn(page, 'seeker2', '/schedule');
  await press(page, 'Check in');
  await press(page, 'Check out');
  await expect(shown(page, 'this undoes your check-in')).toBeVisible();
  await press(page, 'Check out');
  await expect(shown(page, 'Check-in undone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check in', exact: true }).first()).toBeEnabled();
});

test('a verified name is changed by a coordinator, not by the seeker', async ({ page }) => {
  await server.signIn(page, 'seeker1', '/account');
  await press(page, /^Name/);
  await page.getByRole('dialog').getByLabel('Name', { exact: true }).fill('Amira Married');
  await press(page, 'Save');
  await expect(shown(page, 'Your ID has been checked, so ask your coordinator')).toBeVisible();

  await server.signIn(page, 'coordinator', `/seekers/${await idOf('seeker1')}`);
  await press(page, 'Update ID details');
  await page.getByLabel('Full name').fill('Amira Married');
  await press(page, 'Save');
  await expect(shown(page, 'ID details updated')).toBeVisible();

  await server.signIn(page, 'seeker1', '/profile');
  await expect(shown(page, 'Amira Married')).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveCount(0);
});

test('a provider changes nights to one rotation, and then to another', async ({ page }) => {
  const home = await server.as('provider-care');
  const [{ id }] = (await home(requestRoutes.list, { view: 'longTerm' })).items;
  await server.signIn(page, 'provider-care', `/requests/${id}`);
  for (const days of ['4', '3']) {
    await press(page, 'Change');
    await press(page, /^Days/);
    await page.getByRole('radio', { name: 'Rotation' }).click();
    await page.getByLabel('Days on').fill(days);
    await page.getByLabel('Days off').fill(days);
    await press(page, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(shown(page, `${days} on, ${days} off`)).toBeVisible();
  }
});

test('a leaver signs in to their pay, and has no messages', async ({ page }) => {
  await server.signIn(page, 'admin-a', `/employees/${await idOf('employee-a')}`);
  await press(page, 'Record leaving');
  await press(page, 'Record leaving');
  await expect(shown(page, 'sees only their own pay')).toBeVisible();

  await server.signIn(page, 'employee-a');
  await expect(shown(page, 'Latest payslip')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messages' })).toHaveCount(0);
});
