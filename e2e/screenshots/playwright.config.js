const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../support/globalSetup.js',
  reporter: [['list'], ['./reporter.js']],
  fullyParallel: true,
  timeout: 240_000,
});
