import { screen } from '@testing-library/react-native';

import { createStudent } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushService } from '@/dev/fakePush';
import {
  completeSignOut,
  returnToForeground,
  waitForProfileField,
} from '@/tests/support/account-actions';
import { renderApp } from '@/tests/support/render-app';
import { failNextRequest } from '@/tests/support/request-faults';
import { setOnline } from '@/tests/support/screen-actions';

async function launchAsStudent({ isOnline = true, isDenied = false, isRegistered = false } = {}) {
  const student = await createStudent();
  const pushService = createFakePushService();
  pushService.setPermissionDenied(isDenied);
  jest.spyOn(pushService, 'register');
  if (isRegistered) {
    await runCommandAs(student, 'registerPushId', { pushId: pushService.pushId });
  }

  const services = await renderApp({
    user: student,
    url: '/settings',
    isOnline,
    services: { pushService },
  });
  await screen.findByText(student.email);
  return { student, ...services };
}

/** Returns a mock that the app's next registerPushId or updateProfile request calls. */
function interceptSyncCommand() {
  const onSyncCommand = jest.fn();
  failNextRequest(/"(registerPushId|updateProfile)"/, onSyncCommand);
  return onSyncCommand;
}

it("saves the phone's time zone in the profile", async () => {
  const student = await createStudent({ timeZone: 'Asia/Makassar' });

  await renderApp({ user: student });

  await expect(waitForProfileField(student, 'timeZone', 'Asia/Jakarta')).resolves.toBeTruthy();
});

it('registers the pushId after reconnecting', async () => {
  const { student, pushService, connectivity } = await launchAsStudent({ isOnline: false });

  await setOnline({ connectivity }, true);

  await expect(waitForProfileField(student, 'pushId', pushService.pushId)).resolves.toBeTruthy();
});

it('registers the pushId when the permission is granted later', async () => {
  const { student, pushService } = await launchAsStudent({ isDenied: true });

  pushService.setPermissionDenied(false);
  await returnToForeground();

  await expect(waitForProfileField(student, 'pushId', pushService.pushId)).resolves.toBeTruthy();
});

it('does not request a denied permission again on returning to the foreground', async () => {
  const { pushService } = await launchAsStudent({ isDenied: true });

  await returnToForeground();

  expect(pushService.register).toHaveBeenCalledTimes(1);
});

it('sends no command at a launch where nothing has changed', async () => {
  const onSyncCommand = interceptSyncCommand();
  await launchAsStudent({ isRegistered: true });

  // A sign-out waits for the pending sync.
  await completeSignOut();

  expect(onSyncCommand).not.toHaveBeenCalled();
});

it("does not register again when the account's other phone replaces the pushId", async () => {
  const { student, pushService } = await launchAsStudent();
  await waitForProfileField(student, 'pushId', pushService.pushId);
  const onSyncCommand = interceptSyncCommand();

  await runCommandAs(student, 'registerPushId', { pushId: `second-phone-${student.uid}` });
  await runCommandAs(student, 'updateProfile', { idNumber: '0012038501' });
  await screen.findByText('0012038501');
  await completeSignOut();

  expect(onSyncCommand).not.toHaveBeenCalled();
});
