import { CommandError } from '@/domain/commands/command-error';
import type { Supervision } from '@/domain/supervisions/supervision';
import { listOrderedChapters } from '@/functions/src/chapters/chapter-order';
import { loadCurrentUser, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { scheduleDeadlineReminders } from '@/functions/src/reminders/deadline-reminders';
import { assertLinkAllowed } from '@/functions/src/supervisions/linking-limits';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

function assertReactivationAllowed({ id, status, deletedMemberIds }: Supervision): void {
  if (status === 'active') {
    throw new CommandError('invalid_state', `supervisionId=${id} already has status=active`);
  }

  if (deletedMemberIds.length > 0) {
    throw new CommandError(
      'invalid_state',
      `supervisionId=${id} has deletedMemberIds=${deletedMemberIds.join()}, expected none`,
    );
  }
}

export async function reactivateSupervision(
  context: CommandContext,
  supervisionId: string,
): Promise<void> {
  const { transaction } = context;
  const supervision = await loadMemberRecord(context, 'supervisions', supervisionId);
  const lecturer = await loadCurrentUser(context, 'lecturer');
  const chapters = await listOrderedChapters(transaction, supervisionId);

  assertReactivationAllowed(supervision);
  await assertLinkAllowed(transaction, supervision.studentId, lecturer.id);

  transaction.updateRecord(getCollection('supervisions'), supervisionId, { status: 'active' });
  for (const chapter of chapters) {
    transaction.updateRecord(getCollection('chapters'), chapter.id, { isActive: true });
    scheduleDeadlineReminders(context, chapter);
  }
  recordSupervisionChange(context, supervision, 'supervisionReactivated');
}
