import { screen } from '@testing-library/react-native';

import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { listMessageBodies } from '@/tests/support/chat-actions';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl, setOnline } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const body = 'No office hours this Friday.';
let fixtures, services;

function listBodiesByThread() {
  return Promise.all(fixtures.map(({ supervisionId }) => listMessageBodies(supervisionId)));
}

beforeEach(async () => {
  const firstFixture = await createSupervisionFixture();
  const { lecturer } = firstFixture;
  const student = await createStudent({ fullName: 'Bagas Pratama' });
  fixtures = [firstFixture, await createSupervisionFixture({ student, lecturer })];

  services = await renderApp({ user: lecturer, url: '/chat' });
  await pressButton('Announcement');
  await fillField('Message', body);
});

it('sends to every student by default', async () => {
  await pressButton('Send to 2 students');

  await screen.findByText('Sent to 2 students');
  expect(await listBodiesByThread()).toEqual([[body], [body]]);
});

it('sends nothing to a deselected student', async () => {
  await pressControl('checkbox', 'Ayu Lestari');

  await pressButton('Send to 1 student');

  await screen.findByText('Sent to 1 student');
  expect(await listBodiesByThread()).toEqual([[], [body]]);
});

it('removes a recipient whose supervision ends while the form is open', async () => {
  await setSupervisionStatus(fixtures[0], 'archived');

  expect(await screen.findByRole('button', { name: 'Send to 1 student' })).toBeOnTheScreen();
});

it('refuses an empty selection at the field', async () => {
  await pressControl('checkbox', 'All students');

  await pressButton('Send to 0 students');

  expect(await screen.findByText('Choose at least one student.')).toBeOnTheScreen();
});

it('keeps the text when sending offline', async () => {
  await setOnline(services, false);

  await pressButton('Send to 2 students');

  await screen.findByText("You're offline. Connect and try again.");
  expect(screen.getByDisplayValue(body)).toBeOnTheScreen();
});
