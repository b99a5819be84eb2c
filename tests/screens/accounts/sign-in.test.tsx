import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createStudent } from '@/dev/backend/supervision-fixture';
import { DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulator-config';
import * as queryListener from '@/lib/cache/query-listener';
import { submitSignIn } from '@/tests/support/account-actions';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton } from '@/tests/support/screen-actions';

async function listSentEmails() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}

/** The first listener of a session is the profile's. */
function replaceProfileListener(onListen) {
  jest
    .spyOn(queryListener, 'addQueryListener')
    .mockImplementationOnce((firestore, uid, definition, observer) => {
      onListen(observer);
      return () => {};
    });
}

it('signs in with an e-mail typed with spaces and capitals', async () => {
  const suffix = randomUUID();
  await createStudent({ email: `ayu${suffix}@kampus.example` });
  await renderApp();

  await submitSignIn(` Ayu${suffix}@Kampus.example `);

  expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
});

it('gives the crash reporter the uid', async () => {
  const student = await createStudent();
  const { crashReporter } = await renderApp();

  await submitSignIn(student.email);

  await waitFor(() => expect(crashReporter.setUserId).toHaveBeenLastCalledWith(student.uid));
});

it('explains a wrong password', async () => {
  const student = await createStudent();
  await renderApp();

  await submitSignIn(student.email, 'wrong password');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

it('explains that signing in needs a connection', async () => {
  await renderApp({ isOnline: false });

  await submitSignIn('ayu@kampus.example');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
});

it('keeps the button busy while the profile loads', async () => {
  const student = await createStudent();
  const onListen = jest.fn();
  replaceProfileListener(onListen);
  await renderApp();

  await submitSignIn(student.email);

  await waitFor(() => expect(onListen).toHaveBeenCalled());
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeBusy();
});

it('opens the app on Retry after the profile failed to load', async () => {
  const student = await createStudent();
  replaceProfileListener((observer) => observer.onError(new Error('resource-exhausted')));
  await renderApp();
  await submitSignIn(student.email);

  await pressButton('Retry');

  expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
});

it('sends a reset link to the e-mail typed on Sign in', async () => {
  const { email } = await createStudent();
  await renderApp();
  await fillField('E-mail', email);

  await pressButton('Forgot password?');
  await pressButton('Send link');

  await screen.findByText('Check your e-mail');
  expect(await listSentEmails()).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

it('does not reveal that an e-mail has no account', async () => {
  await renderApp();
  await fillField('E-mail', 'ayu+skripsi@kampus.example');

  await pressButton('Forgot password?');
  await pressButton('Send link');

  expect(await screen.findByText(/^If ayu\+skripsi@kampus.example has an/)).toBeOnTheScreen();
});
