import { screen } from '@testing-library/react-native';

import { createChapter, requestRevision } from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting, createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { getJakartaTimestamp } from '@/tests/support/meeting-data';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';

it("opens the month view on a week day's meetings and deadlines", async () => {
  const fixture = await createSupervisionFixture();
  await createApprovedMeeting(fixture, { startAt: getJakartaTimestamp(3, '10:00') });
  await requestRevision(await createChapter(fixture), {
    revisionDeadline: getJakartaTimestamp(3, '23:59'),
  });
  await renderApp({ user: fixture.lecturer, url: '/meetings' });

  await pressButton(/1 meeting · 1 deadline$/);

  expect(await screen.findByRole('radio', { name: /1 meeting · 1 deadline$/ })).toBeChecked();
  expect(screen.getByText('Room B-204 · Sampling')).toBeOnTheScreen();
  expect(screen.getByText('Revision due · Research Method')).toBeOnTheScreen();
});

it('shows a done meeting in an earlier month', async () => {
  const fixture = await createSupervisionFixture();
  await createDoneMeeting(fixture, { startAt: Date.parse('2024-10-31T23:00+07:00') });
  await renderApp({ user: fixture.lecturer, url: '/calendar?date=2024-11-05' });

  await pressButton('Previous month');
  await pressControl('radio', 'Thursday, 31 October 2024 · 1 meeting');

  expect(await screen.findByText('Done · Room B-204 · Sampling')).toBeOnTheScreen();
});

it("omits other students' meetings from the month of one supervision", async () => {
  const fixture = await createSupervisionFixture();
  const { lecturer, supervisionId } = fixture;
  const startAt = Date.parse('2024-10-31T10:00+07:00');
  await createDoneMeeting(fixture, { startAt });
  await createDoneMeeting(await createSupervisionFixture({ lecturer }), { startAt });

  await renderApp({
    user: lecturer,
    url: `/calendar?date=2024-10-31&supervisionId=${supervisionId}`,
  });

  expect(await screen.findByRole('radio', { name: /31 October 2024 · 1 meeting$/ })).toBeChecked();
});
