import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, getLaunchOptions, PREVIEW_SERVER } from './dev/browser/browser-options';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  webServer: { ...PREVIEW_SERVER, reuseExistingServer: true },
  use: { ...BROWSER_OPTIONS, actionTimeout: 30_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'light-en-390', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark-id-320',
      testDir: 'tests/screenshots',
      use: {
        deviceScaleFactor: 2,
        colorScheme: 'dark',
        locale: 'id',
        viewport: { width: 320, height: 690 },
      },
    },
  ],
});
