import { screen, waitFor } from '@testing-library/react-native';

import { createDraftFixture, uploadDraft } from '@/dev/backend/chapter-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { submitAccountDeletion, submitSignIn } from '@/tests/support/account-actions';
import { getRecord } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { failNextRequest } from '@/tests/support/request-faults';
import { pressButton } from '@/tests/support/screen-actions';

async function deleteAccount(user) {
  await renderApp({ user, url: '/settings' });
  await submitAccountDeletion();
  await screen.findByText('Welcome back');
}

it('keeps the account when the password is wrong', async () => {
  const student = await createStudent();
  await renderApp({ user: student, url: '/settings' });

  await submitAccountDeletion('wrong password');

  await screen.findByText('Wrong password.');
  expect(await getRecord('users', student.uid)).toBeDefined();
});

it('refuses the sign-in of a deleted account', async () => {
  const student = await createStudent();
  await deleteAccount(student);

  await submitSignIn(student.email);

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

it('goes from its progress to Sign in when the response is lost after the profile is deleted', async () => {
  failNextRequest(/deleteAccount/, async (sendRequest) => {
    await sendRequest();
    await screen.findByRole('progressbar', { name: 'Deleting your account…' });
  });

  await deleteAccount(await createStudent());

  expect(await screen.findByText(/the server didn't confirm the rest/)).toBeOnTheScreen();
});

it('lets the lecturer open every draft of a deleted student', async () => {
  const firstDraft = await createDraftFixture();
  await uploadDraft(firstDraft, { bytes: Buffer.from('%PDF-1.7') });
  const { student, lecturer, supervisionId, chapterId } = firstDraft;
  await deleteAccount(student);
  await killApp();
  const url = `/supervisions/${supervisionId}/chapters/${chapterId}`;
  const { fileViewer } = await renderApp({ user: lecturer, url });

  for (const version of [1, 2]) {
    await pressButton(new RegExp(`Version ${version}`));
    await pressButton('Open file');
    await waitFor(() => expect(fileViewer.openFile).toHaveBeenCalledTimes(version));
    await pressButton('Back');
  }

  expect([...fileViewer.downloads.values()].map(String)).toEqual(['%PDF-1.4', '%PDF-1.7']);
});

it('lets the student export the log that a deleted lecturer signed', async () => {
  const { student, lecturer, supervisionId } = await createSupervisionFixture();
  const entry = { supervisionId, heldAt: Date.now() - DAY_MS, topic: 'Choice of model' };
  await runCommandAs(lecturer, 'createUnplannedLogEntry', entry);
  await deleteAccount(lecturer);
  await killApp();
  const { pdfExporter } = await renderApp({
    user: student,
    url: `/supervisions/${supervisionId}/log`,
  });

  await pressButton('Export PDF');

  const [html] = pdfExporter.exportPdf.mock.lastCall;
  expect(html).toMatch(/Dr\. Sri Wahyuni.*Choice of model/s);
});
