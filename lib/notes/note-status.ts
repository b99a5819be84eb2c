import type { Note } from '@/domain/reviews/note';

export type NoteStatus = 'comment' | 'open' | 'pendingReview' | 'resolved';

export function getNoteStatus({ isRevisionRequest, resolved, pendingReview }: Note): NoteStatus {
  if (!isRevisionRequest) {
    return 'comment';
  }
  if (resolved) {
    return 'resolved';
  }

  return pendingReview ? 'pendingReview' : 'open';
}
