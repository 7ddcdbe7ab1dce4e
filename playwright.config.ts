import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Tests often wait for a frame or a timer, so three keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: 'e2e/ui/**' },
    // Installing the offline copy is a tenth of a short test, and the other project covers it.
    { name: 'screens', testDir: 'e2e/ui', use: { serviceWorkers: 'block' } },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
