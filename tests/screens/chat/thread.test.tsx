import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import * as textSegments from '@/lib/chat/text-segments';
import { listMessageBodies, submitMessage } from '@/tests/support/chat-actions';
import { listUnsentKeys } from '@/tests/support/device-storage';
import { killApp, renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const setStorageItem = AsyncStorage.setItem.getMockImplementation();

/** Opens the student's thread with one read message from the lecturer. */
async function openThread(messageFields = {}) {
  const fixture = await createSupervisionFixture();
  const options = { sender: fixture.lecturer, readAt: Date.now(), ...messageFields };
  const { body } = await createMessage(fixture, options);

  await renderApp({ user: fixture.student, url: '/chat' });
  await screen.findByText(body);
  return fixture;
}

afterEach(() => AsyncStorage.setItem.mockImplementation(setStorageItem));

it('sends trimmed text, with markup as typed', async () => {
  const { supervisionId } = await openThread();

  await submitMessage('  <b>R&D</b> {{name}} $t(chat.send)\n');

  await screen.findByText('Sent');
  expect(screen.getByText('<b>R&D</b> {{name}} $t(chat.send)')).toBeOnTheScreen();
  expect(await listMessageBodies(supervisionId)).toContain('<b>R&D</b> {{name}} $t(chat.send)');
});

it('leaves no unsent entry after a message is sent', async () => {
  const { student } = await openThread();

  await submitMessage('🙏'.repeat(1000));

  await screen.findByText('Sent');
  expect(await listUnsentKeys(student)).toEqual([]);
});

it('refuses text over the limit at the field', async () => {
  await openThread();

  await fillField('Message', `${'🙏'.repeat(1000)}!`);

  expect(screen.getByText('Shorten this to 2000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('restores unsent text after a restart', async () => {
  const { student } = await openThread();
  await fillField('Message', 'Bu, saya ingin');
  await killApp();

  await renderApp({ user: student, url: '/chat' });

  expect(await screen.findByDisplayValue('Bu, saya ingin')).toBeOnTheScreen();
});

it('keeps the text in the composer when storage is full', async () => {
  await openThread();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));

  await fillField('Message', 'Bu, saya ingin');
  await pressButton('Send');

  await screen.findByText(/Free up some storage/);
  expect(screen.getByDisplayValue('Bu, saya ingin')).toBeOnTheScreen();
});

it('renders no other row while a message is typed and sent', async () => {
  await openThread();
  const splitTextSegments = jest.spyOn(textSegments, 'splitTextSegments');

  await submitMessage('Baik, Bu.');
  await waitFor(() => expect(screen.getAllByText(/^\d\d:\d\d$/)).toHaveLength(2));

  expect(new Set(splitTextSegments.mock.calls.flat())).toEqual(new Set(['Baik, Bu.']));
});

it('opens an https link', async () => {
  await openThread({ body: 'Read https://doi.example/10.1/rice.' });

  await pressControl('link', 'https://doi.example/10.1/rice');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('https://doi.example/10.1/rice'),
  );
});

it('sends a draft without text as a reference that opens it', async () => {
  const { student } = await createDraftFixture();
  await renderApp({ user: student, url: '/chat' });
  await pressButton('Attach a draft');
  await pressButton('Research Method · v1');
  await pressButton('Send');
  await screen.findByText('Sent');

  await pressButton('Research Method · v1');

  expect(await screen.findByText('Bab 3.pdf')).toBeOnTheScreen();
});

it('says that a referenced draft was deleted', async () => {
  await openThread({ draftRef: 'deleted-draft' });

  expect(await screen.findByText('This draft was deleted')).toBeOnTheScreen();
});

it('replaces the composer with a notice when the supervision ends', async () => {
  await setSupervisionStatus(await openThread(), 'completed');

  await screen.findByText('This supervision is completed, so it is read-only.');
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('offers no draft to attach in an ended supervision', async () => {
  const fixture = await createDraftFixture();
  await setSupervisionStatus(fixture, 'archived');

  await renderApp({
    user: fixture.student,
    url: `/supervisions/${fixture.supervisionId}/chat/attach`,
  });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
