import { employeeRoutes } from '@flexshift/contract/staff';
import { authRoutes } from '@flexshift/contract/auth';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

async function say(page: Page, body: string) {
  await page.getByLabel('Message', { exact: true }).fill(body);
  await press(page, 'Send');
}

/** The thread's latest messages, oldest first. The page holds them newest first. */
function expectLatest(page: Page, ...bodies: string[]) {
  const latest = async () =>
    (await page.getByTestId('message').allTextContents()).slice(0, bodies.length).reverse();
  return expect.poll(latest, { timeout: 40_000 }).toEqual(bodies);
}

test('two browsers chat through a dropped connection and a server restart', async ({
  page: ada,
  browser,
}) => {
  test.setTimeout(240_000);
  const eli = await (await browser.newContext()).newPage();
  const addresses: string[] = [];
  ada.on('websocket', (socket) => addresses.push(socket.url()));
  await server.signIn(ada, 'admin-a', '/messages');
  await server.signIn(eli, 'employee-a', '/schedule');
  await shown(ada, 'General').click();

  const tab = eli.getByRole('tab', { name: 'Messages' });
  await expect(tab).toContainText('2');
  await say(ada, 'One');
  await expect(tab).toContainText('3');
  await openTab(eli, 'Messages');
  await expect(shown(eli, '2 new')).toBeVisible();
  await shown(eli, 'General').click();
  await say(eli, 'Two <b>😀</b>');
  await expectLatest(ada, 'One', 'Two <b>😀</b>');

  await eli.context().setOffline(true);
  await eli.getByLabel('Message', { exact: true }).fill('Five');
  await expect(eli.getByRole('button', { name: 'Send' })).toBeDisabled();
  await say(ada, 'Three');
  await say(ada, 'Four');
  await expect(shown(ada, 'Sending…')).toBeHidden();
  await eli.context().setOffline(false);
  await press(eli, 'Send');
  await expectLatest(eli, 'One', 'Two <b>😀</b>', 'Three', 'Four', 'Five');
  await expectLatest(ada, 'Five');

  await server.restart();
  await say(ada, 'Six');
  await expectLatest(eli, 'Six');
  await say(eli, 'Seven');
  for (const page of [ada, eli])
    await expectLatest(page, 'One', 'Two <b>😀</b>', 'Three', 'Four', 'Five', 'Six', 'Seven');

  await press(eli, 'Back');
  await expect(shown(eli, 'You: Seven')).toBeVisible();
  await expect(tab).toContainText('1');
  expect(addresses.length).toBeGreaterThan(1);
  for (const address of addresses) expect(address).toMatch(/\/ws\?workspace=[\da-f-]{36}$/);
  expect(server.output()).not.toContain('eyJ');
  await eli.context().close();
});

test('removing somebody signs their open app out at once', async ({ page }) => {
  await server.signIn(page, 'employee-a', '/messages');
  await shown(page, 'General').click();
  await say(page, 'Still here');
  await expect(shown(page, 'Sending…')).toBeHidden();

  const { id } = await (await server.as('employee-a'))(authRoutes.me);
  await (
    await server.as('admin-a')
  )(employeeRoutes.removeAccess, { id });
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page.getByText('Still here')).toHaveCount(0);
});
