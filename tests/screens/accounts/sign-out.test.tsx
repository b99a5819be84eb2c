import { screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';

import { createSignedInClient } from '@/dev/backend/signed-in-client';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import {
  completeSignOut,
  submitSignIn,
  waitForProfileField,
} from '@/tests/support/account-actions';
import { dumpStorage, listUnsentKeys, storeUnsentText } from '@/tests/support/device-storage';
import { getRecord } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { failNextRequest } from '@/tests/support/request-faults';
import { pressButton, setOnline } from '@/tests/support/screen-actions';

async function openSettingsWithUnsentText() {
  const { student } = await createSupervisionFixture();
  await storeUnsentText(student);

  const services = await renderApp({ user: student, url: '/settings' });
  await waitForProfileField(student, 'pushId', services.pushService.pushId);
  return { student, ...services };
}

async function expireSession({ currentUser }) {
  await getAuth().updateUser(currentUser.uid, { disabled: true });
  await Promise.allSettled([currentUser.reload()]);
  await screen.findByText('Welcome back');
}

it('keeps unsent work when the warning about it is declined', async () => {
  const { student, confirmationDialog } = await openSettingsWithUnsentText();
  confirmationDialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Sign out');

  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining("you haven't sent") }),
  );
  expect(await listUnsentKeys(student)).toHaveLength(1);
});

it('leaves nothing of the account on the phone', async () => {
  const { student, fileViewer } = await openSettingsWithUnsentText();
  fileViewer.downloads.set('storageKey', Buffer.from('%PDF'));

  await completeSignOut();

  await waitFor(async () => expect(await dumpStorage()).not.toContain(student.uid));
  expect(fileViewer.downloads.size).toBe(0);
});

it('deletes unsent work although the downloads cannot be cleared', async () => {
  const { student, fileViewer } = await openSettingsWithUnsentText();
  jest.spyOn(fileViewer, 'clearDownloads').mockRejectedValue(new Error('EBUSY'));

  await completeSignOut();

  await waitFor(async () => expect(await listUnsentKeys(student)).toEqual([]));
});

it('removes the pushId from the profile and from the phone', async () => {
  const { student, pushService } = await openSettingsWithUnsentText();
  jest.spyOn(pushService, 'unregister');

  await completeSignOut();

  await waitForProfileField(student, 'pushId', null);
  expect(pushService.unregister).toHaveBeenCalled();
});

it("moves the phone's pushId to the next account after an offline sign-out", async () => {
  const { student, pushService, connectivity } = await openSettingsWithUnsentText();
  const nextStudent = await createStudent();
  await setOnline({ connectivity }, false);
  await completeSignOut();
  await setOnline({ connectivity }, true);

  await submitSignIn(nextStudent.email);

  await screen.findByText('Join your supervisor');
  await waitForProfileField(nextStudent, 'pushId', pushService.pushId);
  expect(await getRecord('users', student.uid)).toMatchObject({ pushId: null });
});

it('stays signed out after a restart although neither the server nor Auth answered', async () => {
  const { student, firebase } = await openSettingsWithUnsentText();
  failNextRequest(/unregisterPushId/, () => new Promise(() => {}));
  jest.spyOn(firebase.auth, 'signOut').mockReturnValue(new Promise(() => {}));
  await completeSignOut();
  await killApp();
  const restoredClient = await createSignedInClient(student);

  await renderApp({ services: { firebase: restoredClient } });

  await screen.findByText('Welcome back');
  await waitFor(() => expect(restoredClient.auth.currentUser).toBeNull());
});

it('keeps unsent work when the session expires', async () => {
  const { student, firebase } = await openSettingsWithUnsentText();

  await expireSession(firebase.auth);

  expect(await listUnsentKeys(student)).toHaveLength(1);
});

it("invalidates the phone's pushId when the session expires", async () => {
  const { firebase, pushService } = await openSettingsWithUnsentText();
  jest.spyOn(pushService, 'unregister');

  await expireSession(firebase.auth);

  expect(pushService.unregister).toHaveBeenCalled();
});
