import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.ts',
  fullyParallel: true,
  // Each worker runs a browser and its own API server.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the store's zone, so that a date taken from the phone's zone fails a test.
    timezoneId: 'America/New_York',
    // Sheets then fade instead of sliding, so a click cannot miss a control that is still moving.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
