import { hashKey } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { getThreadQuery } from '@/lib/chat/chat-queries';
import { getCacheKey } from '@/lib/storage/storage-keys';
import { loadValue } from '@/lib/storage/versioned-storage';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressControl } from '@/tests/support/screen-actions';
import { listSentCommandNames } from '@/tests/support/sent-commands';

async function launchWithIdleTime() {
  requestIdleCallback.mockImplementation((callback) => callback());
  const fixture = await createChapterFixture();
  await createMessage(fixture, { sender: fixture.lecturer, body: 'Bring the summary.' });

  await renderApp({ user: fixture.student });
  await screen.findByText('Sign out', { includeHiddenElements: true });
  return fixture;
}

it('keeps a preloaded tab hidden', async () => {
  await launchWithIdleTime();

  expect(screen.queryByText('Sign out')).not.toBeOnTheScreen();
});

it('leaves a preloaded message unread', async () => {
  await launchWithIdleTime();

  await screen.findByText('Bring the summary.', { includeHiddenElements: true });
  await screen.findByRole('tab', { name: 'Chat, 1 new' });

  expect(listSentCommandNames()).not.toContain('markMessagesRead');
});

it('marks a preloaded message read when its tab opens', async () => {
  await launchWithIdleTime();

  await pressControl('tab', 'Chat, 1 new');

  await waitFor(() => expect(listSentCommandNames()).toContain('markMessagesRead'));
});

it('shows a thread offline that was preloaded but never opened', async () => {
  const { student, supervisionId } = await launchWithIdleTime();
  const cacheKey = getCacheKey(student.uid, hashKey([getThreadQuery(supervisionId)]));
  await waitFor(async () => expect(await loadValue(cacheKey)).not.toBeNull());
  await killApp();

  await renderApp({ user: student, url: '/chat', isOnline: false });

  expect(await screen.findByText('Bring the summary.')).toBeOnTheScreen();
});
