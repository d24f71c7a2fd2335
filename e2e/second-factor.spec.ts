import type { Page } from '@playwright/test';
import { TOTP } from 'otpauth';
import { expect, openTab, press, shown, test, useServer } from './support';
import { fill } from './support/joining';

const server = useServer();

async function signInAgain(page: Page, code: string) {
  await server.open(page, '/more');
  await press(page, 'Sign out');
  await press(page, 'Sign out');
  await fill(page, { Email: 'seeker1@demo.example', Password: 'demo-password' });
  await press(page, 'Sign in');
  await fill(page, { Code: '12345' });
  await press(page, 'Sign in');
  await expect(shown(page, /That code is wrong/)).toBeVisible();
  await fill(page, { Code: code });
  await press(page, 'Sign in');
  await openTab(page, 'More');
}

async function openTwoStep(page: Page) {
  await press(page, /Account and security/);
  await press(page, /Two-step sign-in/);
}

test('a seeker turns on two-step sign-in, uses a code and a recovery code, and turns it off', async ({
  page,
}) => {
  await server.signIn(page, 'seeker1');
  await openTab(page, 'More');
  await openTwoStep(page);
  await press(page, 'Set up');
  await fill(page, { 'Current password': 'demo-password' });
  await press(page, 'Continue');
  const app = new TOTP({ secret: await page.getByTestId('authenticator-key').innerText() });
  const [recoveryCode] = (await page.getByTestId('recovery-codes').innerText()).split('\n');
  await fill(page, { 'Six-digit code': app.generate() });
  await press(page, 'Turn on');
  await expect(shown(page, 'Recovery codes left')).toBeVisible();

  await signInAgain(page, app.generate({ timestamp: Date.now() + 30_000 }));
  await signInAgain(page, recoveryCode!);

  await openTwoStep(page);
  await expect(shown(page, /^7$/)).toBeVisible();
  await press(page, 'Turn off');
  await fill(page, { 'Current password': 'demo-password' });
  await press(page, 'Turn off');
  await expect(page.getByRole('button', { name: 'Set up' })).toBeVisible();
});
