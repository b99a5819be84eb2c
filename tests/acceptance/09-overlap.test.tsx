import { screen } from '@testing-library/react-native';

import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { pickFieldTime } from '@/tests/support/meeting-actions';
import { getJakartaTimestamp } from '@/tests/support/meeting-data';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton } from '@/tests/support/screen-actions';

it('rejects a booking that overlaps an approved meeting', async () => {
  const fixture = await createSupervisionFixture();
  await createApprovedMeeting(fixture, { startAt: getJakartaTimestamp(3, '10:00') });
  await renderApp({ user: fixture.student, url: '/meetings' });

  await pressButton('Book a meeting');
  await pickFieldTime('Date', getJakartaTimestamp(3, '10:00'));
  await pickFieldTime('Start', getJakartaTimestamp(3, '10:15'));
  await fillField('Location', 'Library');
  await fillField('Agenda', 'First results');
  await pressButton('Send request');

  expect(await screen.findByText('This overlaps another meeting')).toBeOnTheScreen();
  expect(await listRecords('meetings', { supervisionId: fixture.supervisionId })).toHaveLength(1);
});
