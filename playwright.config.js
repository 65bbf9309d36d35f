const { defineConfig } = require('@playwright/test');
const { launchOptions, PHONE, TABLET } = require('./test/e2e/support/browser');

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(require('node:os').availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, hasTouch: true, locale: 'en-GB', timezoneId: 'Europe/London', actionTimeout: 20_000 },
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { viewport: PHONE } },
    { name: 'tablet', grep: /@tablet/, use: { viewport: TABLET } },
  ],
});
