import { randomUUID } from 'node:crypto';

import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/test-logins';
import { getRecord } from '@/tests/support/records';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';
import { waitUntil } from '@/tests/support/wait-until';

export async function submitSignIn(email, password = TEST_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function fillProfileFields({
  role = 'Student',
  fullName = 'Ayu Lestari',
  idNumber = 'D121201045',
} = {}) {
  await pressControl('radio', role);
  await fillField('Full name', fullName);
  await fillField(role === 'Student' ? 'Student number' : 'Staff number', idNumber);
}

/** Starts on Sign in, and returns the e-mail address that it typed. */
export async function submitRegistration({
  email = `${randomUUID()}@kampus.example`,
  ...profile
} = {}) {
  await pressButton('Create an account');
  await fillProfileFields(profile);
  await fillField('E-mail', email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');
  return email;
}

export async function completeSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Welcome back');
}

/** Starts on Settings. */
export async function submitAccountDeletion(password = TEST_PASSWORD) {
  await pressButton('Delete account');
  await fillField('Password', password);
  await pressButton('Delete my account');
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

/** Returns the user's profile once its `fieldName` equals `expected`. */
export function waitForProfileField(user, fieldName, expected) {
  return waitUntil(async () => {
    const profile = await getRecord('users', user.uid);
    return profile[fieldName] === expected && profile;
  });
}
