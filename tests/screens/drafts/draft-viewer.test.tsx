import { screen, waitFor } from '@testing-library/react-native';

import {
  addNote,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { renderChapter, renderDraft } from '@/tests/support/chapter-screens';
import { pressButton, setOnline } from '@/tests/support/screen-actions';

it('opens a file offline that was opened before', async () => {
  const services = await renderDraft(await createDraftFixture());
  await pressButton('Open file');
  await waitFor(() => expect(services.fileViewer.openFile).toHaveBeenCalled());
  await setOnline(services, false);

  await pressButton('Open file');

  await waitFor(() => expect(services.fileViewer.openFile).toHaveBeenCalledTimes(2));
});

it('shows the offline message for a file that is not on the phone', async () => {
  const services = await renderDraft(await createDraftFixture());
  await screen.findByText('Bab 3.pdf');
  await setOnline(services, false);

  await pressButton('Share file');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
});

it('offers sharing when no app opens the type', async () => {
  const fixture = await createDraftFixture();
  const { fileViewer, confirmationDialog } = await renderDraft(fixture, { user: fixture.lecturer });
  fileViewer.openFile.mockResolvedValue('no_viewer');

  await pressButton('Open file');

  await waitFor(() => expect(fileViewer.shareFile).toHaveBeenCalled());
  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'No app opens PDF files', confirmLabel: 'Share file' }),
  );
});

it('leads the lecturer from an older version to the review of the newest', async () => {
  const olderVersion = await createDraftFixture();
  await uploadDraft(olderVersion);
  await renderDraft(olderVersion, { user: olderVersion.lecturer });

  await pressButton('Go to version 2');

  expect(await screen.findByRole('button', { name: 'Review version 2' })).toBeOnTheScreen();
});

it('returns to the chapter and its restored deadline after deleting a version', async () => {
  const fixture = await createDraftFixture();
  await requestRevision(fixture);
  await renderChapter(await uploadDraft(fixture, { fileName: 'Bab 3 revisi.pdf' }));
  await pressButton('Bab 3 revisi.pdf');

  await pressButton('Delete draft');

  expect(await screen.findByText(/^Due .* days left$/)).toBeOnTheScreen();
});

it('offers no deletion for a draft with a note', async () => {
  const fixture = await createDraftFixture();
  await addNote(fixture, { body: 'Cite the 2024 figures.' });

  await renderDraft(fixture);

  await screen.findByText('Cite the 2024 figures.');
  expect(screen.queryByRole('button', { name: 'Delete draft' })).not.toBeOnTheScreen();
});

it('explains a link to a deleted draft', async () => {
  const fixture = await createDraftFixture();

  await renderDraft({ ...fixture, draftId: 'deleted-draft' });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
