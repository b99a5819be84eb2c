import { createApprovedMeeting, createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { BOOKING, START_AT } from '@/tests/support/meeting-times';
import { getRecord, listRecords } from '@/tests/support/records';

const now = START_AT + DAY_MS;

let fixture;
let supervisionId;
let meetingId;

beforeEach(async () => {
  fixture = await createSupervisionFixture();
  supervisionId = fixture.supervisionId;
  meetingId = (await createDoneMeeting(fixture, BOOKING)).id;
});

function runAsLecturer(commandName, input) {
  return runCommandAs(fixture.lecturer, commandName, input, { now });
}

describe('createLogEntry', () => {
  it("copies the meeting's start, agenda and minutes", async () => {
    await runAsLecturer('saveMeetingMinutes', { meetingId, minutes: 'Stratify by district' });

    const { logEntryId } = await runAsLecturer('createLogEntry', { meetingId });

    expect(await listRecords('logEntries')).toEqual([
      {
        id: logEntryId,
        supervisionId,
        memberIds: [fixture.student.uid, fixture.lecturer.uid],
        meetingId,
        heldAt: START_AT,
        topic: 'Sampling',
        advice: 'Stratify by district',
        signedAt: now,
      },
    ]);
  });

  it('stores logEntryId on the meeting', async () => {
    const { logEntryId } = await runAsLecturer('createLogEntry', { meetingId });

    expect(await getRecord('meetings', meetingId)).toMatchObject({ logEntryId });
  });

  it('notifies the student with a reference to the log', async () => {
    await runAsLecturer('createLogEntry', { meetingId });

    expect(await listRecords('notifications', { refType: 'log' })).toMatchObject([
      { userId: fixture.student.uid, refId: supervisionId },
    ]);
  });

  it('rejects the second of two concurrent entries for one meeting', async () => {
    const results = await Promise.allSettled([
      runAsLecturer('createLogEntry', { meetingId }),
      runAsLecturer('createLogEntry', { meetingId }),
    ]);

    const errors = results.flatMap((result) => result.reason ?? []);
    expect(errors).toMatchObject([{ reason: 'already_exists' }]);
  });
});

describe('saveMeetingMinutes', () => {
  it('updates the advice of an existing entry', async () => {
    await runAsLecturer('createLogEntry', { meetingId });

    await runAsLecturer('saveMeetingMinutes', { meetingId, minutes: 'Add a baseline' });

    expect(await listRecords('logEntries')).toMatchObject([{ advice: 'Add a baseline' }]);
  });

  it('stores blank minutes as null', async () => {
    await runAsLecturer('saveMeetingMinutes', { meetingId, minutes: 'Add a baseline' });

    await runAsLecturer('saveMeetingMinutes', { meetingId, minutes: ' ' });

    expect(await getRecord('meetings', meetingId)).toMatchObject({ minutes: null });
  });
});

describe('deleteLogEntry', () => {
  it('deletes an entry that has no meeting', async () => {
    const fields = { supervisionId, heldAt: START_AT, topic: 'Title' };
    const { logEntryId } = await runAsLecturer('createUnplannedLogEntry', fields);

    await runAsLecturer('deleteLogEntry', { logEntryId });

    expect(await listRecords('logEntries')).toEqual([]);
  });

  it('allows a new entry for the meeting', async () => {
    const firstEntry = await runAsLecturer('createLogEntry', { meetingId });

    await runAsLecturer('deleteLogEntry', firstEntry);

    const { logEntryId } = await runAsLecturer('createLogEntry', { meetingId });
    expect(await listRecords('logEntries')).toMatchObject([{ id: logEntryId }]);
  });
});

describe('createUnplannedLogEntry', () => {
  it('stores an entry without a meeting', async () => {
    const fields = { supervisionId, heldAt: START_AT, topic: 'Title' };

    await runAsLecturer('createUnplannedLogEntry', fields);

    expect(await listRecords('logEntries')).toMatchObject([
      { ...fields, meetingId: null, advice: null, signedAt: now },
    ]);
  });

  it('rejects a future heldAt', async () => {
    const input = { supervisionId, heldAt: now + 1, topic: 'Title' };

    await expect(runAsLecturer('createUnplannedLogEntry', input)).rejects.toMatchObject({
      reason: 'invalid_input',
      details: { field: 'heldAt' },
    });
  });
});

describe('setRequiredLogEntryCount', () => {
  it('updates the supervision', async () => {
    await runAsLecturer('setRequiredLogEntryCount', { supervisionId, requiredLogEntryCount: 12 });

    const supervision = await getRecord('supervisions', supervisionId);
    expect(supervision.requiredLogEntryCount).toBe(12);
  });

  it('rejects 0', async () => {
    const input = { supervisionId, requiredLogEntryCount: 0 };

    await expect(runAsLecturer('setRequiredLogEntryCount', input)).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });
});

it.each(['createLogEntry', 'saveMeetingMinutes'])('%s requires a done meeting', async (name) => {
  const meeting = await createApprovedMeeting(fixture, { now });

  const command = runAsLecturer(name, { meetingId: meeting.id, minutes: 'Add a baseline' });

  await expect(command).rejects.toMatchObject({ reason: 'invalid_state' });
});

it.each([
  ['createLogEntry', {}],
  ['deleteLogEntry', {}],
  ['saveMeetingMinutes', { minutes: 'Add a baseline' }],
  ['createUnplannedLogEntry', { heldAt: START_AT, topic: 'Title' }],
  ['setRequiredLogEntryCount', { requiredLogEntryCount: 1 }],
])('%s rejects the student', async (name, fields) => {
  const { logEntryId } = await runAsLecturer('createLogEntry', { meetingId });
  const input = { supervisionId, meetingId, logEntryId, ...fields };

  const command = runCommandAs(fixture.student, name, input, { now });

  await expect(command).rejects.toMatchObject({ reason: 'forbidden' });
});
