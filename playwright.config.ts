import { defineConfig } from '@playwright/test';
import { browserOptions, phone } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: 'list',
  use: {
    ...phone,
    launchOptions: browserOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
