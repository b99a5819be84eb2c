import type { Draft } from '@/domain/drafts/draft';
import type { Note } from '@/domain/reviews/note';
import { groupNoteThreads, type NoteThread } from '@/lib/notes/note-threads';

export interface DraftVersion {
  draft: Draft;
  threads: NoteThread[];
}

/** Returns the drafts of one chapter, newest first, each with its note threads. */
export function listDraftVersions(
  chapterId: string,
  drafts: Draft[],
  notes: Note[],
): DraftVersion[] {
  return drafts
    .filter((draft) => draft.chapterId === chapterId)
    .sort((left, right) => right.version - left.version)
    .map((draft) => ({
      draft,
      threads: groupNoteThreads(notes.filter((note) => note.draftId === draft.id)),
    }));
}
