import { groupNoteThreads } from '@/lib/notes/note-threads';

it('groups replies under their notes, oldest first', () => {
  const firstNote = { id: 'first', parentNoteId: null, createdAt: 1 };
  const secondNote = { id: 'second', parentNoteId: null, createdAt: 2 };
  const question = { id: 'question', parentNoteId: 'first', createdAt: 3 };
  const answer = { id: 'answer', parentNoteId: 'first', createdAt: 4 };

  expect(groupNoteThreads([answer, secondNote, question, firstNote])).toEqual([
    { note: firstNote, replies: [question, answer] },
    { note: secondNote, replies: [] },
  ]);
});
