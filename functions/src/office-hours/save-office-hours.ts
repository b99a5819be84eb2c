import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

export async function saveOfficeHours(
  context: CommandContext,
  { timeZone, windows }: ParsedInput<'saveOfficeHours'>,
): Promise<void> {
  const lecturer = await loadCurrentUser(context, 'lecturer');

  context.transaction.setRecord(getCollection('officeHours'), {
    id: lecturer.id,
    timeZone,
    windows,
    updatedAt: context.now,
  });
}
