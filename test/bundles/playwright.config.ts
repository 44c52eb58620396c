import { defineConfig } from '@playwright/test'

// Playwright is only the runner here: no browser starts.
export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  outputDir: '../../.cache/bundle-results',
  projects: [{ name: 'ios' }, { name: 'android' }],
})
