import { screen } from '@testing-library/react-native';

import {
  createApprovedMeeting,
  createDoneMeeting,
  createRequestedMeeting,
  declineMeeting,
} from '@/dev/backend/meeting-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { DAY_MS } from '@/domain/time';
import { registerPushId, waitForPush } from '@/tests/support/delivered-pushes';
import { submitSheet, waitForButtonRemoval } from '@/tests/support/meeting-actions';
import { createCancelledMeetings, getJakartaTimestamp } from '@/tests/support/meeting-data';
import { getRecord, listRecords } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

async function openPastMeetings(user, options) {
  await renderApp({ ...options, user, url: '/meetings' });
  await pressControl('tab', /^Past/);
}

it('approves a request in 1 tap from the Meetings tab', async () => {
  const fixture = await createSupervisionFixture();
  const meeting = await createRequestedMeeting(fixture);
  await renderApp({ user: fixture.lecturer, url: '/meetings' });

  await pressButton(/^Approve Ayu Lestari/);

  await waitForButtonRemoval(/^Approve Ayu Lestari/);
  expect(await getRecord('meetings', meeting.id)).toMatchObject({ status: 'approved' });
});

it('shows one instant in Jakarta time on screen and in Makassar time in the push', async () => {
  const student = await createStudent({ timeZone: 'Asia/Makassar' });
  const fixture = await createSupervisionFixture({ student });
  await registerPushId(student);
  await createRequestedMeeting(fixture, { startAt: getJakartaTimestamp(3, '10:00') });
  await renderApp({ user: fixture.lecturer, url: '/meetings' });

  await pressButton(/^Approve Ayu Lestari/);

  expect(await screen.findByText('10:00')).toBeOnTheScreen();
  const push = await waitForPush(student, 'meeting_update');
  expect(push.body).toMatch(/^Meeting approved for .*, 11:00$/);
});

it('names the student whose approved meeting conflicts with a request', async () => {
  const fixture = await createSupervisionFixture();
  const { lecturer } = fixture;
  const student = await createStudent({ fullName: 'Nur Halimah' });
  const { startAt } = await createRequestedMeeting(fixture);
  await createApprovedMeeting(await createSupervisionFixture({ student, lecturer }), { startAt });

  await renderApp({ user: lecturer, url: '/meetings' });

  expect(await screen.findByText(/^Clashes with your meeting with Nur Halimah/)).toBeOnTheScreen();
});

it('lists a request whose start has passed as not answered', async () => {
  const fixture = await createSupervisionFixture();
  await createRequestedMeeting(fixture, { now: Date.now() - 3 * DAY_MS });

  await openPastMeetings(fixture.student);

  expect(await screen.findByText('Not answered')).toBeOnTheScreen();
});

it('sends a declined meeting again from Past', async () => {
  const fixture = await createSupervisionFixture();
  const meeting = await declineMeeting(fixture, await createRequestedMeeting(fixture));
  await openPastMeetings(fixture.student);
  await screen.findByText('Reason: I am teaching then.');

  await pressButton('Edit to send again');
  await submitSheet('Send again');

  expect(await getRecord('meetings', meeting.id)).toMatchObject({ status: 'requested' });
});

it('lists a declined request with a future start under Upcoming', async () => {
  const fixture = await createSupervisionFixture();
  await declineMeeting(fixture, await createRequestedMeeting(fixture));

  await renderApp({ user: fixture.student, url: '/meetings' });

  expect(await screen.findByRole('heading', { name: 'Declined requests' })).toBeOnTheScreen();
  expect(screen.getByText('Reason: I am teaching then.')).toBeOnTheScreen();
});

it('counts the unsigned meetings in the label of the Past tab', async () => {
  const fixture = await createSupervisionFixture();
  await createDoneMeeting(fixture);

  await renderApp({ user: fixture.lecturer, url: '/meetings' });

  expect(await screen.findByRole('tab', { name: 'Past · 1 to sign' })).toBeOnTheScreen();
});

it('offers to sign a done meeting that is older than the first page', async () => {
  const fixture = await createSupervisionFixture();
  const meeting = await createDoneMeeting(fixture);
  await createCancelledMeetings(fixture, 20);
  await openPastMeetings(fixture.lecturer);
  await screen.findByText('To sign');

  await pressButton(/^Sign the meeting with Ayu Lestari/);

  await waitForButtonRemoval(/^Sign the meeting with Ayu Lestari/);
  expect(await listRecords('logEntries', { meetingId: meeting.id })).toHaveLength(1);
});

it('stops offering to sign a meeting when its supervision ends', async () => {
  const fixture = await createSupervisionFixture();
  await createDoneMeeting(fixture);
  await openPastMeetings(fixture.lecturer);
  await screen.findByText('To sign');

  await setSupervisionStatus(fixture, 'archived');

  await screen.findByText('Not signed');
  expect(screen.queryByText('To sign')).not.toBeOnTheScreen();
});

it('withdraws a signature from Past', async () => {
  const fixture = await createSupervisionFixture();
  await createDoneMeeting(fixture);
  await openPastMeetings(fixture.lecturer);
  await pressButton(/^Sign the meeting/);

  await pressButton('Withdraw signature');

  expect(await screen.findByRole('button', { name: /^Sign the meeting/ })).toBeOnTheScreen();
});

it('opens a listed past meeting after an offline restart', async () => {
  const fixture = await createSupervisionFixture();
  await createDoneMeeting(fixture);
  await openPastMeetings(fixture.student);
  await screen.findByText('Sampling');
  await killApp();
  await openPastMeetings(fixture.student, { isOnline: false });

  await pressButton(/Sampling/);

  expect(await screen.findByText('No minutes yet.')).toBeOnTheScreen();
});
