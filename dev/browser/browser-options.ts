import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST } from '@/dev/emulator-config';

export const PREVIEW_PORT = 8082;

export const BROWSER_OPTIONS = {
  baseURL: `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en',
  timezoneId: 'Asia/Jakarta',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
