import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { listMessageBodies, submitMessage } from '@/tests/support/chat-actions';
import { corruptCache, listUnsentKeys } from '@/tests/support/device-storage';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, setOnline } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

let fixture, services;

function expectServerBodies(expectedBodies) {
  return waitFor(async () =>
    expect(await listMessageBodies(fixture.supervisionId)).toEqual(expectedBodies),
  );
}

async function submitRefusedMessage(text) {
  await submitMessage(text);
  await setSupervisionStatus(fixture, 'archived');
  await setOnline(services, true);
  await screen.findByText('Not sent');
}

async function submitMessageWithDeletedDraft(text) {
  await pressButton('Attach a draft');
  await pressButton('Research Method · v1');
  await screen.findByLabelText('Remove the attached draft');
  await submitMessage(text);
  await runCommandAs(fixture.student, 'deleteDraft', { draftId: fixture.draftId });
}

beforeEach(async () => {
  fixture = await createDraftFixture();
  services = await renderApp({ user: fixture.student, url: '/chat' });
  await screen.findByText('Start the conversation');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"drafts"')),
  );
  await setOnline(services, false);
});

it('shows a queued message after an offline restart', async () => {
  await submitMessage('First');
  await killApp();

  await renderApp({ user: fixture.student, url: '/chat', isOnline: false });

  expect(await screen.findByText('First')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('sends in order from another screen after a restart with an unreadable cache', async () => {
  await submitMessage('First');
  await submitMessage('Second');
  await killApp();
  await corruptCache(fixture.student);

  await renderApp({ user: fixture.student });

  await expectServerBodies(['First', 'Second']);
});

it('shows a refused message as failed and sends the one behind it', async () => {
  await submitMessageWithDeletedDraft('First');
  await submitMessage('Second');

  await setOnline(services, true);

  await expectServerBodies(['Second']);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it('sends a failed message without its deleted draft', async () => {
  await submitMessageWithDeletedDraft('First');
  await setOnline(services, true);

  await pressButton('Send without draft');

  await expectServerBodies(['First']);
});

it('offers no Retry for a failed message that held only a deleted draft', async () => {
  await submitMessageWithDeletedDraft('');

  await setOnline(services, true);

  await screen.findByText('Not sent');
  await screen.findByText('This draft was deleted');
  expect(screen.queryByRole('button', { name: /Retry|Send without/ })).not.toBeOnTheScreen();
});

it('sends a failed message on Retry', async () => {
  await submitRefusedMessage('First');
  await setSupervisionStatus(fixture, 'active');

  await pressButton('Retry');

  await expectServerBodies(['First']);
});

it('deletes a failed message from the phone', async () => {
  await submitRefusedMessage('First');

  await pressButton('Delete');

  await screen.findByText('No messages');
  expect(await listUnsentKeys(fixture.student)).toEqual([]);
});
