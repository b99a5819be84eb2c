import type { Page } from '@playwright/test';

const DISCONNECTION_DELAY_MS = 400;

/** Ends the page's listeners. The emulator otherwise keeps serving them, which slows every write. */
export async function disconnectApp(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await page.waitForTimeout(DISCONNECTION_DELAY_MS);
}
