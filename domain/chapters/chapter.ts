import type { Draft } from '@/domain/drafts/draft';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export type ChapterStatus = 'not_started' | 'in_progress' | 'needs_revision' | 'completed';

export type DraftSummary = Pick<Draft, 'id' | 'version' | 'mimeType' | 'sizeBytes' | 'uploadedAt'>;

export interface Decision {
  status: 'needs_revision' | 'completed';
  /** The newest draft at the time of the decision, or null if the chapter had none. */
  draftId: string | null;
  revisionDeadline: number | null;
  decidedAt: number;
}

export interface Chapter extends SupervisionRecord {
  title: string;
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
  updatedAt: number;
}
