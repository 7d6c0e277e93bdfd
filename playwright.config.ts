import { defineConfig } from '@playwright/test';

import { createLoopbackLaunchOptions } from './dev/server/chromiumOptions';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: createLoopbackLaunchOptions() },
  projects: [
    { name: 'page-chromium', testDir: 'test/page' },
    // Windows on one X display share the primary selection, so each would clear the other's.
    { name: 'page-webkit', testDir: 'test/page', workers: 1 },
    { name: 'export', testDir: 'test/flows', testMatch: 'export.setup.ts', timeout: 900_000 },
    {
      name: 'flows',
      testDir: 'test/flows',
      dependencies: ['export'],
      use: {
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
