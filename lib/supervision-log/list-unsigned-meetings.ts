import type { Meeting } from '@/domain/meetings/meeting';
import { isMeetingDone } from '@/domain/meetings/meeting-transitions';
import type { LogEntry } from '@/domain/supervision-log/log-entry';

/** Returns the done meetings that have no entry in `logEntries`, newest first. */
export function listUnsignedMeetings(meetings: Meeting[], logEntries: LogEntry[]): Meeting[] {
  // Offline, either list can be the older copy, so a meeting must be unsigned in both.
  const signedMeetingIds = new Set(logEntries.map(({ meetingId }) => meetingId));

  return meetings
    .filter(isMeetingDone)
    .filter(({ id, logEntryId }) => logEntryId === null && !signedMeetingIds.has(id))
    .sort((a, b) => b.startAt - a.startAt);
}
