import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/web/browser';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
