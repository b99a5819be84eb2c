import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/accounts/user';
import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { INVITE_CODE_LENGTH, isInvitePending } from '@/domain/invites/invite-code';
import {
  DEFAULT_REQUIRED_LOG_ENTRY_COUNT,
  type Supervision,
} from '@/domain/supervisions/supervision';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import {
  assertBelowRateLimit,
  loadRecentFailures,
  recordFailedRedemption,
} from '@/functions/src/invites/redemption-rate-limit';
import { assertLinkAllowed } from '@/functions/src/supervisions/linking-limits';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

/** Returns null if `code` is unknown, used or expired. */
async function findInvitingLecturer(
  { transaction, now }: CommandContext,
  code: string,
): Promise<User | null> {
  const invite =
    code.length === INVITE_CODE_LENGTH
      ? await transaction.getRecord(getCollection('inviteCodes'), code)
      : null;

  return invite && isInvitePending(invite, now)
    ? transaction.getRecord(getCollection('users'), invite.lecturerId)
    : null;
}

export async function redeemInviteCode(
  context: CommandContext,
  { code, thesisTitle }: ParsedInput<'redeemInviteCode'>,
): Promise<CommandResult<'redeemInviteCode'> | CommandError> {
  const student = await loadCurrentUser(context, 'student');
  const recentFailures = await loadRecentFailures(context);
  assertBelowRateLimit(student.id, recentFailures.length);

  const lecturer = await findInvitingLecturer(context, code);
  if (!lecturer) {
    recordFailedRedemption(context, recentFailures);
    // A thrown error would roll the recorded failure back.
    return new CommandError('invalid_invite_code', `code=${code} is unknown, used or expired`);
  }

  await assertLinkAllowed(context.transaction, student.id, lecturer.id);

  const supervision: Supervision = {
    id: randomUUID(),
    memberIds: [student.id, lecturer.id],
    studentId: student.id,
    studentName: student.fullName,
    studentIdNumber: student.idNumber,
    lecturerId: lecturer.id,
    lecturerName: lecturer.fullName,
    lecturerIdNumber: lecturer.idNumber,
    deletedMemberIds: [],
    thesisTitle,
    status: 'active',
    requiredLogEntryCount: DEFAULT_REQUIRED_LOG_ENTRY_COUNT,
    lastMessage: null,
    lastStudentActivityAt: context.now,
    createdAt: context.now,
  };
  context.transaction.setRecord(getCollection('supervisions'), supervision);
  context.transaction.updateRecord(getCollection('inviteCodes'), code, { usedBy: student.id });
  recordSupervisionChange(context, supervision, 'supervisionStarted');

  return { supervisionId: supervision.id };
}
