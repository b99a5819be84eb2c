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
import { assertRedemptionAllowed } from '@/functions/src/invites/redemption-rate-limit';
import { assertLinkAllowed } from '@/functions/src/supervisions/linking-limits';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

async function loadInvitingLecturer(
  { transaction, now }: CommandContext,
  code: string,
): Promise<User> {
  const invite =
    code.length === INVITE_CODE_LENGTH
      ? await transaction.getRecord(getCollection('inviteCodes'), code)
      : null;
  const lecturer =
    invite && (await transaction.getRecord(getCollection('users'), invite.lecturerId));

  if (!lecturer || !isInvitePending(invite, now)) {
    throw new CommandError('invalid_invite_code', `code=${code} is unknown, used or expired`);
  }

  return lecturer;
}

export async function redeemInviteCode(
  context: CommandContext,
  { code, thesisTitle }: ParsedInput<'redeemInviteCode'>,
): Promise<CommandResult<'redeemInviteCode'>> {
  const student = await loadCurrentUser(context, 'student');
  await assertRedemptionAllowed(context);
  const lecturer = await loadInvitingLecturer(context, code);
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
