import { expect } from '@playwright/test';

import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { EMULATOR_PORTS } from '@/dev/emulator-config';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { findInThread, getRowOffset, submitMessage } from '@/tests/support/browser-chat';
import { test } from '@/tests/support/browser-test';

let fixture;

function isEmulatorUrl(url) {
  return Object.values(EMULATOR_PORTS).includes(Number(url.port));
}

/** After Auth's timeout and then its own, Firestore emits an empty result for every query. */
async function advanceUntilFirestoreTimeout(page) {
  let consoleOutput = '';
  page.on('console', (message) => (consoleOutput += message.text()));

  await expect(async () => {
    await page.clock.fastForward(MINUTE_MS);
    expect(consoleOutput).toContain('Could not reach Cloud Firestore backend');
  }).toPass();
}

/** Submits a message whose first request neither reaches the server nor fails. */
async function submitStalledMessage(page, t) {
  let isStalled = false;
  await page.route(isEmulatorUrl, async (route) => {
    if (!isStalled && route.request().postData()?.includes('Stalled')) {
      isStalled = true;
    } else {
      await route.continue();
    }
  });

  await submitMessage(page, t, 'Stalled');
  await expect.poll(() => isStalled).toBe(true);
}

test.beforeEach(async () => {
  fixture = await createSupervisionFixture();
});

test('a message reaches the lecturer and is read when its thread opens', async ({ openApp, t }) => {
  const studentPage = await openApp(fixture.student, '/chat');
  const lecturerPage = await openApp(fixture.lecturer, '/chat');

  await submitMessage(studentPage, t, 'Selamat pagi');
  await expect(lecturerPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(findInThread(studentPage, 'Sent')).toBeVisible();

  await lecturerPage.getByRole('button', { name: '1 unread' }).click();
  await expect(findInThread(lecturerPage, 'Selamat pagi')).toBeInViewport();
  await expect(findInThread(studentPage, 'Read')).toBeVisible();
});

test('a message queued with the network cut arrives after reconnecting', async ({ openApp, t }) => {
  const studentPage = await openApp(fixture.student, '/chat');
  const lecturerPage = await openApp(
    fixture.lecturer,
    `/supervisions/${fixture.supervisionId}/chat`,
  );
  await studentPage.getByText(t('chat.emptyTitle')).waitFor();

  await studentPage.context().setOffline(true);
  await submitMessage(studentPage, t, 'Selamat pagi');
  await expect(findInThread(studentPage, 'Queued')).toBeVisible();

  await studentPage.context().setOffline(false);
  await expect(findInThread(lecturerPage, 'Selamat pagi')).toBeVisible();
  await expect(findInThread(studentPage, 'Read')).toBeVisible();
});

test("listeners update while a message's request has no response", async ({ openApp, t }) => {
  const page = await openApp(fixture.student, '/chat');
  await submitStalledMessage(page, t);

  await runCommandAs(fixture.lecturer, 'updateProfile', { fullName: 'Budi Santoso' });

  await expect(page.getByRole('heading', { name: 'Budi Santoso' })).toBeVisible();
});

test('a message whose request has no response is sent on reconnecting', async ({ openApp, t }) => {
  const page = await openApp(fixture.student, '/chat');
  await submitStalledMessage(page, t);

  await page.context().setOffline(true);
  await page.getByText(t('chat.offlineBanner')).waitFor();
  await page.context().setOffline(false);

  await expect(findInThread(page, 'Sent')).toBeVisible();
});

test("a message stays one row from the queue to the server's copy", async ({ openApp, t }) => {
  const page = await openApp(fixture.student, '/chat');
  const rowCounts = await page.evaluateHandle(() => {
    const counts = [0];
    new MutationObserver(() => {
      const text = document.querySelector('[data-testid=message-list]')?.textContent ?? '';
      const count = text.split('Selamat pagi').length - 1;
      if (count !== counts.at(-1)) {
        counts.push(count);
      }
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return counts;
  });

  await submitMessage(page, t, 'Selamat pagi');
  await findInThread(page, /^\d\d:\d\d$/).waitFor();

  expect(await rowCounts.jsonValue()).toEqual([0, 1]);
});

test('the order is unchanged when the clock is an hour slow', async ({ openApp, t }) => {
  await createMessage(fixture, { sender: fixture.lecturer, body: 'Question' });
  const page = await openApp(fixture.student, '/chat');
  await page.clock.setSystemTime(Date.now() - HOUR_MS);

  await submitMessage(page, t, 'Answer');
  await expect(findInThread(page, /^\d\d:\d\d$/)).toHaveCount(2);

  expect(await getRowOffset(page, 'Answer')).toBeGreaterThan(await getRowOffset(page, 'Question'));
});

test('the cache shows and survives on a network that drops every packet', async ({ openApp }) => {
  const { body } = await createMessage(fixture);
  const page = await openApp(fixture.student, '/chat');
  await findInThread(page, body).waitFor();
  await page.clock.install();
  await page.route(isEmulatorUrl, () => {});

  await page.reload();
  await expect(findInThread(page, body)).toBeVisible();

  await advanceUntilFirestoreTimeout(page);
  await page.reload();
  await expect(findInThread(page, body)).toBeVisible();
});
