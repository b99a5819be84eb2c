import { randomUUID } from 'node:crypto';

import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import type { Meeting } from '@/domain/meetings/meeting';
import { calculateEndAt } from '@/domain/meetings/meeting-overlap';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { assertTimeAvailable } from '@/functions/src/meetings/meeting-assertions';
import {
  getMeetingEventContent,
  publishMeetingEvent,
} from '@/functions/src/meetings/meeting-events';

export async function createMeeting(
  context: CommandContext,
  input: ParsedInput<'createMeeting'>,
): Promise<CommandResult<'createMeeting'>> {
  const supervision = await loadActiveSupervision(context, input.supervisionId, 'student');

  const meeting: Meeting = {
    ...input,
    id: randomUUID(),
    memberIds: supervision.memberIds,
    version: 1,
    endAt: calculateEndAt(input),
    status: 'requested',
    declineReason: null,
    minutes: null,
    logEntryId: null,
    updatedAt: context.now,
  };
  await assertTimeAvailable(context, meeting);

  context.transaction.setRecord(getCollection('meetings'), meeting);
  context.transaction.updateRecord(getCollection('supervisions'), supervision.id, {
    lastStudentActivityAt: context.now,
  });

  const content = getMeetingEventContent(meeting, 'meetingRequested');
  publishMeetingEvent(context, supervision, content, meeting.agenda);

  return { meetingId: meeting.id };
}
