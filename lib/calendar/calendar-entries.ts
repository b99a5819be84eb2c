import type { Chapter } from '@/domain/chapters/chapter';
import type { Meeting } from '@/domain/meetings/meeting';
import { formatDayKey } from '@/lib/calendar/day-key';
import { filterByDisplayStatus } from '@/lib/meetings/display-status';

const MAX_DOT_COUNT = 3;

const MEETING_ENTRY_TYPES = ['approved', 'requested', 'done'] as const;

export const ENTRY_TYPES = [...MEETING_ENTRY_TYPES, 'deadline'] as const;

export type MeetingEntryType = (typeof MEETING_ENTRY_TYPES)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];

export type CalendarEntry =
  | { type: MeetingEntryType; at: number; record: Meeting }
  | { type: 'deadline'; at: number; record: Chapter };

/** Maps a day key to that day's entries, earliest first. */
export type EntriesByDay = Map<string, CalendarEntry[]>;

export function groupEntriesByDay(
  meetings: Meeting[],
  chapters: Chapter[],
  now: number,
): EntriesByDay {
  const entries: CalendarEntry[] = [];
  for (const type of MEETING_ENTRY_TYPES) {
    for (const meeting of filterByDisplayStatus(meetings, [type], now)) {
      entries.push({ type, at: meeting.startAt, record: meeting });
    }
  }
  for (const chapter of chapters) {
    if (chapter.status === 'needs_revision' && chapter.revisionDeadline !== null) {
      entries.push({ type: 'deadline', at: chapter.revisionDeadline, record: chapter });
    }
  }

  const entriesByDay: EntriesByDay = new Map();
  for (const entry of entries.sort((a, b) => a.at - b.at)) {
    const dayKey = formatDayKey(entry.at);
    entriesByDay.set(dayKey, [...(entriesByDay.get(dayKey) ?? []), entry]);
  }
  return entriesByDay;
}

export function getDayEntries(entriesByDay: EntriesByDay, day: number): CalendarEntry[] {
  return entriesByDay.get(formatDayKey(day)) ?? [];
}

/** One dot for each type, then one for each further entry up to `MAX_DOT_COUNT` in all. */
export function selectDotTypes(entries: CalendarEntry[]): EntryType[] {
  const types = entries.map(({ type }) => type);
  const distinctTypes = [...new Set(types)];
  const repeatedTypes = types.filter((type, index) => types.indexOf(type) !== index);

  const dotCount = Math.max(MAX_DOT_COUNT, distinctTypes.length);
  return [...distinctTypes, ...repeatedTypes].slice(0, dotCount);
}
