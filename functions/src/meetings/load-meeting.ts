import type { Role } from '@/domain/accounts/user';
import type { Meeting } from '@/domain/meetings/meeting';
import type { Supervision } from '@/domain/supervisions/supervision';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';

/** Loads a meeting and its supervision, which must be active. */
export async function loadMeeting(
  context: CommandContext,
  meetingId: string,
  expectedRole: Role,
): Promise<{ meeting: Meeting; supervision: Supervision }> {
  const meeting = await loadMemberRecord(context, 'meetings', meetingId);
  const supervision = await loadActiveSupervision(context, meeting.supervisionId, expectedRole);

  return { meeting, supervision };
}
