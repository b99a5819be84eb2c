import {
  approveMeeting,
  cancelMeeting,
  createApprovedMeeting,
  createRequestedMeeting,
  declineMeeting,
  updateMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { BOOKING } from '@/tests/support/meeting-times';
import { listRecords } from '@/tests/support/records';

let fixture;
let meeting;

beforeEach(async () => {
  fixture = await createSupervisionFixture();
  meeting = await createRequestedMeeting(fixture, BOOKING);
});

it.each([
  ['student', 'meetingApproved', approveMeeting],
  ['student', 'meetingDeclined', declineMeeting],
  ['lecturer', 'meetingCancelled', cancelMeeting],
])('notifies only the %s of %s', async (role, translationKey, runAction) => {
  await runAction(fixture, meeting, BOOKING);

  expect(await listRecords('notifications', { translationKey })).toMatchObject([
    { userId: fixture[role].uid, refId: meeting.id },
  ]);
});

it('stores the declineReason', async () => {
  const options = { ...BOOKING, declineReason: ' Faculty meeting ' };

  const declinedMeeting = await declineMeeting(fixture, meeting, options);

  expect(declinedMeeting).toMatchObject({ status: 'declined', declineReason: 'Faculty meeting' });
});

it('rejects a blank declineReason', async () => {
  const decision = declineMeeting(fixture, meeting, { ...BOOKING, declineReason: '  ' });

  await expect(decision).rejects.toMatchObject({ reason: 'invalid_input' });
});

it.each([approveMeeting, declineMeeting])(
  '%p rejects a stale expectedVersion',
  async (runAction) => {
    await updateMeeting(fixture, meeting, { ...BOOKING, durationMin: 180 });

    await expect(runAction(fixture, meeting, BOOKING)).rejects.toMatchObject({
      reason: 'version_conflict',
    });
  },
);

it("approves a request at the time of another student's approved meeting", async () => {
  const otherFixture = await createSupervisionFixture({ lecturer: fixture.lecturer });
  await createApprovedMeeting(otherFixture, BOOKING);

  const approvedMeeting = await approveMeeting(fixture, meeting, BOOKING);

  expect(approvedMeeting.status).toBe('approved');
});

describe.each([
  ['createMeeting', (callers) => createRequestedMeeting(callers, BOOKING)],
  ['updateMeeting', (callers) => updateMeeting(callers, meeting, BOOKING)],
  ['cancelMeeting', (callers) => cancelMeeting(callers, meeting, BOOKING)],
  ['approveMeeting', (callers) => approveMeeting(callers, meeting, BOOKING)],
  ['declineMeeting', (callers) => declineMeeting(callers, meeting, BOOKING)],
])('%s', (_, runAction) => {
  it('rejects the other role', async () => {
    const callers = { ...fixture, student: fixture.lecturer, lecturer: fixture.student };

    await expect(runAction(callers)).rejects.toMatchObject({ reason: 'forbidden' });
  });

  it('rejects a non-member', async () => {
    const callers = { ...(await createSupervisionFixture()), supervisionId: fixture.supervisionId };

    await expect(runAction(callers)).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('rejects an archived supervision', async () => {
    const input = { supervisionId: fixture.supervisionId, status: 'archived' };
    await runCommandAs(fixture.student, 'setSupervisionStatus', input, BOOKING);

    await expect(runAction(fixture)).rejects.toMatchObject({ reason: 'supervision_inactive' });
  });
});
