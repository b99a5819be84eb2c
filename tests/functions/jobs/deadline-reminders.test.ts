import {
  completeChapter,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { listRecords } from '@/tests/support/records';

const DEADLINE = Date.parse('2027-01-14T23:59+07:00');
const DECIDED_AT = DEADLINE - 3 * DAY_MS;
const decision = { revisionDeadline: DEADLINE, now: DECIDED_AT };

let fixture;

beforeEach(async () => {
  fixture = await createDraftFixture();
  await requestRevision(fixture, decision);
});

function listSentReminders(filter = {}) {
  return listRecords('notifications', { type: 'deadline', ...filter });
}

function runAsStudent(commandName, input, now = DECIDED_AT) {
  return runCommandAs(fixture.student, commandName, input, { now });
}

it('sends nothing more than 24 hours before the deadline', async () => {
  await runScheduledJobs(DEADLINE - DAY_MS - 1);

  expect(await listSentReminders()).toEqual([]);
});

it('reminds only the student 24 hours before the deadline', async () => {
  await runScheduledJobs(DEADLINE - DAY_MS);

  expect(await listSentReminders()).toMatchObject([
    {
      userId: fixture.student.uid,
      refId: fixture.chapterId,
      title: 'Revision of Research Method is due Thu 14 Jan, 16:59',
    },
  ]);
});

it('notifies both members of a passed deadline', async () => {
  await runScheduledJobs(DEADLINE);

  const notifications = await listSentReminders({ translationKey: 'deadlinePassed' });
  const recipientIds = notifications.map((notification) => notification.userId);
  expect(recipientIds.toSorted()).toEqual([fixture.student.uid, fixture.lecturer.uid].toSorted());
});

it('discards an overdue 24-hour reminder once the deadline has passed', async () => {
  await runScheduledJobs(DEADLINE);

  expect(await listSentReminders({ translationKey: 'deadlineApproaching' })).toEqual([]);
});

it('skips the 24-hour reminder for a deadline that is set closer than that', async () => {
  await requestRevision(fixture, { ...decision, revisionDeadline: DECIDED_AT + 23 * HOUR_MS });

  await runScheduledJobs(DECIDED_AT + HOUR_MS);

  expect(await listSentReminders()).toEqual([]);
});

it.each([
  ['a new version is uploaded', () => uploadDraft(fixture, { now: DECIDED_AT })],
  ['the chapter is completed', () => completeChapter(fixture, { now: DECIDED_AT })],
  ['the chapter is deleted', () => runAsStudent('deleteChapter', { chapterId: fixture.chapterId })],
  [
    'the deadline is extended',
    () => requestRevision(fixture, { ...decision, revisionDeadline: DEADLINE + 2 * DAY_MS }),
  ],
  [
    'the supervision is archived',
    () =>
      runAsStudent('setSupervisionStatus', {
        supervisionId: fixture.supervisionId,
        status: 'archived',
      }),
  ],
])('sends no stale reminder after %s', async (_, runAction) => {
  await runAction();

  await runScheduledJobs(DEADLINE - DAY_MS);
  await runScheduledJobs(DEADLINE);

  expect(await listSentReminders()).toEqual([]);
});

describe.each([
  ['deadlineApproaching', DEADLINE - DAY_MS],
  ['deadlinePassed', DEADLINE],
])('when deleting a draft restores a deadline after %s was due', (translationKey, dueAt) => {
  const restoredAt = dueAt + HOUR_MS;

  it('does not repeat a sent reminder', async () => {
    await runScheduledJobs(dueAt);
    const { draftId } = await uploadDraft(fixture, { now: dueAt });
    await runAsStudent('deleteDraft', { draftId }, restoredAt);

    await runScheduledJobs(restoredAt);

    expect(await listSentReminders({ userId: fixture.student.uid })).toMatchObject([
      { translationKey, createdAt: dueAt },
    ]);
  });

  it('sends a reminder that the draft had suppressed', async () => {
    const { draftId } = await uploadDraft(fixture, { now: DECIDED_AT });
    await runScheduledJobs(dueAt);
    await runAsStudent('deleteDraft', { draftId }, restoredAt);

    await runScheduledJobs(restoredAt);

    expect(await listSentReminders({ userId: fixture.student.uid })).toMatchObject([
      { translationKey, createdAt: restoredAt },
    ]);
  });
});
