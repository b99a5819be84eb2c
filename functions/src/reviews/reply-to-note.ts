import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@/domain/commands/command-definitions';
import { NOTE_DEFAULTS, type Note } from '@/domain/reviews/note';
import { getCounterpartId } from '@/domain/supervisions/supervision';
import { getDraftEventContent } from '@/functions/src/chapters/chapter-event-content';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';

export async function replyToNote(
  context: CommandContext,
  { noteId, body }: ParsedInput<'replyToNote'>,
): Promise<void> {
  const note = await loadMemberRecord(context, 'notes', noteId);
  const [supervision, chapter] = await waitForReads([
    loadActiveSupervision(context, note.supervisionId),
    loadMemberRecord(context, 'chapters', note.chapterId),
  ]);

  const reply: Note = {
    ...note,
    ...NOTE_DEFAULTS,
    id: randomUUID(),
    authorId: context.actorId,
    body,
    parentNoteId: note.parentNoteId ?? note.id,
    createdAt: context.now,
  };
  context.transaction.setRecord(getCollection('notes'), reply);

  const content = getDraftEventContent('replyAdded', chapter, reply);
  createActivityEvent(context, supervision, {
    ...content,
    type: 'note',
    quotedText: body,
    noteId: reply.id,
  });
  createNotification(context, supervision, {
    ...content,
    type: 'new_note',
    userId: getCounterpartId(supervision, context.actorId),
  });
}
