import { screen, waitFor } from '@testing-library/react-native';

import {
  addNote,
  completeChapter,
  createChapter,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting, updateMeeting } from '@/dev/backend/meeting-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { HOUR_MS } from '@/domain/time';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';

/** The state that checks 1 to 11 leave, with a reply and a second note to put in order. */
async function createSupervisionActivity() {
  const draft = await createDraftFixture();
  await completeChapter(await createChapter(draft, { title: 'Introduction' }));

  const { noteIds } = await requestRevision(draft, { notes: [{ body: 'Explain the sampling.' }] });
  await runCommandAs(draft.student, 'replyToNote', { noteId: noteIds[0], body: 'By district?' });
  const secondDraft = await uploadDraft(draft);

  const meeting = await createApprovedMeeting(draft);
  await addNote(secondDraft, { body: 'Much clearer.' });
  await updateMeeting(draft, meeting, { startAt: meeting.startAt + HOUR_MS });
  await createMessage(draft);

  return draft;
}

function getEventRows() {
  return screen.getAllByRole('button', { name: / · \d\d:\d\d/ });
}

it('shows only note events, newest first, under the Notes filter', async () => {
  const { student } = await createSupervisionActivity();
  await renderApp({ user: student });
  await pressButton('History');
  await screen.findByText(/^Meeting moved from/);

  await pressControl('tab', 'Notes');

  await waitFor(() => expect(getEventRows()).toHaveLength(3));
  const [newestRow, middleRow, oldestRow] = getEventRows();
  expect(newestRow).toHaveTextContent(/Note on Research Method v2“Much clearer\.”/);
  expect(middleRow).toHaveTextContent(/Reply on Research Method v1“By district\?”You/);
  expect(oldestRow).toHaveTextContent(/Note on Research Method v1“Explain the sampling\.”/);
});
