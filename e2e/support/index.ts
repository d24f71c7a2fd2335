import { test as base, expect, type Page } from '@playwright/test';
import { Client } from './client';
import { startServer, type ServerOptions } from './server';

export { expect };

/** Playwright's `test`, which also fails on any error that the app leaves uncaught. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Gives this spec file a fresh server, which its tests share in order. */
export function useServer(options?: ServerOptions) {
  const client = new Client();
  let server: Awaited<ReturnType<typeof startServer>> | undefined;
  test.beforeAll(async () => {
    test.setTimeout(240_000);
    server = await startServer(options);
    client.url = server.url;
  });
  test.afterAll(() => server?.stop());
  return Object.assign(client, {
    output: () => server?.output() ?? '',
    restart: () => server?.restart(),
  });
}

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Presses the first button with this name: in the top sheet, if one is open. */
export async function press(page: Page, name: string | RegExp) {
  const sheets = page.getByRole('dialog');
  const within = (await page.locator('[aria-modal]').count()) > 0 ? sheets.last() : page;
  await within.getByRole('button', { name, exact: true }).first().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
