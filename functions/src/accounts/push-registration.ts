import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

/** Removes `pushId` from any other account: one that signed out offline could not unregister it. */
export async function registerPushId(
  context: CommandContext,
  { pushId }: ParsedInput<'registerPushId'>,
): Promise<void> {
  const users = getCollection('users');
  const currentUser = await loadCurrentUser(context);
  if (currentUser.pushId === pushId) {
    return;
  }

  const previousOwners = await context.transaction.listRecords(users.where('pushId', '==', pushId));

  for (const previousOwner of previousOwners) {
    context.transaction.updateRecord(users, previousOwner.id, { pushId: null });
  }
  context.transaction.updateRecord(users, currentUser.id, { pushId });
}

/** Keeps a different `pushId`, which the account's other phone has registered since. */
export async function unregisterPushId(
  { transaction, actorId }: CommandContext,
  { pushId }: ParsedInput<'unregisterPushId'>,
): Promise<void> {
  const currentUser = await transaction.getRecord(getCollection('users'), actorId);

  if (currentUser?.pushId === pushId) {
    transaction.updateRecord(getCollection('users'), actorId, { pushId: null });
  }
}
