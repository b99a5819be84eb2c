import { screen } from '@testing-library/react-native';

import {
  createChapter,
  createChapterFixture,
  createDraftFixture,
  requestRevision,
} from '@/dev/backend/chapter-fixture';
import { DAY_MS } from '@/domain/time';
import { selectMenuItem } from '@/tests/support/menu-actions';
import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';

it('lists the open revision with the earliest deadline first', async () => {
  const chapter = await createChapterFixture();
  await requestRevision(chapter, { revisionDeadline: Date.now() + 9 * DAY_MS });
  await requestRevision(await createChapter(chapter, { title: 'Conclusion' }));

  await renderApp({ user: chapter.student });

  const [firstCard, secondCard] = await screen.findAllByRole('button', { name: /days left/ });
  expect(firstCard).toHaveTextContent(/Conclusion/);
  expect(secondCard).toHaveTextContent(/Research Method/);
});

it('opens a chapter with its drafts', async () => {
  const { student } = await createDraftFixture();
  await renderApp({ user: student });

  await pressButton('Research Method');

  expect(await screen.findByText('Bab 3.pdf')).toBeOnTheScreen();
});

it('opens the booking form from quick add', async () => {
  const { student } = await createChapterFixture();
  await renderApp({ user: student });

  await selectMenuItem('Book a meeting', 'Quick add');

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
});

it('opens the review form from a draft that awaits review', async () => {
  const { lecturer } = await createDraftFixture();
  await renderApp({ user: lecturer });
  await pressButton('Ayu Lestari');

  await pressButton('Review version 1');

  expect(await screen.findByRole('button', { name: 'Send review' })).toBeOnTheScreen();
});
