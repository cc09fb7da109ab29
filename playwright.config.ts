import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './tools/preview/address';
import { chromiumPath } from './tools/preview/browser';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  globalSetup: './tools/preview/serve.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
