import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import { calculateEndAt } from '@/domain/meetings/meeting-overlap';
import { listFutureSlots, selectAvailableSlots } from '@/domain/office-hours/available-slots';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { queryMeetingsNear } from '@/functions/src/meetings/meeting-queries';

export async function listAvailableSlots(
  context: CommandContext,
  { supervisionId, excludedMeetingId }: ParsedInput<'listAvailableSlots'>,
): Promise<CommandResult<'listAvailableSlots'>> {
  const { transaction, now } = context;
  const supervision = await loadActiveSupervision(context, supervisionId, 'student');
  const { lecturerId, studentId, memberIds } = supervision;

  const officeHours = await transaction.getRecord(getCollection('officeHours'), lecturerId);
  const slots = officeHours ? listFutureSlots(officeHours, now) : [];

  const lastSlot = slots.at(-1);
  if (!lastSlot) {
    return { availableSlots: [] };
  }

  const searchEndAt = calculateEndAt(lastSlot);
  const meetings = await transaction.listRecords(
    queryMeetingsNear(now, searchEndAt).where('memberIds', 'array-contains-any', memberIds),
  );

  // Excluding a meeting of another supervision would reveal that meeting's time.
  const includedMeetings = meetings.filter(
    (meeting) => meeting.id !== excludedMeetingId || meeting.supervisionId !== supervisionId,
  );

  return { availableSlots: selectAvailableSlots(slots, includedMeetings, studentId) };
}
