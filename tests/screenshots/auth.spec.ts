import { randomInt } from 'node:crypto';

import { createAuthAccount } from '@/dev/backend/test-user';
import { TEST_PASSWORD } from '@/dev/test-logins';
import { pressButton } from '@/tests/support/browser-actions';
import { captureScreen, test } from '@/tests/support/browser-test';

function createEmail() {
  return `ayu${randomInt(1_000_000)}@kampus.example`;
}

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

async function fillCredentials(page, t, email) {
  await fillField(page, t('auth.email'), email);
  await fillField(page, t('auth.password'), TEST_PASSWORD);
}

test('sign in and password reset', async ({ openApp, t }) => {
  const page = await openApp(null, '/');
  await page.getByText(t('auth.signInTitle')).waitFor();
  await captureScreen(page, 'auth-sign-in');

  await fillCredentials(page, t, createEmail());
  await pressButton(page, t('auth.signIn'));
  await page.getByText(t('errors.wrongPassword')).waitFor();
  await captureScreen(page, 'auth-sign-in-error');

  await pressButton(page, t('auth.forgotPassword'));
  await page.getByText(t('auth.resetMessage')).waitFor();
  await captureScreen(page, 'auth-forgot-password');

  await pressButton(page, t('auth.sendResetLink'));
  await page.getByText(t('auth.resetSentTitle')).waitFor();
  await captureScreen(page, 'auth-forgot-password-sent');
});

test('register', async ({ openApp, t }) => {
  const page = await openApp(null, '/');
  await pressButton(page, t('auth.registerTitle'));
  await page.getByText(t('auth.registerMessage')).waitFor();
  await captureScreen(page, 'auth-register');

  await pressButton(page, t('auth.createAccount'));
  await page.getByText(t('validation.chooseOne')).waitFor();
  await captureScreen(page, 'auth-register-invalid');

  await page.route('**/runCommand', (route) => route.abort(), { times: 1 });
  await page.getByRole('radio', { name: t('auth.roles.lecturer') }).click();
  await fillField(page, t('auth.fullName'), 'Dr. Ayu Pratiwi, M.T.');
  await fillField(page, t('auth.idNumbers.lecturer'), '19850312 201012 2 001');
  await fillCredentials(page, t, createEmail());
  await pressButton(page, t('auth.createAccount'));
  await page.getByRole('button', { name: t('auth.signOut') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth-register-error');

  await pressButton(page, t('auth.createAccount'));
  await page.getByRole('tab', { name: t('tabs.settings') }).waitFor();
});

test('finish registration', async ({ openApp, t }) => {
  const { email } = await createAuthAccount(createEmail());
  const page = await openApp(null, '/');
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());

  await fillCredentials(page, t, email);
  await pressButton(page, t('auth.signIn'));
  await page.getByText(t('auth.profileOfflineTitle')).waitFor();
  await captureScreen(page, 'auth-profile-offline');

  await page.unrouteAll();
  await page.reload();
  await page.getByText(t('auth.finishTitle')).waitFor();
  await captureScreen(page, 'auth-finish-registration');
});
