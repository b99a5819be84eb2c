import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import type { Draft } from '@/domain/drafts/draft';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { applyUpload } from '@/domain/reviews/review-state';
import {
  getChapterEventContent,
  getDraftEventContent,
} from '@/functions/src/chapters/chapter-event-content';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { assertUnusedIds } from '@/functions/src/drafts/assert-unused-ids';
import { loadUploadedFile } from '@/functions/src/drafts/load-uploaded-file';
import { retainFile } from '@/functions/src/files/stored-files';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';
import { loadReviewState, saveReviewState } from '@/functions/src/reviews/review-state-store';

export async function createDraft(
  context: CommandContext,
  { chapterId, draftId, ...uploadedFile }: ParsedInput<'createDraft'>,
): Promise<CommandResult<'createDraft'>> {
  const { transaction, actorId, now } = context;
  const state = await loadReviewState(context, chapterId);
  const { chapter } = state;

  const storageKey = getDraftStorageKey(chapter.supervisionId, draftId);
  const [supervision, , file] = await waitForReads([
    loadActiveSupervision(context, chapter.supervisionId, 'student'),
    assertUnusedIds(transaction, 'drafts', [draftId]),
    loadUploadedFile(transaction, storageKey, uploadedFile),
  ]);

  const draft: Draft = {
    ...file,
    id: draftId,
    supervisionId: supervision.id,
    memberIds: supervision.memberIds,
    chapterId,
    version: chapter.nextDraftVersion,
    uploadedBy: actorId,
    uploadedAt: now,
  };
  transaction.setRecord(getCollection('drafts'), draft);
  retainFile(transaction, storageKey);
  saveReviewState(context, state, applyUpload(state, draft));
  transaction.updateRecord(getCollection('supervisions'), supervision.id, {
    lastStudentActivityAt: now,
  });

  const content = getDraftEventContent('draftUploaded', chapter, {
    draftId,
    draftVersion: draft.version,
  });
  createActivityEvent(context, supervision, { ...content, type: 'draft' });
  createNotification(context, supervision, {
    ...content,
    type: 'new_draft',
    userId: supervision.lecturerId,
  });

  if (chapter.status === 'completed') {
    createActivityEvent(context, supervision, {
      ...getChapterEventContent('chapterReopened', chapter),
      type: 'status',
    });
  }

  return { version: draft.version };
}
