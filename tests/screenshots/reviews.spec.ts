import { createChapter, requestRevision, uploadDraft } from '@/dev/backend/chapter-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { pressButton } from '@/tests/support/browser-actions';
import { captureScreen, test } from '@/tests/support/browser-test';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const LONGEST_CHAPTER_TITLE =
  'Hasil dan Pembahasan Pengujian Model Deteksi Penyakit Daun Padi di Empat Kabupaten Sulawesi Selatan.';
const FILE_BYTES = Buffer.alloc(420_000);

async function createWaitingDraft(lecturer, fullName, title, waitDayCount) {
  const student = await createStudent({ fullName });
  const chapter = await createChapter(await createSupervisionFixture({ lecturer, student }), {
    title,
  });
  const now = Date.now() - waitDayCount * DAY_MS;
  return uploadDraft(chapter, { fileName: 'Bab 1.pdf', bytes: FILE_BYTES, now });
}

/** Version 1 has two revision notes, a comment and a reply. */
async function createReviewedDraft(lecturer) {
  const draft = await createWaitingDraft(lecturer, 'Nur Halimah', 'Introduction', 12);
  const { noteIds } = await requestRevision(draft, {
    notes: [
      {
        body: 'Narrow the problem statement to the four districts.',
        pageNumber: 2,
        attachment: { fileName: 'Bab 1 koreksi.pdf', bytes: FILE_BYTES },
      },
      { body: 'Cite a source for the 2024 figures.', pageNumber: 3 },
      { body: 'The opening paragraph reads well.', isRevisionRequest: false },
    ],
  });
  await runCommandAs(draft.student, 'replyToNote', {
    noteId: noteIds[1],
    body: 'Is the BPS report enough?',
  });
  return draft;
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).click();
}

async function attachFile(page, t) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('reviews.file')),
  ]);
  await fileChooser.setFiles({
    name: 'Koreksi.pdf',
    mimeType: 'application/pdf',
    buffer: FILE_BYTES,
  });
}

function getReviewUrl({ supervisionId, chapterId }) {
  return `/supervisions/${supervisionId}/chapters/${chapterId}/review`;
}

test('review queue and form', async ({ openApp, t }) => {
  const lecturer = await createLecturer();
  const draft = await createReviewedDraft(lecturer);
  await uploadDraft(draft, {
    fileName: 'Bab 1 revisi.pdf',
    bytes: FILE_BYTES,
    now: Date.now() - 5 * DAY_MS,
  });
  await createWaitingDraft(lecturer, 'Made Dwipayana', 'Conclusion', 9);
  await createWaitingDraft(lecturer, 'Yohanes', 'Literature Review', 2);
  await createWaitingDraft(
    lecturer,
    'Andi Tenri Ayu Lestari Mappanyukki',
    LONGEST_CHAPTER_TITLE,
    0,
  );
  const page = await openApp(lecturer, '/reviews');
  await page.getByText('Literature Review').waitFor();
  await captureScreen(page, 'reviews-queue');

  await page.getByRole('button', { name: 'Nur Halimah' }).click();
  await page.getByRole('checkbox', { name: 'Narrow the problem' }).click();
  await page
    .getByLabel(t('reviews.newNote'))
    .fill('The third objective repeats the first. Merge them.');
  await page.getByLabel(t('reviews.pageNumber')).fill('4');
  await captureScreen(page, 'reviews-form');

  await attachFile(page, t);
  await page.getByLabel(t('reviews.removeFile', { fileName: 'Koreksi.pdf' })).waitFor();
  await pressButton(page, t('reviews.addNote'));
  await chooseOption(page, t('reviews.decisions.needs_revision'));
  await pressButton(page, t('reviews.send'));
  await page.getByText(t('reviews.errors.deadlineMissing')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-form-error');

  await chooseOption(page, t('reviews.deadlineOptions.oneWeek'));
  await page.getByText('The third objective').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-form-added-note');

  await pressButton(page, t('reviews.send'));
  await page.getByText(t('reviews.notNow')).waitFor();
  await captureScreen(page, 'reviews-sent');
});

test('empty queue and a chapter with no draft', async ({ openApp, t }) => {
  const chapter = await createChapter(await createSupervisionFixture(), {
    title: LONGEST_CHAPTER_TITLE,
  });
  const page = await openApp(chapter.lecturer, '/reviews');
  await page.getByText(t('reviews.emptyTitle')).waitFor();
  await captureScreen(page, 'reviews-empty');

  await page.goto(getReviewUrl(chapter));
  await chooseOption(page, t('reviews.decisions.needs_revision'));
  await chooseOption(page, t('reviews.deadlineOptions.threeDays'));
  await captureScreen(page, 'reviews-no-draft');

  await uploadDraft(chapter);
  await pressButton(page, t('reviews.send'));
  await page.getByText(t('reviews.errors.versionChanged')).waitFor();
  await captureScreen(page, 'reviews-version-changed');
});

test('upload states and an ended supervision', async ({ openApp, t }) => {
  const draft = await createWaitingDraft(await createLecturer(), 'Yohanes', 'Conclusion', 1);
  const page = await openApp(draft.lecturer, getReviewUrl(draft));
  const stalledRoute = new Promise((resolve) => page.route(/chunkIndex=/, resolve));
  await page.getByLabel(t('reviews.newNote')).fill('My corrections are in the file.');
  await attachFile(page, t);
  const route = await stalledRoute;
  await page.getByLabel(t('files.cancelUpload')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-upload');

  await route.abort();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-upload-failed');

  await setSupervisionStatus(draft, 'archived');
  await page.getByText(t('supervisions.readOnly.archived')).waitFor();
  await captureScreen(page, 'reviews-read-only');

  await page.goto(`/supervisions/${draft.supervisionId}/chapters/${draft.chapterId}`);
  await page.getByText(t('reviews.showUnsent')).waitFor();
  await captureScreen(page, 'reviews-read-only-chapter');
});

test('notes on a draft', async ({ openApp, t }) => {
  const draft = await createReviewedDraft(await createLecturer());
  const page = await openApp(
    draft.student,
    `/supervisions/${draft.supervisionId}/drafts/${draft.draftId}`,
  );
  await page.getByText('Bab 1 koreksi.pdf').waitFor();
  await captureScreen(page, 'notes-threads');

  await uploadDraft(draft);
  await page.getByText(t('notes.status.pendingReview')).first().waitFor();
  await page
    .getByRole('button', { name: t('notes.reply'), exact: true })
    .nth(1)
    .click();
  await page.getByLabel(t('notes.replyLabel')).fill('I added it in version 2.');
  await page.getByText(t('notes.sendReply')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notes-reply');
});
