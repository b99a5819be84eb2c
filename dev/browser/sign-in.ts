import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { TEST_PASSWORD } from '@/dev/test-logins';

/** Signs in through the form, and waits until the form has closed. */
export async function signInWithForm(page: Page, email: string, t: TFunction): Promise<void> {
  await page.goto('/');

  const passwordInput = page.getByLabel(t('auth.password'), { exact: true });
  await page.getByLabel(t('auth.email')).fill(email);
  await passwordInput.fill(TEST_PASSWORD);
  await passwordInput.press('Enter');

  await page.waitForURL('/');
  await passwordInput.waitFor({ state: 'detached' });
}
