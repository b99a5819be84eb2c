import { screen, waitFor } from '@testing-library/react-native';

import { completeChapter, createChapterFixture } from '@/dev/backend/chapter-fixture';
import { storeFile } from '@/dev/backend/file-fixture';
import { createFakeFileStore } from '@/dev/fakeFileStore';
import { pickFile, renderChapter } from '@/tests/support/chapter-screens';
import { listUnsentKeys } from '@/tests/support/device-storage';
import { listRecords } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl, setOnline } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';
import { createRandomFile } from '@/tests/support/upload-fixture';

/** Opens the chapter from the Chapters tab, and starts an upload that stalls at 50%. */
async function startStalledUpload() {
  const fixture = await createChapterFixture();
  const fileStore = createFakeFileStore(storeFile);
  const resumeUpload = fileStore.stallNextUpload();
  const services = await renderApp({
    user: fixture.student,
    url: '/chapters',
    services: { fileStore },
  });

  await pressButton('Research Method');
  await pickFile(services, createRandomFile());
  await screen.findByRole('progressbar', { name: 'Uploading Bab 1.pdf', value: { now: 50 } });

  return { ...fixture, services, resumeUpload };
}

it('creates no draft for a cancelled upload', async () => {
  const { chapterId, resumeUpload } = await startStalledUpload();

  await pressButton('Cancel upload');
  resumeUpload();

  await screen.findByRole('button', { name: 'Upload version 1' });
  expect(await listRecords('drafts', { chapterId })).toEqual([]);
});

it('continues an upload after its screen is closed', async () => {
  const { resumeUpload } = await startStalledUpload();

  await pressButton('Back');
  await screen.findByRole('button', { name: 'Uploading · 50%' });
  resumeUpload();

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

it('warns of an unfinished upload before signing out', async () => {
  const { confirmationDialog } = (await startStalledUpload()).services;
  confirmationDialog.requestConfirmation.mockResolvedValue(false);
  await pressButton('Back');
  await pressControl('tab', 'Settings');

  await pressButton('Sign out');

  await waitFor(() =>
    expect(confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ confirmLabel: 'Delete and sign out' }),
    ),
  );
});

it('discards an interrupted upload after its supervision is archived', async () => {
  const fixture = await startStalledUpload();
  await killApp();
  await setSupervisionStatus(fixture, 'archived');

  await renderChapter(fixture);

  await waitFor(async () => expect(await listUnsentKeys(fixture.student)).toEqual([]));
});

it('reports an upload that the end of the process interrupted', async () => {
  const fixture = await startStalledUpload();
  await killApp();

  await renderChapter(fixture);

  expect(await screen.findByText(/closed before “Bab 1.pdf” was uploaded/)).toBeOnTheScreen();
});

it('replaces an interrupted upload with a file that is picked again', async () => {
  const fixture = await startStalledUpload();
  await killApp();
  const services = await renderChapter(fixture);

  await pickFile(services, createRandomFile(), 'Retry');

  expect(await screen.findByRole('button', { name: 'Upload version 2' })).toBeOnTheScreen();
});

it('starts an upload from the sheet and shows it in the chosen chapter', async () => {
  const { student, supervisionId } = await createChapterFixture();
  const services = await renderApp({
    user: student,
    url: `/supervisions/${supervisionId}/drafts/new`,
  });
  await screen.findByText(/^Choose the chapter/);

  await pickFile(services, createRandomFile(), 'Research Method');

  expect(await screen.findByText(/^Version 1 · 1 KB/)).toBeOnTheScreen();
});

it('shows the offline message instead of the picker', async () => {
  const services = await renderChapter(await createChapterFixture());
  await screen.findByRole('button', { name: 'Upload version 1' });
  await setOnline(services, false);

  await pressButton('Upload version 1');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(services.documentPicker.pickDocument).not.toHaveBeenCalled();
});

it('shows no picker if the student declines to reopen a completed chapter', async () => {
  const fixture = await createChapterFixture();
  await completeChapter(fixture);
  const { confirmationDialog, documentPicker } = await renderChapter(fixture);
  confirmationDialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Upload version 1');

  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(documentPicker.pickDocument).not.toHaveBeenCalled();
});

it('asks before a retry if the chapter was completed after the failure', async () => {
  const fixture = await createChapterFixture();
  const fileStore = createFakeFileStore(storeFile);
  fileStore.failNextUpload();
  const services = await renderChapter(fixture, { services: { fileStore } });
  await pickFile(services, createRandomFile());
  await completeChapter(fixture);
  await screen.findByText(/^Approved on/);

  await pressButton('Retry');

  await screen.findByText(/^Version 1 · 1 KB/);
  expect(services.confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Upload to a completed chapter?' }),
  );
});
