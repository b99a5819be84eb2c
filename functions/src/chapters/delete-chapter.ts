import type { ParsedInput } from '@/domain/commands/command-definitions';
import { getChapterEventContent } from '@/functions/src/chapters/chapter-event-content';
import { listOrderedChapters, saveChapterOrder } from '@/functions/src/chapters/chapter-order';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { removeFile } from '@/functions/src/files/stored-files';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';
import { deleteDeadlineReminders } from '@/functions/src/reminders/deadline-reminders';

export async function deleteChapter(
  context: CommandContext,
  { chapterId }: ParsedInput<'deleteChapter'>,
): Promise<void> {
  const { transaction } = context;
  const chapter = await loadMemberRecord(context, 'chapters', chapterId);
  const [supervision, chapters, drafts, notes] = await waitForReads([
    loadActiveSupervision(context, chapter.supervisionId, 'student'),
    listOrderedChapters(transaction, chapter.supervisionId),
    transaction.listRecords(getCollection('drafts').where('chapterId', '==', chapterId)),
    transaction.listRecords(getCollection('notes').where('chapterId', '==', chapterId)),
  ]);

  transaction.deleteRecord(getCollection('chapters'), chapterId);
  deleteDeadlineReminders(context, chapterId);

  for (const draft of drafts) {
    transaction.deleteRecord(getCollection('drafts'), draft.id);
    removeFile(transaction, draft.storageKey);
  }

  for (const note of notes) {
    transaction.deleteRecord(getCollection('notes'), note.id);
    if (note.attachment) {
      removeFile(transaction, note.attachment.storageKey);
    }
  }

  const remainingChapters = chapters.filter(({ id }) => id !== chapterId);
  const remainingIds = remainingChapters.map(({ id }) => id);
  saveChapterOrder(transaction, remainingChapters, remainingIds);

  const content = getChapterEventContent('chapterDeleted', chapter);
  const reference = { refType: 'supervision', refId: supervision.id } as const;
  createActivityEvent(context, supervision, { ...content, ...reference, type: 'status' });

  if (chapter.newestDraft || chapter.lastDecision) {
    createNotification(context, supervision, {
      ...content,
      ...reference,
      type: 'status_change',
      userId: supervision.lecturerId,
    });
  }
}
