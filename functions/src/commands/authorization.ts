import type { Role, User } from '@/domain/accounts/user';
import { CommandError } from '@/domain/commands/command-error';
import type { ReadableRecords } from '@/domain/records';
import type { Supervision } from '@/domain/supervisions/supervision';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

type MemberCollectionName = Exclude<
  keyof ReadableRecords,
  'users' | 'inviteCodes' | 'notifications' | 'officeHours'
>;

function assertRole(actorId: string, role: Role, expectedRole: Role | undefined): void {
  if (expectedRole && role !== expectedRole) {
    throw new CommandError(
      'forbidden',
      `uid=${actorId} has role=${role}, expected ${expectedRole}`,
    );
  }
}

export async function loadCurrentUser(
  { transaction, actorId }: CommandContext,
  expectedRole?: Role,
): Promise<User> {
  const user = await transaction.getRecord(getCollection('users'), actorId);
  if (!user) {
    throw new CommandError('forbidden', `uid=${actorId} has no profile`);
  }

  assertRole(actorId, user.role, expectedRole);
  return user;
}

/** A missing record and another supervision's record give the same error, so ids reveal nothing. */
export async function loadMemberRecord<Name extends MemberCollectionName>(
  { transaction, actorId }: CommandContext,
  collectionName: Name,
  id: string,
): Promise<ReadableRecords[Name]> {
  const record = await transaction.getRecord(getCollection(collectionName), id);
  if (!record?.memberIds.includes(actorId)) {
    throw new CommandError(
      'not_found',
      `${collectionName}/${id} does not exist for uid=${actorId}`,
    );
  }

  return record;
}

/** Loads a supervision that the caller may change. Without `expectedRole`, either member may. */
export async function loadActiveSupervision(
  context: CommandContext,
  supervisionId: string,
  expectedRole?: Role,
): Promise<Supervision> {
  const supervision = await loadMemberRecord(context, 'supervisions', supervisionId);

  const role = supervision.studentId === context.actorId ? 'student' : 'lecturer';
  assertRole(context.actorId, role, expectedRole);

  if (supervision.status !== 'active') {
    throw new CommandError(
      'supervision_inactive',
      `supervisionId=${supervisionId} has status=${supervision.status}, expected active`,
    );
  }

  return supervision;
}
