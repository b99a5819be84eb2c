import { screen } from '@testing-library/react-native';

import {
  createChapterFixture,
  createDraftFixture,
  requestRevision,
} from '@/dev/backend/chapter-fixture';
import { DAY_MS } from '@/domain/time';
import { renderChapter } from '@/tests/support/chapter-screens';
import { selectMenuItem } from '@/tests/support/menu-actions';
import { getRecord } from '@/tests/support/records';
import { fillField, pressButton } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

it('shows a passed deadline and the notes under their draft', async () => {
  const fixture = await createDraftFixture();
  const now = Date.now() - 5 * DAY_MS;
  await requestRevision(fixture, { notes: [{ body: 'Cite the 2024 figures.' }], now });

  await renderChapter(fixture);

  const draftCard = await screen.findByRole('button', { name: 'Bab 3.pdf' });
  expect(draftCard).toHaveTextContent(/Cite the 2024 figures/);
  expect(screen.getByText(/^Due .* days overdue$/)).toBeOnTheScreen();
});

it('renames the chapter', async () => {
  await renderChapter(await createChapterFixture());

  await selectMenuItem('Rename chapter');
  await fillField('Chapter title', 'Methodology');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Methodology' })).toBeOnTheScreen();
});

it('deletes the chapter after naming what is lost', async () => {
  const fixture = await createDraftFixture();
  const { confirmationDialog } = await renderChapter(fixture);

  await selectMenuItem('Delete chapter');

  await screen.findByText('Chapter deleted');
  expect(await getRecord('chapters', fixture.chapterId)).toBeUndefined();
  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('Its draft will be deleted.') }),
  );
});

it('offers no change in an archived supervision', async () => {
  const fixture = await createDraftFixture();
  await setSupervisionStatus(fixture, 'archived');

  await renderChapter(fixture);

  await screen.findByText('Bab 3.pdf');
  expect(screen.getByText(/archived, so it is read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upload|More actions/ })).not.toBeOnTheScreen();
});
