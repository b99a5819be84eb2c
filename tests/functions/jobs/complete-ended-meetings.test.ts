import { createApprovedMeeting, createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { getRecord, listRecords } from '@/tests/support/records';

it.each([
  ['an approved meeting before its end', 'approved', createApprovedMeeting, -1],
  ['an approved meeting at its end', 'done', createApprovedMeeting, 0],
  ['an unanswered request at its end', 'requested', createRequestedMeeting, 0],
])('gives %s status=%s', async (_, expectedStatus, createMeeting, offsetMs) => {
  const meeting = await createMeeting(await createSupervisionFixture());

  await runScheduledJobs(meeting.endAt + offsetMs);

  expect(await getRecord('meetings', meeting.id)).toMatchObject({ status: expectedStatus });
});

it('writes one system event when two runs are concurrent', async () => {
  const meeting = await createApprovedMeeting(await createSupervisionFixture());

  await Promise.all([runScheduledJobs(meeting.endAt), runScheduledJobs(meeting.endAt)]);

  expect(await listRecords('activityEvents', { translationKey: 'meetingDone' })).toMatchObject([
    { actorId: 'system', type: 'meeting', refId: meeting.id },
  ]);
});
