import { randomInt } from 'node:crypto';

import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { captureScreen, test } from '@/tests/support/browser-test';

async function captureSheet(page, t, rowTitle, name) {
  await page.getByRole('button', { name: rowTitle }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await page.getByRole('button', { name: t('common.close') }).click();
}

test("a student's settings", async ({ openApp, t }) => {
  const student = await createStudent({ email: `ayu${randomInt(1_000_000)}@kampus.example` });
  const page = await openApp(student, '/settings');
  await page.getByRole('button', { name: t('common.back') }).waitFor();
  await captureScreen(page, 'settings-unlinked');

  await createSupervisionFixture({ student });
  await page.getByText(t('settings.addSecondSupervisor')).waitFor();
  await captureScreen(page, 'settings-student');

  await captureSheet(page, t, t('auth.fullName'), 'settings-name');
  await captureSheet(page, t, t('auth.idNumbers.student'), 'settings-id-number');
  await captureSheet(page, t, t('settings.reminder.title'), 'settings-reminder');
  await captureSheet(page, t, t('settings.language'), 'settings-language');
  await captureSheet(page, t, t('settings.theme'), 'settings-theme');
});

test("a lecturer's settings and account deletion", async ({ openApp, t }) => {
  const lecturer = await createLecturer({
    fullName: 'Prof. Dr. Ir. Anak Agung Istri Ngurah Eka Karyawati, S.Si., M.Eng.',
    idNumber: '19850312 201012 2 001',
  });
  const page = await openApp(lecturer, '/settings');
  await page.getByText(t('settings.officeHoursHint')).waitFor();
  await captureScreen(page, 'settings-lecturer');

  await page.context().setOffline(true);
  await page.getByText(t('settings.appVersion', { version: '' })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: t('settings.deletion.title') }).click();
  await page.getByLabel(t('auth.password'), { exact: true }).fill(TEST_PASSWORD);
  await captureScreen(page, 'settings-delete-account');

  // The request reaches the server, and its response never reaches the app.
  await page.route('**/runCommand', (route) => route.fetch());
  await page.getByRole('button', { name: t('settings.deletion.submit') }).click();
  await page.getByText(t('settings.deletion.pending')).waitFor();
  await captureScreen(page, 'settings-delete-account-pending');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
