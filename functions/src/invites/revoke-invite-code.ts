import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

export async function revokeInviteCode(
  context: CommandContext,
  { code }: ParsedInput<'revokeInviteCode'>,
): Promise<void> {
  const lecturer = await loadCurrentUser(context, 'lecturer');

  const invite = await context.transaction.getRecord(getCollection('inviteCodes'), code);
  if (invite?.lecturerId !== lecturer.id) {
    throw new CommandError('not_found', `code=${code} does not exist for uid=${lecturer.id}`);
  }

  if (invite.usedBy !== null) {
    throw new CommandError(
      'invalid_state',
      `code=${code} has usedBy=${invite.usedBy}, expected null`,
    );
  }

  context.transaction.deleteRecord(getCollection('inviteCodes'), code);
}
