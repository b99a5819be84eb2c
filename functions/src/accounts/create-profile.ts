import { DEFAULT_REMINDER_LEAD_MIN } from '@/domain/accounts/user';
import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { hasAuthAccount } from '@/functions/src/accounts/auth-account';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

export async function createProfile(
  { transaction, caller, now }: CommandContext,
  input: ParsedInput<'createProfile'>,
): Promise<void> {
  const existingUser = await transaction.getRecord(getCollection('users'), caller.uid);
  if (existingUser) {
    throw new CommandError('already_exists', `uid=${caller.uid} already has a profile`);
  }

  if (!(await hasAuthAccount(caller.uid))) {
    throw new CommandError('forbidden', `uid=${caller.uid} has no Auth account`);
  }

  transaction.setRecord(getCollection('users'), {
    ...input,
    id: caller.uid,
    email: caller.email,
    reminderLeadMin: DEFAULT_REMINDER_LEAD_MIN,
    pushId: null,
    createdAt: now,
  });
}
