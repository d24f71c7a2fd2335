import { defineConfig } from '@playwright/test';
import { browserOptions, phone } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: 'list',
  use: {
    ...phone,
    launchOptions: browserOptions,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
