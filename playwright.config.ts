import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8123;

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: `python3 -m http.server ${PORT} -b 127.0.0.1 -d dist/web`,
    port: PORT,
    stderr: 'ignore',
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    },
  },
});
