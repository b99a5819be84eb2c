import type { StoredFile } from '@/domain/files/file-store';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export type NoteAttachment = StoredFile;

export interface Note extends SupervisionRecord {
  chapterId: string;
  draftId: string;
  authorId: string;
  body: string;
  isRevisionRequest: boolean;
  /** True for an unresolved revision request when a newer version awaits review. */
  pendingReview: boolean;
  resolved: boolean;
  pageNumber: number | null;
  /** Set on a reply. */
  parentNoteId: string | null;
  attachment: NoteAttachment | null;
  createdAt: number;
}
