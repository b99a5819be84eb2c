import { CommandError } from '@/domain/commands/command-error';
import type { Meeting } from '@/domain/meetings/meeting';
import { findOverlappingMeeting } from '@/domain/meetings/meeting-overlap';
import type { WriteContext } from '@/functions/src/database/record-transaction';
import { queryMeetingsNear } from '@/functions/src/meetings/meeting-queries';

export function assertMeetingVersion({ id, version }: Meeting, expectedVersion: number): void {
  if (version !== expectedVersion) {
    throw new CommandError(
      'version_conflict',
      `meetingId=${id} has version=${version}, expected ${expectedVersion}`,
    );
  }
}

export function assertMeetingState(
  meeting: Meeting,
  isAllowed: (meeting: Meeting, now: number) => boolean,
  now: number,
): void {
  if (!isAllowed(meeting, now)) {
    const { id, status, startAt } = meeting;
    throw new CommandError(
      'invalid_state',
      `meetingId=${id} with status=${status}, startAt=${startAt} rejects the command at now=${now}`,
    );
  }
}

/** Rejects a new or edited `meeting` that starts in the past or overlaps another. */
export async function assertTimeAvailable(
  { transaction, now }: WriteContext,
  meeting: Meeting,
): Promise<void> {
  const { supervisionId, startAt, endAt } = meeting;
  if (startAt <= now) {
    throw new CommandError('time_in_past', `startAt=${startAt} is not after now=${now}`);
  }

  const nearbyMeetings = await transaction.listRecords(
    queryMeetingsNear(startAt, endAt).where('supervisionId', '==', supervisionId),
  );

  const overlappingMeeting = findOverlappingMeeting(meeting, nearbyMeetings);
  if (overlappingMeeting) {
    throw new CommandError(
      'meeting_overlap',
      `startAt=${startAt}, endAt=${endAt} overlaps meetingId=${overlappingMeeting.id}`,
      { meetingId: overlappingMeeting.id },
    );
  }
}
