import { randomUUID } from 'node:crypto';

import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { isMeetingDone } from '@/domain/meetings/meeting-transitions';
import type { LogEntry } from '@/domain/supervision-log/log-entry';
import type { Supervision } from '@/domain/supervisions/supervision';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { loadMeeting } from '@/functions/src/meetings/load-meeting';
import { assertMeetingState } from '@/functions/src/meetings/meeting-assertions';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';
import { publishLogEvent } from '@/functions/src/supervision-log/publish-log-event';

function writeLogEntry(
  context: CommandContext,
  supervision: Supervision,
  fields: Pick<LogEntry, 'meetingId' | 'heldAt' | 'topic' | 'advice'>,
): { logEntryId: string } {
  const logEntryId = randomUUID();

  context.transaction.setRecord(getCollection('logEntries'), {
    ...fields,
    id: logEntryId,
    supervisionId: supervision.id,
    memberIds: supervision.memberIds,
    signedAt: context.now,
  });
  publishLogEvent(context, supervision, 'logEntryCreated', { heldAt: fields.heldAt });

  return { logEntryId };
}

export async function createLogEntry(
  context: CommandContext,
  { meetingId }: ParsedInput<'createLogEntry'>,
): Promise<CommandResult<'createLogEntry'>> {
  const { meeting, supervision } = await loadMeeting(context, meetingId, 'lecturer');
  assertMeetingState(meeting, isMeetingDone, context.now);

  if (meeting.logEntryId !== null) {
    throw new CommandError(
      'already_exists',
      `meetingId=${meetingId} already has logEntryId=${meeting.logEntryId}`,
    );
  }

  const { logEntryId } = writeLogEntry(context, supervision, {
    meetingId,
    heldAt: meeting.startAt,
    topic: meeting.agenda,
    advice: meeting.minutes,
  });
  writeMeetingChanges(context, meeting, { logEntryId });

  return { logEntryId };
}

export async function createUnplannedLogEntry(
  context: CommandContext,
  { supervisionId, heldAt, topic, advice }: ParsedInput<'createUnplannedLogEntry'>,
): Promise<CommandResult<'createUnplannedLogEntry'>> {
  const supervision = await loadActiveSupervision(context, supervisionId, 'lecturer');
  if (heldAt > context.now) {
    throw new CommandError('invalid_input', `heldAt=${heldAt} is after now=${context.now}`, {
      field: 'heldAt',
    });
  }

  return writeLogEntry(context, supervision, {
    meetingId: null,
    heldAt,
    topic,
    advice: advice || null,
  });
}
