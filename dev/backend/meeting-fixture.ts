import type { SupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { SYSTEM_ACTOR_ID } from '@/domain/history/activity-event';
import type { Meeting, MeetingFields } from '@/domain/meetings/meeting';
import { DAY_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { completeMeeting } from '@/functions/src/meetings/complete-ended-meetings';

interface ClockOptions {
  now?: number;
}

type MeetingOptions = Partial<MeetingFields> & ClockOptions;

async function getMeeting(meetingId: string): Promise<Meeting> {
  const snapshot = await getCollection('meetings').doc(meetingId).get();

  const meeting = snapshot.data();
  if (!meeting) {
    throw new Error(`meetingId=${meetingId} does not exist`);
  }

  return meeting;
}

/** Defaults to 30 minutes in person, two days after `now`. */
export async function createRequestedMeeting(
  { student, supervisionId }: SupervisionFixture,
  { now = Date.now(), ...fields }: MeetingOptions = {},
): Promise<Meeting> {
  const { meetingId } = await runCommandAs(
    student,
    'createMeeting',
    {
      supervisionId,
      startAt: now + 2 * DAY_MS,
      durationMin: 30,
      mode: 'in_person',
      location: 'Room B-204',
      videoLink: 'https://meet.example/abc',
      agenda: 'Sampling',
      ...fields,
    },
    { now },
  );
  return getMeeting(meetingId);
}

export async function updateMeeting(
  { student }: SupervisionFixture,
  meeting: Meeting,
  { now, ...changes }: MeetingOptions,
): Promise<Meeting> {
  const input = { ...meeting, ...changes, meetingId: meeting.id, expectedVersion: meeting.version };
  await runCommandAs(student, 'updateMeeting', input, { now });
  return getMeeting(meeting.id);
}

export async function cancelMeeting(
  { student }: SupervisionFixture,
  meeting: Meeting,
  { now }: ClockOptions = {},
): Promise<Meeting> {
  await runCommandAs(student, 'cancelMeeting', { meetingId: meeting.id }, { now });
  return getMeeting(meeting.id);
}

export async function approveMeeting(
  { lecturer }: SupervisionFixture,
  meeting: Meeting,
  { now }: ClockOptions = {},
): Promise<Meeting> {
  const input = { meetingId: meeting.id, expectedVersion: meeting.version };
  await runCommandAs(lecturer, 'approveMeeting', input, { now });
  return getMeeting(meeting.id);
}

export async function declineMeeting(
  { lecturer }: SupervisionFixture,
  meeting: Meeting,
  { now, declineReason = 'I am teaching then.' }: ClockOptions & { declineReason?: string } = {},
): Promise<Meeting> {
  const input = { meetingId: meeting.id, expectedVersion: meeting.version, declineReason };
  await runCommandAs(lecturer, 'declineMeeting', input, { now });
  return getMeeting(meeting.id);
}

export async function createApprovedMeeting(
  fixture: SupervisionFixture,
  options: MeetingOptions = {},
): Promise<Meeting> {
  const meeting = await createRequestedMeeting(fixture, options);
  return approveMeeting(fixture, meeting, options);
}

/**
 * Books and approves a meeting at `now`, then completes it at its end without running any other
 * scheduled job. `startAt` defaults to yesterday, and `now` to a day before `startAt`.
 */
export async function createDoneMeeting(
  fixture: SupervisionFixture,
  { startAt = Date.now() - DAY_MS, now = startAt - DAY_MS, ...fields }: MeetingOptions = {},
): Promise<Meeting> {
  const meeting = await createApprovedMeeting(fixture, { ...fields, startAt, now });

  await runRecordTransaction((transaction) =>
    completeMeeting({ transaction, actorId: SYSTEM_ACTOR_ID, now: meeting.endAt }, meeting.id),
  );
  return getMeeting(meeting.id);
}
