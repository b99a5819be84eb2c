import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

export async function renameThesis(
  context: CommandContext,
  { supervisionId, thesisTitle }: ParsedInput<'renameThesis'>,
): Promise<void> {
  const supervision = await loadActiveSupervision(context, supervisionId, 'student');
  if (supervision.thesisTitle === thesisTitle) {
    return;
  }

  context.transaction.updateRecord(getCollection('supervisions'), supervisionId, { thesisTitle });
  recordSupervisionChange(context, supervision, 'thesisRenamed', { thesisTitle });
}
