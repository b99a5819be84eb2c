import type { ParsedInput } from '@/domain/commands/command-definitions';
import { isMeetingUpcoming } from '@/domain/meetings/meeting-transitions';
import type { CommandContext } from '@/functions/src/commands/command-context';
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

export async function declineMeeting(
  context: CommandContext,
  { meetingId, expectedVersion, declineReason }: ParsedInput<'declineMeeting'>,
): Promise<void> {
  const { meeting, supervision } = await loadMeeting(context, meetingId, 'lecturer');
  assertMeetingVersion(meeting, expectedVersion);
  assertMeetingState(meeting, isMeetingUpcoming, context.now);

  writeMeetingChanges(context, meeting, { status: 'declined', declineReason });

  const content = getMeetingEventContent(meeting, 'meetingDeclined');
  publishMeetingEvent(context, supervision, content, declineReason);
}
