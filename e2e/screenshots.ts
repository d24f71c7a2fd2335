import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { browserOptions, phone, settle } from './support/browser';
import { Client } from './support/client';

// Photographs screens of a running demo, light and dark. docs/app.md has the usage.
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    port: { type: 'string', default: process.env.PORT ?? '4000' },
    size: { type: 'string', default: '390x844' },
    out: { type: 'string', default: 'node_modules/.cache/screenshots' },
  },
});
const [account = 'nobody', ...visits] = positionals;
const [width = 0, height = 0] = values.size.split('x').map(Number);

const client = new Client(`http://127.0.0.1:${values.port}`);
const browser = await chromium.launch(browserOptions);
const page = await browser.newPage({ ...phone, viewport: { width, height } });
page.setDefaultTimeout(20_000);
page.on('pageerror', (error) => console.error(error));
page.on('console', (message) => {
  const { url } = message.location();
  if (message.type() === 'error' && !url.endsWith('favicon.ico'))
    console.error(message.text(), url);
});

if (account !== 'nobody') await client.signIn(page, account);
for (const visit of visits) {
  const [path, ...taps] = visit.split('>');
  await client.open(page, path);
  for (const text of taps) {
    const inFront = (await page.getByRole('dialog').count())
      ? page.getByRole('dialog').last()
      : page;
    const target = inFront.getByText(text).or(inFront.getByLabel(text));
    await target.filter({ visible: true }).first().click();
    await page.waitForTimeout(400);
    await settle(page);
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    const file = join(
      values.out,
      `${`${account}-${visit}`.replace(/\W+/g, '-')}-${colorScheme}.png`,
    );
    await page.screenshot({ path: file });
    console.log(file);
  }
}
await browser.close();
