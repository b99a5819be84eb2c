import {
  completeChapter,
  createChapter,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import {
  createDoneMeeting,
  createRequestedMeeting,
  declineMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { pressButton, waitForText } from '@/tests/support/browser-actions';
import { captureScreen, test } from '@/tests/support/browser-test';

async function createActivityFixture() {
  const now = Date.now();
  const fixture = await createSupervisionFixture({ now: now - 60 * DAY_MS });

  const chapterOptions = { title: 'Literature Review', now: now - 50 * DAY_MS };
  await completeChapter(await createChapter(fixture, chapterOptions), { now: now - 35 * DAY_MS });
  await createDoneMeeting(fixture, { startAt: now - 4 * DAY_MS });

  const meeting = await createRequestedMeeting(fixture, { now: now - DAY_MS - HOUR_MS });
  await declineMeeting(fixture, meeting, { now: now - DAY_MS });

  const chapter = await createChapter(fixture, { now: now - 40 * DAY_MS });
  const draft = await uploadDraft(chapter, { now: now - 3 * DAY_MS });
  await requestRevision(draft, { notes: [{}], now: now - HOUR_MS });

  return draft;
}

test('history', async ({ openApp, t }) => {
  const { student, supervisionId } = await createActivityFixture();
  const page = await openApp(student, `/supervisions/${supervisionId}/history`);

  await page.getByText('I am teaching then.').waitFor();
  await captureScreen(page, 'history');

  const thesisTitle = ''.padEnd(200, 'Detecting rice leaf disease from phone photos ');
  await runCommandAs(student, 'renameThesis', { supervisionId, thesisTitle });
  await page.getByText(t('events.thesisRenamed', { thesisTitle })).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: t('history.filters.status') }).click();
  await page.getByText(t('common.offlineBanner')).last().waitFor();
  await captureScreen(page, 'history-status-offline');
});

test('empty history filter and notifications', async ({ openApp, t }) => {
  const { student, supervisionId } = await createSupervisionFixture();
  const page = await openApp(student, `/supervisions/${supervisionId}/history`);

  await page.getByRole('tab', { name: t('history.filters.note') }).click();
  await page.getByText(t('history.emptyTitle')).waitFor();
  await captureScreen(page, 'history-empty');

  await page.goto('/notifications');
  await page.getByText(t('notifications.emptyTitle')).waitFor();
  await captureScreen(page, 'notifications-empty');
});

test('notifications', async ({ openApp, t }) => {
  const draft = await createActivityFixture();
  const page = await openApp(draft.student, '/notifications');
  const markAllButton = page.getByRole('button', { name: t('notifications.markAllRead') });

  await markAllButton.waitFor();
  await captureScreen(page, 'notifications');

  await markAllButton.click();
  await page.getByText(t('notifications.allRead')).waitFor();
  await pressButton(page, t('common.back'));
  await completeChapter(draft);
  await waitForText(page, t('events.chapterCompleted', { chapterTitle: 'Research Method' }));
  await captureScreen(page, 'notifications-toast');
});
