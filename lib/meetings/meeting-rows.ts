import { isSameDay } from 'date-fns/isSameDay';

import type { Meeting } from '@/domain/meetings/meeting';
import { formatDayKey } from '@/lib/calendar/day-key';
import { filterByDisplayStatus } from '@/lib/meetings/display-status';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';

type SectionName = 'declined' | 'requests' | 'unsigned' | 'others';
type MeetingRowType = 'request' | 'agenda' | 'past';

export type MeetingListRow =
  | { type: 'section'; id: SectionName }
  | { type: 'day'; id: string; day: number }
  | { type: MeetingRowType; id: string; meeting: Meeting };

interface PastMeetingSources {
  /** The pages that have loaded, newest first. */
  closedMeetings: Meeting[];
  hasOlderPages: boolean;
  openMeetings: Meeting[];
  unsignedMeetings: Meeting[];
}

function createMeetingRow(type: MeetingRowType, meeting: Meeting): MeetingListRow {
  return { type, id: meeting.id, meeting };
}

function createSection(name: SectionName, rows: MeetingListRow[]): MeetingListRow[] {
  return rows.length === 0 ? [] : [{ type: 'section', id: name }, ...rows];
}

/** Declined future meetings, requests, then the approved meetings under a heading for each day. */
export function buildUpcomingRows(meetings: Meeting[], now: number): MeetingListRow[] {
  const declinedRows = filterByDisplayStatus(meetings, ['declined'], now)
    .filter(({ startAt }) => startAt > now)
    .map((meeting) => createMeetingRow('past', meeting));
  const requestRows = filterByDisplayStatus(meetings, ['requested'], now).map((meeting) =>
    createMeetingRow('request', meeting),
  );
  const rows = [
    ...createSection('declined', declinedRows),
    ...createSection('requests', requestRows),
  ];

  const approvedMeetings = filterByDisplayStatus(meetings, ['approved'], now);
  for (const [index, meeting] of approvedMeetings.entries()) {
    const previousMeeting = approvedMeetings[index - 1];
    if (!previousMeeting || !isSameDay(previousMeeting.startAt, meeting.startAt)) {
      rows.push({ type: 'day', id: formatDayKey(meeting.startAt), day: meeting.startAt });
    }
    rows.push(createMeetingRow('agenda', meeting));
  }

  return rows;
}

/** `unsignedMeetings` first, then every other meeting that is not upcoming, newest first. */
export function buildPastRows(
  { closedMeetings, hasOlderPages, openMeetings, unsignedMeetings }: PastMeetingSources,
  now: number,
): MeetingListRow[] {
  // An unanswered request waits for its page, so that loading a page only appends rows.
  const minStartAt = hasOlderPages ? (closedMeetings.at(-1)?.startAt ?? 0) : 0;
  const unsignedIds = new Set(unsignedMeetings.map(({ id }) => id));

  const otherRows = filterByDisplayStatus(
    mergeMeetings(closedMeetings, openMeetings),
    ['done', 'declined', 'cancelled', 'unanswered'],
    now,
  )
    .filter(({ id, startAt }) => startAt >= minStartAt && !unsignedIds.has(id))
    .reverse()
    .map((meeting) => createMeetingRow('past', meeting));

  if (unsignedMeetings.length === 0) {
    return otherRows;
  }

  const unsignedRows = unsignedMeetings.map((meeting) => createMeetingRow('past', meeting));
  return [...createSection('unsigned', unsignedRows), ...createSection('others', otherRows)];
}
