import {
  completeChapter,
  createChapter,
  createChapterFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { waitForText } from '@/tests/support/browser-actions';
import { captureScreen, test } from '@/tests/support/browser-test';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const LONG_TITLE =
  'Perbandingan Arsitektur MobileNetV3, EfficientNet dan ShuffleNet pada Citra Daun Padi dari Lapangan';
const LONG_FILE_NAME = `[REVISI] ${LONG_TITLE.replaceAll(' ', '_')}_FINAL_fix_banget_(2).docx`;

async function createRevisedChapter(supervision) {
  const now = Date.now() - 20 * DAY_MS;
  const olderVersion = await uploadDraft(await createChapter(supervision), {
    fileName: 'Bab 3.docx',
    bytes: Buffer.alloc(880_000),
    now,
  });
  const { noteIds: resolvedNoteIds } = await requestRevision(olderVersion, {
    notes: [{ body: 'Add a diagram of the research stages.', pageNumber: 22 }],
    now,
  });

  const newestVersion = await uploadDraft(olderVersion, {
    fileName: 'Bab 3 revisi.pdf',
    bytes: Buffer.alloc(2_500_000),
  });
  const { noteIds } = await requestRevision(newestVersion, {
    resolvedNoteIds,
    notes: [
      {
        body: 'Explain how the 1,200 photos were sampled across the four districts.',
        pageNumber: 24,
      },
      { pageNumber: 27 },
    ],
  });
  const reply = { noteId: noteIds[1], body: 'Should I split by district or at random?' };
  await runCommandAs(supervision.student, 'replyToNote', reply);
}

async function createThesisFixture() {
  const supervision = await createSupervisionFixture();
  const addChapter = (title) => createChapter(supervision, { title });

  await completeChapter(await uploadDraft(await addChapter('Introduction')));
  await uploadDraft(await addChapter('Literature Review'), { fileName: 'Bab 2.pdf' });
  await createRevisedChapter(supervision);

  const overdue = await uploadDraft(await addChapter(LONG_TITLE), { fileName: LONG_FILE_NAME });
  await requestRevision(overdue, { now: Date.now() - 5 * DAY_MS });
  await addChapter('Conclusion');

  return supervision;
}

function getLastButton(page, name) {
  return page.getByRole('button', { name }).last();
}

/** Clicks `buttonName`, and captures the screen once it shows `expectedText`. */
async function captureAfterClick(page, buttonName, expectedText, screenName) {
  await getLastButton(page, buttonName).click();
  await waitForText(page, expectedText);
  await captureScreen(page, screenName);
}

test("student's chapters", async ({ openApp, t }) => {
  const fixture = await createThesisFixture();
  const page = await openApp(fixture.student, '/chapters');

  await page.getByText('Research Method').waitFor();
  await captureScreen(page, 'chapters-list');

  await captureAfterClick(page, t('chapters.reorder'), t('chapters.saveOrder'), 'chapters-reorder');
  await getLastButton(page, t('common.close')).click();

  await captureAfterClick(page, LONG_TITLE, LONG_FILE_NAME, 'chapters-detail-overdue');
  await captureAfterClick(page, LONG_FILE_NAME, t('files.open'), 'drafts-viewer-long-name');

  await page.goto('/chapters');
  await captureAfterClick(page, 'Research Method', 'Bab 3.docx', 'chapters-detail');
  await captureAfterClick(page, 'Bab 3.docx', t('drafts.olderVersion'), 'drafts-viewer-older');
  await captureAfterClick(
    page,
    t('drafts.goToVersion', { version: 2 }),
    'at random?',
    'drafts-viewer',
  );

  await page.goto(`/supervisions/${fixture.supervisionId}/drafts/new`);
  await page.getByText(t('drafts.chooseChapter')).waitFor();
  await captureScreen(page, 'drafts-choose-chapter');
});

test("lecturer's chapters", async ({ openApp, t }) => {
  const fixture = await createThesisFixture();
  const url = `/supervisions/${fixture.supervisionId}/chapters`;
  const page = await openApp(fixture.lecturer, url);

  await captureAfterClick(page, 'Research Method', 'Bab 3.docx', 'chapters-detail-lecturer');
  await getLastButton(page, t('common.back')).click();
  await getLastButton(page, 'Literature Review').click();
  await captureAfterClick(page, 'Bab 2.pdf', t('files.open'), 'drafts-viewer-lecturer');

  await setSupervisionStatus(fixture, 'archived');
  await page.goto(url);
  await page.getByText(t('supervisions.readOnly.archived')).waitFor();
  await getLastButton(page, 'Research Method').waitFor();
  await captureScreen(page, 'chapters-list-read-only');
});

test('no chapters', async ({ openApp, t }) => {
  const { student } = await createSupervisionFixture();
  const page = await openApp(student, '/chapters');

  await page.getByText(t('chapters.addFirstTitle')).waitFor();
  await captureScreen(page, 'chapters-empty');

  await captureAfterClick(page, t('chapters.add'), t('chapters.titleLabel'), 'chapters-new');
});

test('upload states', async ({ openApp, t }) => {
  const { student, supervisionId, chapterId } = await createChapterFixture();
  const page = await openApp(student, `/supervisions/${supervisionId}/chapters/${chapterId}`);
  const uploadLabel = t('drafts.uploadVersion', { version: 1 });
  const file = { mimeType: 'application/octet-stream', buffer: Buffer.alloc(1_600_000) };

  page.once('filechooser', (chooser) =>
    chooser.setFiles({ ...file, name: 'DOC-20270104-WA0003.' }),
  );
  await captureAfterClick(
    page,
    uploadLabel,
    t('errors.file.unknown_type'),
    'drafts-upload-refused',
  );

  const stalledRoute = new Promise((resolve) => page.route(/chunkIndex=1/, resolve));
  page.once('filechooser', (chooser) => chooser.setFiles({ ...file, name: 'Bab 3.pdf' }));
  await captureAfterClick(page, uploadLabel, '62%', 'drafts-upload-progress');

  await page.context().setOffline(true);
  await (await stalledRoute).abort();
  await getLastButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'drafts-upload-failed');

  await page.context().setOffline(false);
  await page.reload();
  await page.getByText(t('drafts.interrupted', { fileName: 'Bab 3.pdf' })).waitFor();
  await captureScreen(page, 'drafts-upload-interrupted');
});
