import { CommandError } from '@/domain/commands/command-error';
import { getMemberName, type Supervision } from '@/domain/supervisions/supervision';
import { MINUTE_MS } from '@/domain/time';
import { deleteAuthAccount } from '@/functions/src/accounts/auth-account';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { deleteMatchingRecords } from '@/functions/src/database/delete-matching-records';
import { endSupervision, loadActiveRecords } from '@/functions/src/supervisions/end-supervision';
import { listOwnSupervisions } from '@/functions/src/supervisions/list-own-supervisions';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function assertRecentSignIn({ caller, now }: CommandContext): void {
  const signInAgeMs = now - caller.authenticatedAt;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw new CommandError(
      'forbidden',
      `uid=${caller.uid} has signInAgeMs=${signInAgeMs}, expected at most ${MAX_SIGN_IN_AGE_MS}`,
    );
  }
}

function recordMemberDeletion(
  { transaction, actorId }: CommandContext,
  supervision: Supervision,
): void {
  const supervisions = getCollection('supervisions');
  const deletedMemberIds = [...new Set([...supervision.deletedMemberIds, actorId])];

  if (deletedMemberIds.length === supervision.memberIds.length) {
    // A trigger on this deletion calls deleteSupervisionRecords.
    transaction.deleteRecord(supervisions, supervision.id);
  } else {
    transaction.updateRecord(supervisions, supervision.id, { deletedMemberIds });
  }
}

/** Requires no profile, so that a retry can complete a deletion that stopped after the commit. */
export async function deleteAccount(context: CommandContext): Promise<void> {
  const { transaction, actorId } = context;
  assertRecentSignIn(context);

  const invites = await transaction.listRecords(
    getCollection('inviteCodes').where('lecturerId', '==', actorId),
  );
  const supervisions = await listOwnSupervisions(context);
  const activeRecordSets = await Promise.all(
    supervisions
      .filter((supervision) => supervision.status === 'active')
      .map((supervision) => loadActiveRecords(context, supervision)),
  );

  for (const activeRecords of activeRecordSets) {
    endSupervision(context, activeRecords, 'archived');
    recordSupervisionChange(context, activeRecords.supervision, 'memberAccountDeleted', {
      memberName: getMemberName(activeRecords.supervision, actorId),
    });
  }

  for (const supervision of supervisions) {
    recordMemberDeletion(context, supervision);
  }

  for (const invite of invites) {
    transaction.deleteRecord(getCollection('inviteCodes'), invite.id);
  }
  transaction.deleteRecord(getCollection('officeHours'), actorId);
  transaction.deleteRecord(getCollection('users'), actorId);
}

/** The Auth account is deleted last, because its owner must be able to sign in to retry. */
export async function completeAccountDeletion(uid: string): Promise<void> {
  await deleteMatchingRecords(getCollection('notifications').where('userId', '==', uid));
  await deleteAuthAccount(uid);
}
