import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { writeMeetingChanges } from '@/functions/src/meetings/write-meeting-changes';
import { publishLogEvent } from '@/functions/src/supervision-log/publish-log-event';

export async function deleteLogEntry(
  context: CommandContext,
  { logEntryId }: ParsedInput<'deleteLogEntry'>,
): Promise<void> {
  const logEntry = await loadMemberRecord(context, 'logEntries', logEntryId);
  const supervision = await loadActiveSupervision(context, logEntry.supervisionId, 'lecturer');

  if (logEntry.meetingId !== null) {
    const meeting = await loadMemberRecord(context, 'meetings', logEntry.meetingId);
    writeMeetingChanges(context, meeting, { logEntryId: null });
  }

  context.transaction.deleteRecord(getCollection('logEntries'), logEntryId);
  publishLogEvent(context, supervision, 'logEntryDeleted', { heldAt: logEntry.heldAt });
}
