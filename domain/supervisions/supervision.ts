export const DEFAULT_REQUIRED_LOG_ENTRY_COUNT = 8;

/** Per student: a first and a second supervisor. */
export const MAX_ACTIVE_SUPERVISION_COUNT = 2;

export const SUPERVISION_STATUSES = ['active', 'completed', 'archived'] as const;

export type SupervisionStatus = (typeof SUPERVISION_STATUSES)[number];

export interface Supervision {
  id: string;
  /** `[studentId, lecturerId]`. */
  memberIds: string[];
  studentId: string;
  studentName: string;
  studentIdNumber: string;
  lecturerId: string;
  lecturerName: string;
  lecturerIdNumber: string;
  /** The members whose accounts have been deleted. */
  deletedMemberIds: string[];
  thesisTitle: string;
  status: SupervisionStatus;
  requiredLogEntryCount: number;
  lastMessage: { id: string; senderId: string; excerpt: string; sentAt: number } | null;
  /** The student's latest upload, message or booking; initially `createdAt`. */
  lastStudentActivityAt: number;
  createdAt: number;
}

/** A record that belongs to one supervision and is readable by its two members. */
export interface SupervisionRecord {
  id: string;
  supervisionId: string;
  memberIds: string[];
}

export function getCounterpartId(supervision: Supervision, memberId: string): string {
  return memberId === supervision.studentId ? supervision.lecturerId : supervision.studentId;
}

export function getMemberName(supervision: Supervision, memberId: string): string {
  return memberId === supervision.studentId ? supervision.studentName : supervision.lecturerName;
}
