import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/global-setup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // Workers load this file again, after the global setup has started the server.
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'test/browser' },
    { name: 'samples', testDir: 'test/samples' },
  ],
});
