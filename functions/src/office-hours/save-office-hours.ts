import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';

export async function saveOfficeHours(
  context: CommandContext,
  { timeZone, windows, expectedUpdatedAt = null }: ParsedInput<'saveOfficeHours'>,
): Promise<void> {
  const [lecturer, officeHours] = await waitForReads([
    loadCurrentUser(context, 'lecturer'),
    context.transaction.getRecord(getCollection('officeHours'), context.actorId),
  ]);

  const updatedAt = officeHours?.updatedAt ?? 0;
  if (expectedUpdatedAt !== null && expectedUpdatedAt !== updatedAt) {
    throw new CommandError(
      'version_conflict',
      `officeHours/${lecturer.id} has updatedAt=${updatedAt}, expected ${expectedUpdatedAt}`,
    );
  }

  context.transaction.setRecord(getCollection('officeHours'), {
    id: lecturer.id,
    timeZone,
    windows,
    updatedAt: context.now,
  });
}
