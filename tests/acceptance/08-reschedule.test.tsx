import { screen } from '@testing-library/react-native';

import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { pickFieldTime, submitSheet } from '@/tests/support/meeting-actions';
import { getJakartaTimestamp } from '@/tests/support/meeting-data';
import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';

it('returns an approved meeting to requested when the student changes its time', async () => {
  const fixture = await createSupervisionFixture();
  await createApprovedMeeting(fixture, { startAt: getJakartaTimestamp(3, '10:00') });
  await renderApp({ user: fixture.student, url: '/meetings' });
  await pressButton(/Sampling/);
  await screen.findByText('Approved');

  await pressButton('Edit');
  await pickFieldTime('Start', getJakartaTimestamp(3, '14:00'));
  await submitSheet('Save changes');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect(screen.getByText('14:00–14:30 · 30 min')).toBeOnTheScreen();
});
