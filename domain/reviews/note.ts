import type { StoredFile } from '@/domain/files/file-store';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export const NOTE_DEFAULTS = {
  isRevisionRequest: false,
  pendingReview: false,
  resolved: false,
  pageNumber: null,
  parentNoteId: null,
  attachment: null,
  deletedAt: null,
} satisfies Partial<Note>;

export type NoteAttachment = StoredFile;

export interface Note extends SupervisionRecord {
  chapterId: string;
  draftId: string;
  draftVersion: number;
  authorId: string;
  body: string;
  isRevisionRequest: boolean;
  /** True for an unresolved revision request when a newer version awaits review. */
  pendingReview: boolean;
  resolved: boolean;
  pageNumber: number | null;
  /** Set on a reply, to the first note of its thread. */
  parentNoteId: string | null;
  attachment: NoteAttachment | null;
  createdAt: number;
  /** Set on a tombstone: a deleted note that remains, without content, as its replies' parent. */
  deletedAt: number | null;
}

export function isUnresolvedRevisionNote(note: Note): boolean {
  return note.isRevisionRequest && !note.resolved;
}

export function createTombstone(note: Note, now: number): Note {
  return { ...note, ...NOTE_DEFAULTS, body: '', deletedAt: now };
}
