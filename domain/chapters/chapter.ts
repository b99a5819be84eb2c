import type { Draft } from '@/domain/drafts/draft';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export const MAX_CHAPTER_COUNT = 50;
export const DECISION_STATUSES = ['needs_revision', 'completed'] as const;

export type ChapterStatus = 'not_started' | 'in_progress' | 'needs_revision' | 'completed';

export type DraftSummary = Pick<Draft, 'id' | 'version' | 'mimeType' | 'sizeBytes' | 'uploadedAt'>;

export interface Decision {
  status: (typeof DECISION_STATUSES)[number];
  /** The newest draft at the time of the decision, or null if the chapter had none. */
  draftId: string | null;
  draftVersion: number | null;
  revisionDeadline: number | null;
  decidedAt: number;
}

export interface Chapter extends SupervisionRecord {
  title: string;
  /** The zero-based index among the supervision's chapters, without gaps. */
  order: number;
  status: ChapterStatus;
  revisionDeadline: number | null;
  /** True while the supervision is active. */
  isActive: boolean;
  nextDraftVersion: number;
  newestDraft: DraftSummary | null;
  /** `newestDraft` while it has had no decision. */
  unreviewedDraft: DraftSummary | null;
  lastDecision: Decision | null;
  /** The draft versions that have had a decision. */
  decidedVersions: number[];
  /** Revision notes that the student has yet to fix. */
  openNoteCount: number;
  /** Revision notes that the lecturer has yet to check against a newer version. */
  pendingNoteCount: number;
  updatedAt: number;
}
