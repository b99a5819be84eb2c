import type { User } from '@/domain/accounts/user';
import type { ParsedInput } from '@/domain/commands/command-definitions';
import { canApproveMeeting } from '@/domain/meetings/meeting-transitions';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { loadMeeting } from '@/functions/src/meetings/load-meeting';
import {
  assertMeetingState,
  assertMeetingVersion,
} from '@/functions/src/meetings/meeting-assertions';
import {
  getMeetingEventContent,
  publishMeetingEvent,
} from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';
import { scheduleMeetingReminders } from '@/functions/src/reminders/meeting-reminders';

async function loadUsers({ transaction }: CommandContext, userIds: string[]): Promise<User[]> {
  const users = await Promise.all(
    userIds.map((userId) => transaction.getRecord(getCollection('users'), userId)),
  );
  return users.filter((user) => user !== null);
}

export async function approveMeeting(
  context: CommandContext,
  { meetingId, expectedVersion }: ParsedInput<'approveMeeting'>,
): Promise<void> {
  const { meeting, supervision } = await loadMeeting(context, meetingId, 'lecturer');
  assertMeetingVersion(meeting, expectedVersion);
  assertMeetingState(meeting, canApproveMeeting, context.now);

  const members = await loadUsers(context, supervision.memberIds);

  writeMeetingChanges(context, meeting, { status: 'approved' });
  scheduleMeetingReminders(context, meeting, members);
  publishMeetingEvent(context, supervision, getMeetingEventContent(meeting, 'meetingApproved'));
}
