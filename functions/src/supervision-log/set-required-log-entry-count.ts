import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { publishLogEvent } from '@/functions/src/supervision-log/publish-log-event';

export async function setRequiredLogEntryCount(
  context: CommandContext,
  { supervisionId, requiredLogEntryCount }: ParsedInput<'setRequiredLogEntryCount'>,
): Promise<void> {
  const supervision = await loadActiveSupervision(context, supervisionId, 'lecturer');
  if (supervision.requiredLogEntryCount === requiredLogEntryCount) {
    return;
  }

  context.transaction.updateRecord(getCollection('supervisions'), supervisionId, {
    requiredLogEntryCount,
  });
  publishLogEvent(context, supervision, 'requiredLogEntryCountChanged', {
    count: requiredLogEntryCount,
  });
}
