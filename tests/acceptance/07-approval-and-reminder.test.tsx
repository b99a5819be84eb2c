import { screen } from '@testing-library/react-native';

import { createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { registerPushId, waitForPush } from '@/tests/support/delivered-pushes';
import { listRecords } from '@/tests/support/records';
import { renderApp, resetDevice } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';

async function approveMeetingAsLecturer() {
  const fixture = await createSupervisionFixture();
  const { student, lecturer } = fixture;
  await runCommandAs(student, 'updateProfile', { reminderLeadMin: 60 });
  await registerPushId(student);
  const meeting = await createRequestedMeeting(fixture, { startAt: Date.now() + 2 * HOUR_MS });

  await renderApp({ user: lecturer, url: '/meetings' });
  await pressButton(/^Approve Ayu Lestari/);
  await screen.findByText('Meeting approved');
  await resetDevice();
  return { student, meeting };
}

it('sends no reminder 61 minutes before the start', async () => {
  const { student, meeting } = await approveMeetingAsLecturer();

  await runScheduledJobs(meeting.startAt - 61 * MINUTE_MS);

  const filter = { userId: student.uid, type: 'meeting_reminder' };
  expect(await listRecords('notifications', filter)).toEqual([]);
});

it('reminds the student 60 minutes before the start', async () => {
  const { student, meeting } = await approveMeetingAsLecturer();
  await renderApp({ user: student, url: '/notifications' });

  await runScheduledJobs(meeting.startAt - 60 * MINUTE_MS);

  const push = await waitForPush(student, 'meeting_reminder');
  expect(push.data.refId).toBe(meeting.id);
  expect(await screen.findAllByText(/^Reminder: meeting on /)).not.toHaveLength(0);
});
