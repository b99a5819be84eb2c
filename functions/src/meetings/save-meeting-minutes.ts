import type { ParsedInput } from '@/domain/commands/command-definitions';
import { isMeetingDone } from '@/domain/meetings/meeting-transitions';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { loadMeeting } from '@/functions/src/meetings/load-meeting';
import { assertMeetingState } from '@/functions/src/meetings/meeting-assertions';
import {
  getMeetingEventContent,
  publishMeetingEvent,
} from '@/functions/src/meetings/meeting-events';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';

export async function saveMeetingMinutes(
  context: CommandContext,
  input: ParsedInput<'saveMeetingMinutes'>,
): Promise<void> {
  const { meeting, supervision } = await loadMeeting(context, input.meetingId, 'lecturer');
  assertMeetingState(meeting, isMeetingDone, context.now);

  const minutes = input.minutes || null;
  if (minutes === meeting.minutes) {
    return;
  }

  writeMeetingChanges(context, meeting, { minutes });
  if (meeting.logEntryId !== null) {
    context.transaction.updateRecord(getCollection('logEntries'), meeting.logEntryId, {
      advice: minutes,
    });
  }

  const key = minutes ? 'meetingMinutesSaved' : 'meetingMinutesDeleted';
  publishMeetingEvent(context, supervision, getMeetingEventContent(meeting, key), input.minutes);
}
