import { screen } from '@testing-library/react-native';

import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { renderApp } from '@/tests/support/render-app';

it.each([
  ['chapters', 'Budi Santoso'],
  ['drafts/new', 'To Budi Santoso'],
  ['meetings/new', 'To Budi Santoso'],
])('names the lecturer on %s for a student with two supervisions', async (path, expectedText) => {
  const { student } = await createSupervisionFixture();
  const lecturer = await createLecturer({ fullName: 'Budi Santoso' });
  const { supervisionId } = await createSupervisionFixture({ student, lecturer });

  await renderApp({ user: student, url: `/supervisions/${supervisionId}/${path}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
