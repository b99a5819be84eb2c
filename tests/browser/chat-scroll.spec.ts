import { expect } from '@playwright/test';

import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { HOUR_MS } from '@/domain/time';
import { findInThread, getRowOffset, submitMessage } from '@/tests/support/browser-chat';
import { test } from '@/tests/support/browser-test';
import { getRecord } from '@/tests/support/records';
import { waitUntil } from '@/tests/support/wait-until';

// The rows have three different heights, and the first page starts at index 10.
const bodies = Array.from(
  { length: 50 },
  (_, index) => `Message ${index}${'\nAnother line'.repeat(index % 3)}`,
);

let fixture, page;

/** Scrolls up in steps until `locator` is in the viewport. */
function scrollUpTo(locator) {
  return expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop -= 300));
    await expect(locator).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ openApp }) => {
  const startAt = Date.now() - HOUR_MS;
  fixture = await createSupervisionFixture();
  await createMessages(
    fixture,
    bodies.map((body, index) => ({ body, sentAt: startAt + index, readAt: Date.now() })),
  );

  page = await openApp(fixture.student, '/chat');
  await expect(findInThread(page, bodies[49])).toBeInViewport();
});

test('loading an older page moves no visible message', async ({ t }) => {
  await page.context().setOffline(true);
  await scrollUpTo(page.getByText(t('common.olderNeedsConnection')));
  const expectedOffset = await getRowOffset(page, bodies[10]);

  await page.context().setOffline(false);
  await findInThread(page, bodies[9]).waitFor();

  await expect.poll(() => getRowOffset(page, bodies[10])).toBeCloseTo(expectedOffset, 0);
});

test('a new message does not move a thread that is scrolled back', async () => {
  await scrollUpTo(findInThread(page, bodies[34]));
  const expectedOffset = await getRowOffset(page, bodies[34]);

  const { id } = await createMessage(fixture, { sender: fixture.lecturer });
  await waitUntil(async () => (await getRecord('messages', id)).readAt);

  await expect.poll(() => getRowOffset(page, bodies[34])).toBeCloseTo(expectedOffset, 0);
});

test('a thread at its end follows a burst of long messages', async () => {
  const newBodies = ['First', 'Second', 'Third'].map((word) => Array(12).fill(word).join('\n'));

  for (const body of newBodies) {
    await createMessage(fixture, { sender: fixture.lecturer, body });
  }

  await expect(findInThread(page, newBodies[2])).toBeInViewport({ ratio: 1 });
});

test('sending scrolls to the new message', async ({ t }) => {
  await scrollUpTo(findInThread(page, bodies[34]));

  await submitMessage(page, t, 'Baik, Bu.');

  await expect(findInThread(page, 'Baik, Bu.')).toBeInViewport({ ratio: 1 });
});
