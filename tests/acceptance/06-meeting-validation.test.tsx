import { screen } from '@testing-library/react-native';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { registerPushId, waitForPush } from '@/tests/support/delivered-pushes';
import { submitSheet } from '@/tests/support/meeting-actions';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';

async function submitVirtualMeetingWithoutLink() {
  const fixture = await createSupervisionFixture();
  await registerPushId(fixture.lecturer);
  await renderApp({ user: fixture.student, url: '/meetings' });

  await pressButton('Book a meeting');
  await pressControl('radio', 'Virtual');
  await fillField('Agenda', 'First results');
  await pressButton('Send request');
  return fixture;
}

it('blocks saving a virtual meeting without a link', async () => {
  const { supervisionId } = await submitVirtualMeetingWithoutLink();

  expect(await screen.findByText('Add a link that starts with https://')).toBeOnTheScreen();
  expect(await listRecords('meetings', { supervisionId })).toEqual([]);
});

it('saves it as requested and notifies the lecturer once it has an https link', async () => {
  const { lecturer } = await submitVirtualMeetingWithoutLink();

  await fillField('Video link', 'https://meet.example/abc');
  await submitSheet('Send request');

  const meetingCard = await screen.findByRole('button', { name: /First results/ });
  expect(meetingCard).toHaveTextContent(/Requested/);
  expect(await waitForPush(lecturer, 'meeting_update')).toMatchObject({
    title: 'Ayu Lestari',
    body: expect.stringMatching(/^Meeting requested for /),
  });
});
