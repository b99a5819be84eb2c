import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, getLaunchOptions } from './dev/browser/browser-options';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  webServer: { command: 'npx tsx dev/scripts/serve-preview.ts', url: BROWSER_OPTIONS.baseURL },
  use: { ...BROWSER_OPTIONS, actionTimeout: 30_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    // It pauses the emulator's triggers and fills its database, so it gets its own emulators.
    { name: 'capacity', testDir: 'tests/capacity' },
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
