import { expect } from '@playwright/test';

import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { HOUR_MS } from '@/domain/time';
import { findInThread } from '@/tests/support/browser-chat';
import { test } from '@/tests/support/browser-test';

let fixture, page;

test.use({ preloadsTabs: true });

test.beforeEach(async ({ openApp }) => {
  const readAt = Date.now();
  fixture = await createSupervisionFixture();
  await createMessages(
    fixture,
    Array.from({ length: 20 }, (_, index) => ({
      body: `Message ${index}`,
      sentAt: readAt - HOUR_MS + index,
      readAt,
    })),
  );

  page = await openApp(fixture.student);
  await findInThread(page, 'Message 19').waitFor({ state: 'attached' });
});

test('a preloaded thread opens at its newest message', async ({ t }) => {
  await page.getByRole('tab', { name: t('tabs.chat') }).click();

  await expect(findInThread(page, 'Message 19')).toBeInViewport({ ratio: 1 });
});

test('a preloaded thread shows a message that arrived while it was hidden', async ({ t }) => {
  await createMessage(fixture, { sender: fixture.lecturer, body: 'Bring the summary.' });
  await findInThread(page, 'Bring the summary.').waitFor({ state: 'attached' });

  await page.getByRole('tab', { name: t('tabs.chat') }).click();

  await expect(findInThread(page, 'Bring the summary.')).toBeInViewport({ ratio: 1 });
});
