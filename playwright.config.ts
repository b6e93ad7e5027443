// End-to-end and acceptance tests, in the browser preview at phone size, with touch.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/preview/findChromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '{acceptance,e2e}/**/*.spec.ts',
  globalSetup: './test/preview/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real touches depend on timing. A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 800 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
