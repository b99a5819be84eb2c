import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST } from '@/dev/emulator-config';

const PREVIEW_PORT = 8082;

/** Serves the output of `npm run build:preview`. */
export const PREVIEW_SERVER = {
  command: `npx sirv dev/dist --single --etag --quiet --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT}`,
  url: `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`,
};

export const BROWSER_OPTIONS = {
  baseURL: PREVIEW_SERVER.url,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en',
  timezoneId: 'Asia/Jakarta',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
