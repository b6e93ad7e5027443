// End-to-end and acceptance tests, in the browser preview at phone size, with touch.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/preview/findChromium';

const SYNC_SPEC = 'e2e/sync.spec.ts';

export default defineConfig({
  testDir: 'test',
  // The longest spec starts first, so that no worker idles at the end.
  projects: [
    { name: 'team server', testMatch: SYNC_SPEC },
    { name: 'app', testMatch: '{acceptance,e2e}/**/*.spec.ts', testIgnore: SYNC_SPEC },
  ],
  globalSetup: './test/preview/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Real touches depend on timing. A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  // Some tests wait for real time, which a third worker fills on two cores.
  workers: Math.max(3, Math.floor(availableParallelism() / 2)),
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
