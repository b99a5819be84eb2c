import { screen, waitFor } from '@testing-library/react-native';

import {
  createChapterFixture,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { getRecord } from '@/tests/support/records';
import {
  listChapterNotes,
  openReview,
  pressSendReview,
  sendReview,
} from '@/tests/support/review-actions';
import { fillField, pickDateTime, pressButton, pressControl } from '@/tests/support/screen-actions';

async function addNote(body) {
  await fillField('New note', body);
  await pressButton('Add note');
  await screen.findByText(body);
}

it('sends the added note and the note still being typed', async () => {
  const draft = await createDraftFixture();
  await openReview(draft);
  await fillField('Page number', ' 024 ');
  await addNote('Explain the sampling.');
  await fillField('New note', 'A clear diagram.');
  await pressControl('checkbox', 'Must fix');

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([
    { body: 'Explain the sampling.', pageNumber: 24, isRevisionRequest: true },
    { body: 'A clear diagram.', pageNumber: null, isRevisionRequest: false },
  ]);
});

it('sends the added notes as they are after a removal and an edit', async () => {
  const draft = await createDraftFixture();
  await openReview(draft);
  await addNote('First');
  await addNote('Second');
  await pressButton('Remove note 1');
  await pressButton('Edit note 1');
  await fillField('Note 1', 'Second, edited');
  await pressButton('Done');
  await screen.findByText('Second, edited');

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([{ body: 'Second, edited' }]);
});

it('sends markup and emoji at the length limit unchanged', async () => {
  const body = '<b>R&D</b> {{name}} $t(common.save) a/b '.padEnd(4000, '😀');
  const draft = await createDraftFixture();
  await openReview(draft);
  await addNote(body);

  await sendReview('Notes only');

  expect(await listChapterNotes(draft)).toMatchObject([{ body }]);
});

it('refuses a page range at the field', async () => {
  await openReview(await createDraftFixture());

  await fillField('Page number', '24-26');

  expect(await screen.findByText(/^Enter one page number from 1 to 9999/)).toBeOnTheScreen();
});

it.each([
  [[], 'Choose a decision.'],
  [['Needs revision'], 'Choose a deadline for the revision.'],
])('answers the choices %j with "%s"', async (choices, expectedMessage) => {
  await openReview(await createDraftFixture());

  await pressSendReview(...choices);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('clears the error of an empty review when a note is typed', async () => {
  await openReview(await createDraftFixture());
  await pressSendReview('Notes only');
  const errorText = await screen.findByText(/^There is nothing to send yet/);

  await fillField('New note', 'Cite a source.');

  await waitFor(() => expect(errorText).not.toBeOnTheScreen());
});

it('resolves the ticked note and reopens the other', async () => {
  const firstDraft = await createDraftFixture();
  await requestRevision(firstDraft, { notes: [{ body: 'Narrow it.' }, { body: 'Cite it.' }] });
  await openReview(await uploadDraft(firstDraft));
  await pressControl('checkbox', 'Narrow it.');

  await sendReview('Needs revision', '1 week');

  expect(await listChapterNotes(firstDraft)).toMatchObject([
    { resolved: true },
    { resolved: false, pendingReview: false },
  ]);
});

it('sets a picked deadline to 23:59', async () => {
  const year = new Date().getFullYear() + 1;
  const chapter = await createChapterFixture();
  await openReview(chapter);
  await pressControl('radio', 'Needs revision');
  await pressControl('radio', 'Pick date');
  await pickDateTime(new Date(year, 2, 5, 8, 30).getTime());

  await sendReview();

  const { revisionDeadline } = await getRecord('chapters', chapter.chapterId);
  expect(revisionDeadline).toBe(new Date(year, 2, 5, 23, 59).getTime());
});

it('offers only the decision for a chapter with no draft', async () => {
  await openReview(await createChapterFixture());

  const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
  expect(labels).toEqual(['Needs revision', 'Completed']);
  expect(screen.queryByLabelText('New note')).not.toBeOnTheScreen();
});

it('opens the draft from the form', async () => {
  const { fileViewer } = await openReview(await createDraftFixture());

  await pressButton('Open file');

  await waitFor(() =>
    expect(fileViewer.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Bab 3.pdf' }),
    ),
  );
});
