import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { initializeAdminApp } from '@/dev/backend/admin-app';
import { runCommandAs } from '@/dev/backend/test-user';
import { signInWithForm } from '@/dev/browser/sign-in';
import { createI18n } from '@/locales/create-i18n';

initializeAdminApp();

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('body').setLegacyMode().analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export const test = baseTest.extend({
  /** Off by default, because text locators also match hidden tabs. */
  preloadsTabs: [false, { option: true }],

  /** Translates into the project's language. */
  t: async ({ locale }, provide) => provide(createI18n(locale).t),

  /** Opens `url` as a separate phone, signed in as `user` if there is one, and returns its page. */
  openApp: async ({ browser, locale, t, preloadsTabs }, provide) => {
    const contexts = [];

    await provide(async (user, url) => {
      const context = await browser.newContext({ reducedMotion: 'reduce' });
      contexts.push(context);
      if (!preloadsTabs) {
        await context.addInitScript(() => {
          window.requestIdleCallback = () => 0;
        });
      }

      const page = await context.newPage();

      if (user) {
        await runCommandAs(user, 'updateProfile', { locale });
        await signInWithForm(page, user.email, t);
      }
      if (url) {
        await page.goto(url);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Saves `screenshots/<project>/<name>.png`, and expects no serious accessibility violation. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  const violations = await listSeriousViolations(page);

  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
  expect.soft(violations, `accessibility violations on ${name}`).toEqual([]);
}
