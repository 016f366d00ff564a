import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/web/browser';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
