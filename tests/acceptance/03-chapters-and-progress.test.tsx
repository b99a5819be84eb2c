import { screen } from '@testing-library/react-native';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { waitUntilSheetCloses } from '@/tests/support/chapter-screens';
import { renderApp, resetDevice } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';

async function switchUser(user) {
  await resetDevice();
  await renderApp({ user });
}

async function addChapters(titles) {
  await pressControl('tab', 'Chapters');

  for (const title of titles) {
    await pressButton('New chapter');
    await fillField('Chapter title', title);
    await pressButton('Save');
    await waitUntilSheetCloses('New chapter');
  }
}

async function markChapterCompleted(studentName, chapterTitle) {
  await pressButton(new RegExp(studentName));
  await pressButton(chapterTitle);
  await pressButton('Set status');
  await pressControl('radio', 'Completed');
  await pressButton('Send review');
  await screen.findByText(/^Approved on/);
}

it('shows 25% after the lecturer completes one of four chapters', async () => {
  const { student, lecturer } = await createSupervisionFixture();
  await renderApp({ user: student });
  await addChapters(['Introduction', 'Literature Review', 'Research Method', 'Conclusion']);

  await switchUser(lecturer);
  await markChapterCompleted('Ayu Lestari', 'Introduction');
  await switchUser(student);

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});
