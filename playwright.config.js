import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  // A sweep of every screen, which `npm run test:deep` adds.
  testIgnore: process.env.SWEEP ? [] : 'accessibility.test.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  // A test that passes only the second time is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    // The worker downloads the whole app. Tests of reloading offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
