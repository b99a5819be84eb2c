import type { User } from '@/domain/accounts/user';
import type { ParsedInput } from '@/domain/commands/command-definitions';
import type { Supervision } from '@/domain/supervisions/supervision';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import {
  loadPendingMeetingReminders,
  rescheduleMeetingReminders,
} from '@/functions/src/reminders/meeting-reminders';
import { listOwnSupervisions } from '@/functions/src/supervisions/list-own-supervisions';

function getMemberFields({ role, fullName, idNumber }: User): Partial<Supervision> {
  return role === 'student'
    ? { studentName: fullName, studentIdNumber: idNumber }
    : { lecturerName: fullName, lecturerIdNumber: idNumber };
}

export async function updateProfile(
  context: CommandContext,
  input: ParsedInput<'updateProfile'>,
): Promise<void> {
  const { transaction } = context;
  const user = await loadCurrentUser(context);
  const updatedUser: User = {
    ...user,
    fullName: input.fullName ?? user.fullName,
    idNumber: input.idNumber ?? user.idNumber,
    locale: input.locale ?? user.locale,
    timeZone: input.timeZone ?? user.timeZone,
    reminderLeadMin: input.reminderLeadMin ?? user.reminderLeadMin,
  };

  const hasNewIdentity =
    updatedUser.fullName !== user.fullName || updatedUser.idNumber !== user.idNumber;
  const supervisions = hasNewIdentity ? await listOwnSupervisions(context) : [];

  const hasNewLeadTime = updatedUser.reminderLeadMin !== user.reminderLeadMin;
  const reminders = hasNewLeadTime ? await loadPendingMeetingReminders(context, user.id) : [];

  transaction.setRecord(getCollection('users'), updatedUser);
  for (const { id } of supervisions) {
    transaction.updateRecord(getCollection('supervisions'), id, getMemberFields(updatedUser));
  }
  rescheduleMeetingReminders(context, reminders, updatedUser.reminderLeadMin);
}
