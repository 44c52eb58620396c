import { defineConfig } from '@playwright/test'
import { headlessShellOptions } from './test/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // A test spends part of its time waiting for frames and for the app's pauses.
  workers: '150%',
  forbidOnly: true,
  // A shared CI machine can stall a browser. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: headlessShellOptions,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
