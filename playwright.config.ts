import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/serveApp.ts',
  // The tests share one provider, and so one clock.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
