import { createChapter, uploadDraft } from '@/dev/backend/chapter-fixture';
import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { submitMessage } from '@/tests/support/browser-chat';
import { captureScreen, test } from '@/tests/support/browser-test';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const LONG_NAME = 'Anak Agung Ngurah Made Dwipayana Kusuma Wardhana';
const LONG_CHAPTER_TITLE =
  'Literature Review of Lightweight Convolutional Networks for Plant Disease Detection on Mobile Phones';

async function createConversation(fixture) {
  await uploadDraft(await createChapter(fixture, { title: LONG_CHAPTER_TITLE }));
  const { draftId } = await uploadDraft(await createChapter(fixture), {
    bytes: Buffer.alloc(840_000),
  });
  const sender = fixture.lecturer;
  const readAt = Date.now();
  const sentAt = readAt - 20 * MINUTE_MS;

  await createMessages(fixture, [
    {
      body: "Good afternoon, Bu. I've uploaded the new method chapter.",
      draftRef: draftId,
      sentAt: sentAt - DAY_MS,
      readAt,
    },
    { sender, body: 'Much clearer now. I left two notes about the sampling.', sentAt, readAt },
    {
      sender,
      body: 'Read https://doi.example/10.1109/rice before Wednesday.',
      sentAt: sentAt + 1,
      readAt,
    },
    { body: 'Thank you, Bu. I will.' },
  ]);
}

async function createThread(lecturer, fullName, idNumber) {
  const student = await createStudent({ fullName, idNumber });
  return createSupervisionFixture({ student, lecturer });
}

test("student's thread", async ({ openApp, t }) => {
  const fixture = await createSupervisionFixture();
  const page = await openApp(fixture.student, '/chat');
  await page.getByText(t('chat.emptyTitle')).waitFor();
  await captureScreen(page, 'chat-empty');

  await page.getByRole('button', { name: t('chat.attachDraft') }).click();
  await page.getByText(t('chat.noDraftsTitle')).waitFor();
  await captureScreen(page, 'chat-attach-empty');

  await createConversation(fixture);
  const draftButton = page.getByRole('dialog').getByRole('button', { name: 'Research Method' });
  await draftButton.waitFor();
  await captureScreen(page, 'chat-attach');

  await draftButton.click();
  await page.getByText('Thank you, Bu. I will.').waitFor();
  await captureScreen(page, 'chat-draft-attached');

  await page.getByRole('button', { name: t('chat.removeDraft') }).click();
  await page.context().setOffline(true);
  await submitMessage(page, t, 'Is a 70/15/15 split acceptable?');
  await captureScreen(page, 'chat-offline');

  await setSupervisionStatus(fixture, 'archived', fixture.student);
  await page.context().setOffline(false);
  await page.getByText(t('chat.status.failed')).waitFor();
  await page.getByText(t('supervisions.readOnly.archived')).waitFor();
  await captureScreen(page, 'chat-read-only');
});

test("lecturer's threads and announcement", async ({ openApp, t }) => {
  const lecturer = await createLecturer();
  const page = await openApp(lecturer, '/chat');
  await page.getByText(t('chat.noThreadsTitle')).waitFor();
  await captureScreen(page, 'chat-list-empty');

  const [unread, answered, ended] = await Promise.all([
    createThread(lecturer, LONG_NAME, 'D121201017'),
    createThread(lecturer, 'Ayu Lestari', 'D121201045'),
    createThread(lecturer, 'Nur Halimah', 'D121191008'),
    createThread(lecturer, 'Bagas Pratama', 'D121201062'),
  ]);
  await createMessages(unread, [
    { body: 'Here is my first chapter.', draftRef: 'deleted', sentAt: Date.now() - MINUTE_MS },
    { body: 'Sorry, Bu. That was the wrong file.' },
  ]);
  await createMessage(answered, {
    sender: lecturer,
    body: 'Bring the dataset summary on Wednesday.',
    sentAt: Date.now() - 2 * DAY_MS,
  });
  await createMessage(ended, { body: 'Thank you, Bu!', sentAt: Date.now() - 60 * DAY_MS });
  await setSupervisionStatus(ended, 'completed');
  for (const text of ['the wrong file', 'the dataset summary', 'Thank you, Bu!']) {
    await page.getByText(text).first().waitFor();
  }

  // Reloading removes the toasts that the new records caused.
  await page.reload();
  await page.getByText('the wrong file').first().waitFor();
  await page.getByText(t('supervisions.status.completed'), { exact: true }).waitFor();
  await captureScreen(page, 'chat-list');

  await page.getByRole('button', { name: t('chat.unreadCount', { unreadCount: 2 }) }).click();
  await page.getByText(t('chat.draftDeleted')).waitFor();
  await page.getByRole('textbox', { name: t('chat.message') }).fill('No problem. '.repeat(200));
  await captureScreen(page, 'chat-lecturer-thread');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('textbox', { name: t('students.search') }).fill('Zulkifli');
  await captureScreen(page, 'chat-list-no-match');

  await page.getByRole('button', { name: t('broadcast.title') }).click();
  await page
    .getByRole('textbox', { name: t('chat.message') })
    .fill('No office hours this Friday. Please book a slot next week.');
  await captureScreen(page, 'chat-announcement');
});
