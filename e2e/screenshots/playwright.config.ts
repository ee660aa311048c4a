import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '**/*.scenes.ts',
  outputDir: process.env.TEST_RESULTS_DIRECTORY ?? '../../test-results',
  globalSetup: '../support/globalSetup.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
