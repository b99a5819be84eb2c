import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { getCollection } from '@/functions/src/database/collections';
import type { WriteContext } from '@/functions/src/database/record-transaction';

export async function loadMeetingLogEntry(
  { transaction }: WriteContext,
  meetingId: string,
): Promise<LogEntry | null> {
  const [logEntry] = await transaction.listRecords(
    getCollection('logEntries').where('meetingId', '==', meetingId),
  );
  return logEntry ?? null;
}
