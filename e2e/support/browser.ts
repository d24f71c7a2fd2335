import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

const programs = ['chromium', 'chromium-browser', 'google-chrome'];

export const browserOptions: LaunchOptions = {
  executablePath: (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => programs.map((program) => join(folder, program)))
    .find(existsSync),
  env: { ...process.env, LANGUAGE: 'en_GB' },
};

// Far from the UK, so that any use of the device's own zone shows.
export const phone: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'America/Los_Angeles',
};

/** Waits until the app has drawn a screen, and nothing on it is loading. */
export async function settle(page: Page) {
  await page.getByRole('main').first().waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=loading]')].every((it) => !it.checkVisibility()),
  );
}
