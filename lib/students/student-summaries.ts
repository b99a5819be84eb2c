import type { Chapter } from '@/domain/chapters/chapter';
import type { Meeting } from '@/domain/meetings/meeting';
import type { Supervision, SupervisionRecord } from '@/domain/supervisions/supervision';
import { DAY_MS } from '@/domain/time';
import { isOverdue } from '@/lib/chapters/deadline-countdown';
import { findNextMeeting } from '@/lib/meetings/find-next-meeting';

export const INACTIVITY_THRESHOLD_DAYS = 14;

const NAME_COLLATOR = new Intl.Collator();

interface StudentRecords {
  supervisions: Supervision[];
  /** The chapters of the active supervisions. */
  chapters: Chapter[];
  meetings: Meeting[];
}

export interface StudentSummary extends Supervision {
  /** In order. Empty for an ended supervision, whose chapters load when it is opened. */
  chapters: Chapter[];
  nextMeeting: Meeting | undefined;
  unreviewedDraftCount: number;
  overdueRevisionCount: number;
  /** Whole days since the student's latest upload, message or booking. */
  inactiveDayCount: number;
}

function groupBySupervision<Item extends SupervisionRecord>(records: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();

  for (const record of records) {
    const group = groups.get(record.supervisionId) ?? [];
    group.push(record);
    groups.set(record.supervisionId, group);
  }

  return groups;
}

function countOverdueRevisions(chapters: Chapter[], now: number): number {
  return chapters.filter(({ revisionDeadline }) => isOverdue(revisionDeadline, now)).length;
}

/** Returns one summary per supervision, ordered by the student's name. */
export function summarizeStudents(records: StudentRecords, now: number): StudentSummary[] {
  const chaptersBySupervision = groupBySupervision(records.chapters);
  const meetingsBySupervision = groupBySupervision(records.meetings);

  const summaries = records.supervisions.map((supervision) => {
    const chapters = chaptersBySupervision.get(supervision.id) ?? [];
    const meetings = meetingsBySupervision.get(supervision.id) ?? [];

    return {
      ...supervision,
      chapters: chapters.sort((a, b) => a.order - b.order),
      nextMeeting: findNextMeeting(meetings, now),
      unreviewedDraftCount: chapters.filter((chapter) => chapter.unreviewedDraft).length,
      overdueRevisionCount: countOverdueRevisions(chapters, now),
      inactiveDayCount: Math.floor((now - supervision.lastStudentActivityAt) / DAY_MS),
    };
  });

  return summaries.sort((a, b) => NAME_COLLATOR.compare(a.studentName, b.studentName));
}

export function isStudentInactive({ inactiveDayCount }: StudentSummary): boolean {
  return inactiveDayCount >= INACTIVITY_THRESHOLD_DAYS;
}

export function isAtRisk(student: StudentSummary): boolean {
  return (
    student.status === 'active' && (student.overdueRevisionCount > 0 || isStudentInactive(student))
  );
}
