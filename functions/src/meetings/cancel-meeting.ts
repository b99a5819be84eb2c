import type { ParsedInput } from '@/domain/commands/command-definitions';
import { isMeetingUpcoming } from '@/domain/meetings/meeting-transitions';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { loadMeeting } from '@/functions/src/meetings/load-meeting';
import { assertMeetingState } from '@/functions/src/meetings/meeting-assertions';
import {
  getMeetingEventContent,
  publishMeetingEvent,
} from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';

export async function cancelMeeting(
  context: CommandContext,
  { meetingId }: ParsedInput<'cancelMeeting'>,
): Promise<void> {
  const { meeting, supervision } = await loadMeeting(context, meetingId, 'student');
  assertMeetingState(meeting, isMeetingUpcoming, context.now);

  writeMeetingChanges(context, meeting, { status: 'cancelled' });
  publishMeetingEvent(context, supervision, getMeetingEventContent(meeting, 'meetingCancelled'));
}
