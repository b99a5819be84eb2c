import { screen, waitFor } from '@testing-library/react-native';

import { createStudent } from '@/dev/backend/supervision-fixture';
import { createAuthAccount } from '@/dev/backend/test-user';
import { ACCOUNT_KEY } from '@/lib/storage/storage-keys';
import { saveValue } from '@/lib/storage/versioned-storage';
import {
  fillProfileFields,
  submitRegistration,
  submitSignIn,
} from '@/tests/support/account-actions';
import { getRecord, listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { failNextRequest, pauseRequests } from '@/tests/support/request-faults';
import { pressButton } from '@/tests/support/screen-actions';
import { waitUntil } from '@/tests/support/wait-until';

it("saves a lecturer's name and staff number as typed", async () => {
  const profile = { fullName: 'Dr. Ir. Sri Wahyuni, M.Kom.', idNumber: '19850312 201012 2 001' };
  await renderApp();

  const email = await submitRegistration({ ...profile, role: 'Lecturer' });

  await screen.findByRole('tab', { name: 'Students' });
  expect(await listRecords('users', { email })).toMatchObject([{ ...profile, role: 'lecturer' }]);
});

it('explains that an e-mail already has an account', async () => {
  const { email } = await createStudent();
  await renderApp();

  await submitRegistration({ email });

  expect(await screen.findByText(/This e-mail already has an account/)).toBeOnTheScreen();
});

it('stays on the busy form between creating the account and its profile', async () => {
  const stallRequest = jest.fn(() => new Promise(() => {}));
  failNextRequest(/createProfile/, stallRequest);
  await renderApp();

  await submitRegistration();

  await waitFor(() => expect(stallRequest).toHaveBeenCalled());
  // Sign in leaves the stack when the server reports that there is no profile.
  await waitFor(() =>
    expect(
      screen.queryByText('Welcome back', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('button', { name: 'Create account' })).toBeBusy();
});

it('completes with the typed values when a failed profile step is retried', async () => {
  failNextRequest(/createProfile/);
  await renderApp();
  const email = await submitRegistration({ fullName: 'Yohanes' });
  await screen.findByText(/The server didn't answer/);

  await pressButton('Create account');

  await screen.findByText('Join your supervisor');
  expect(await listRecords('users', { email })).toMatchObject([{ fullName: 'Yohanes' }]);
});

it('finishes the registration of an account that has no profile', async () => {
  const { email } = await createAuthAccount();
  await renderApp();
  await submitSignIn(email);

  await fillProfileFields();
  await pressButton('Continue');

  expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
});

it('finishes the registration when a sign-in completes after Register has opened', async () => {
  const { email } = await createAuthAccount();
  await renderApp();
  const resumeRequests = pauseRequests();
  await submitSignIn(email);
  await pressButton('Create an account');
  await screen.findByRole('button', { name: 'Create account' });

  resumeRequests();

  expect(await screen.findByRole('button', { name: 'Continue' })).not.toBeBusy();
});

it('saves the language that was chosen before the app opened', async () => {
  const user = await createAuthAccount();
  await renderApp({ user });
  await fillProfileFields();

  await pressButton('Bahasa Indonesia');
  await pressButton('Lanjutkan');

  expect(await waitUntil(() => getRecord('users', user.uid))).toMatchObject({ locale: 'id' });
});

it('signs out of an account that has no profile', async () => {
  await renderApp({ user: await createAuthAccount() });

  await pressButton('Sign out');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

it('does not ask to register again when it is offline with no cached profile', async () => {
  const student = await createStudent();
  await saveValue(ACCOUNT_KEY, student);

  await renderApp({ user: student, isOnline: false });

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});
