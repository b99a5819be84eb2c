import { screen, waitFor } from '@testing-library/react-native';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { storeFile } from '@/dev/backend/file-fixture';
import { createFakeFileStore } from '@/dev/fakeFileStore';
import { renderDraft } from '@/tests/support/chapter-screens';
import { killApp, resetDevice } from '@/tests/support/render-app';
import {
  listChapterNotes,
  openReview,
  pressSendReview,
  sendReview,
} from '@/tests/support/review-actions';
import { fillField, pressButton } from '@/tests/support/screen-actions';
import { createRandomFile } from '@/tests/support/upload-fixture';

async function attachFile(file, services = {}) {
  const draft = await createDraftFixture();
  const { documentPicker } = await openReview(draft, { services });
  documentPicker.pickDocument.mockResolvedValue(file);

  await fillField('New note', 'See my corrections.');
  await pressButton('File');
  return draft;
}

async function startStalledUpload() {
  const fileStore = createFakeFileStore(storeFile);
  const resumeUpload = fileStore.stallNextUpload();
  const draft = await attachFile(createRandomFile(), { fileStore });

  await screen.findByText('Uploading · 50%');
  return { draft, resumeUpload };
}

function waitForUpload(fileName = 'Bab 1.pdf') {
  return screen.findByLabelText(`Remove ${fileName}`);
}

it('delivers the marked-up file to the student byte for byte', async () => {
  const file = createRandomFile(2_500_000, '[REVISI] Bab 3 #2 100% final?.pdf');
  const draft = await attachFile(file);
  await waitForUpload(file.name);
  await sendReview('Notes only');
  await resetDevice();
  const { fileViewer } = await renderDraft(draft);

  await pressButton(file.name);

  await waitFor(() => expect(fileViewer.openFile).toHaveBeenCalled());
  const [downloadedBytes] = fileViewer.downloads.values();
  expect(file.bytes.equals(downloadedBytes)).toBe(true);
});

it('explains a file of the wrong type', async () => {
  await attachFile(createRandomFile(100, 'scan.jpg'));

  expect(await screen.findByText(/^Only PDF, Word/)).toBeOnTheScreen();
});

it('refuses to send while a file is uploading', async () => {
  await startStalledUpload();

  await pressSendReview('Notes only');

  expect(await screen.findByText(/^A file hasn't finished uploading/)).toBeOnTheScreen();
});

it('sends the note without its file after the upload is cancelled', async () => {
  const { draft } = await startStalledUpload();
  await pressButton('Cancel upload');

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([{ attachment: null }]);
});

it('keeps uploading while the next note is typed', async () => {
  const { draft, resumeUpload } = await startStalledUpload();
  await pressButton('Add note');
  await fillField('New note', 'Cite a source.');
  resumeUpload();
  await waitForUpload();

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([
    { attachment: { fileName: 'Bab 1.pdf' } },
    { attachment: null },
  ]);
});

it('keeps a file with its note when an earlier note is removed', async () => {
  const draft = await attachFile(createRandomFile(), { fileStore: createFakeFileStore(storeFile) });
  await pressButton('Remove Bab 1.pdf');
  await pressButton('Add note');
  await fillField('New note', 'Cite a source.');
  await pressButton('File');
  await waitForUpload();
  await pressButton('Remove note 1');

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([
    { body: 'Cite a source.', attachment: { fileName: 'Bab 1.pdf' } },
  ]);
});

it('attaches the file when a failed upload is retried', async () => {
  const fileStore = createFakeFileStore(storeFile);
  fileStore.failNextUpload();
  const resumeUpload = fileStore.stallNextUpload();
  const draft = await attachFile(createRandomFile(), { fileStore });
  await pressButton('Retry');
  await screen.findByText('Uploading · 50%');
  resumeUpload();
  await waitForUpload();

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([{ attachment: { sizeBytes: 100 } }]);
});

it('explains an upload that a restart interrupted', async () => {
  const { draft } = await startStalledUpload();
  await killApp();

  await openReview(draft);

  expect(screen.getByText(/^The upload stopped/)).toBeOnTheScreen();
});

it('explains a file that the server no longer holds, and keeps the note', async () => {
  await attachFile(createRandomFile(), { fileStore: createFakeFileStore() });
  await waitForUpload();

  await pressSendReview('Notes only');

  await screen.findByText(/kept for 24 hours/);
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('See my corrections.');
});
