import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { createFakePushService } from '@/dev/fakePush';
import { returnToForeground } from '@/tests/support/account-actions';
import { killApp, renderApp } from '@/tests/support/render-app';
import {
  doublePressButton,
  fillField,
  pressButton,
  pressControl,
} from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

async function openSettings(services = {}) {
  const student = await createStudent();
  return { student, ...(await renderApp({ user: student, url: '/settings', services })) };
}

function openSettingsWithPushDenied() {
  const pushService = createFakePushService();
  pushService.setPermissionDenied(true);
  return openSettings({ pushService });
}

it('shows a corrected ID number with its leading zeros', async () => {
  await openSettings();

  await pressButton('Student number');
  await fillField('Student number', '0012038501');
  await pressButton('Save');

  expect(await screen.findByText('0012038501')).toBeOnTheScreen();
});

it('opens one sheet on a double tap', async () => {
  await openSettings();

  await doublePressButton('Theme');

  expect(await screen.findAllByText('Dark', { includeHiddenElements: true })).toHaveLength(1);
});

it('switches the app to the chosen language', async () => {
  await openSettings();

  await pressButton('Language');
  await pressControl('radio', 'Bahasa Indonesia');

  expect(await screen.findByRole('heading', { name: 'Setelan' })).toBeOnTheScreen();
});

it('saves the reminder lead time', async () => {
  await openSettings();

  await pressButton('Meeting reminder');
  await pressControl('radio', '1 day before');

  expect(await screen.findByRole('button', { name: '1 day before' })).toBeOnTheScreen();
});

it('applies the chosen theme to native dialogs after a restart', async () => {
  const { student } = await openSettings();
  await pressButton('Theme');
  await pressControl('radio', 'Dark');
  await killApp();

  const { appearance } = await renderApp({ user: student });

  await waitFor(() => expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('opens the system settings from the notification banner', async () => {
  await openSettingsWithPushDenied();

  await pressButton('Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('removes the notification banner on returning with the permission granted', async () => {
  const { pushService } = await openSettingsWithPushDenied();
  const banner = await screen.findByText('Notifications are off');

  pushService.setPermissionDenied(false);
  await returnToForeground();

  await waitFor(() => expect(banner).not.toBeOnTheScreen());
});

it('gives an unlinked student a way back to Link supervision', async () => {
  await openSettings();

  await pressButton('Back');

  expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
});

it('offers a student with two supervisors the switch between them', async () => {
  const { student } = await createSupervisionFixture();
  const lecturer = await createLecturer({ fullName: 'Budi Santoso' });
  await createSupervisionFixture({ student, lecturer });
  await renderApp({ user: student, url: '/settings' });

  await pressButton('Your supervisions');
  await pressControl('radio', 'Budi Santoso');

  await screen.findByText('Your thesis');
  expect(await screen.findByText('Budi Santoso')).toBeOnTheScreen();
});

it('offers a new supervision after the only one has ended', async () => {
  const fixture = await createSupervisionFixture();
  await setSupervisionStatus(fixture, 'completed');
  await renderApp({ user: fixture.student, url: '/settings' });

  await pressButton('Link a new supervision');

  expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
});
