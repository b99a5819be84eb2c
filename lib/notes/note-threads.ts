import type { Note } from '@/domain/reviews/note';

export interface NoteThread {
  note: Note;
  replies: Note[];
}

/** Returns one thread for each note that is not a reply. Threads and replies are oldest first. */
export function groupNoteThreads(notes: Note[]): NoteThread[] {
  const sortedNotes = [...notes].sort((left, right) => left.createdAt - right.createdAt);

  return sortedNotes
    .filter((note) => note.parentNoteId === null)
    .map((note) => ({
      note,
      replies: sortedNotes.filter((reply) => reply.parentNoteId === note.id),
    }));
}
