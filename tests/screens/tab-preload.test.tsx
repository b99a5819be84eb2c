import { hashKey } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { getThreadQuery } from '@/lib/chat/chat-queries';
import { getCacheKey } from '@/lib/storage/storage-keys';
import { loadValue } from '@/lib/storage/versioned-storage';
import { killApp, renderApp } from '@/tests/support/render-app';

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

  expect(await screen.findByRole('tab', { name: 'Chat, 1 new' })).toBeOnTheScreen();
});

it('shows a thread offline that was preloaded but never opened', async () => {
  const { student, supervisionId } = await launchWithIdleTime();
  const cacheKey = getCacheKey(student.uid, hashKey([getThreadQuery(supervisionId)]));
  await waitFor(async () => expect(await loadValue(cacheKey)).not.toBeNull());
  await killApp();

  await renderApp({ user: student, url: '/chat', isOnline: false });

  expect(await screen.findByText('Bring the summary.')).toBeOnTheScreen();
});
