import { screen } from '@testing-library/react-native';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { pickFile } from '@/tests/support/chapter-screens';
import { registerPushId, waitForPush } from '@/tests/support/delivered-pushes';
import { getRecord } from '@/tests/support/records';
import { renderApp, resetDevice } from '@/tests/support/render-app';
import { sendReview } from '@/tests/support/review-actions';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';
import { createRandomFile } from '@/tests/support/upload-fixture';

async function requestRevisionInThreeDays(lecturer) {
  await renderApp({ user: lecturer });
  await pressControl('tab', 'Reviews');
  await pressButton('Start review');
  await fillField('New note', 'State the train, validation and test split.');
  await sendReview('Needs revision', '3 days');

  await resetDevice();
}

it('sends the student a push for a revision request', async () => {
  const { student, lecturer } = await createDraftFixture();
  await registerPushId(student);

  await requestRevisionInThreeDays(lecturer);

  const push = await waitForPush(student, 'status_change');
  expect(push.body).toMatch(/^Research Method needs revision by /);
});

it("lists the revision and its deadline on the student's dashboard", async () => {
  const { student, lecturer } = await createDraftFixture();
  await requestRevisionInThreeDays(lecturer);

  await renderApp({ user: student });

  expect(await screen.findByText('Open revisions')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^1 note to fix/ })).toHaveTextContent(
    /Research Method.*3 days left/,
  );
});

it('returns the chapter to in progress when the student uploads version 2', async () => {
  const { student, lecturer, chapterId } = await createDraftFixture();
  await requestRevisionInThreeDays(lecturer);
  const services = await renderApp({ user: student });
  await pressButton(/^1 note to fix/);

  await pickFile(services, createRandomFile(), 'Upload version 2');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  expect(await getRecord('chapters', chapterId)).toMatchObject({ status: 'in_progress' });
});
