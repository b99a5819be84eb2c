import type { Chapter } from '@/domain/chapters/chapter';
import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { applyDraftDeletion } from '@/domain/reviews/review-state';
import { getChapterEventContent } from '@/functions/src/chapters/chapter-event-content';
import { loadActiveSupervision, loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { waitForReads } from '@/functions/src/database/wait-for-reads';
import { removeFile } from '@/functions/src/files/stored-files';
import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { createNotification } from '@/functions/src/notifications/create-notification';
import { loadReviewState, saveReviewState } from '@/functions/src/reviews/review-state-store';
import type { EventKey } from '@/locales/keys';

/** Returns null unless the deletion ended or restored a decision. */
function getStatusEventKey(previous: Chapter, next: Chapter): EventKey | null {
  if (next.status === previous.status) {
    return null;
  }

  if (previous.status === 'completed') {
    return 'chapterReopened';
  }

  return next.status === next.lastDecision?.status ? 'decisionRestored' : null;
}

export async function deleteDraft(
  context: CommandContext,
  { draftId }: ParsedInput<'deleteDraft'>,
): Promise<void> {
  const { transaction } = context;
  const draft = await loadMemberRecord(context, 'drafts', draftId);
  const [supervision, state, drafts, notes] = await waitForReads([
    loadActiveSupervision(context, draft.supervisionId, 'student'),
    loadReviewState(context, draft.chapterId),
    transaction.listRecords(getCollection('drafts').where('chapterId', '==', draft.chapterId)),
    transaction.listRecords(getCollection('notes').where('draftId', '==', draftId)),
  ]);
  const { chapter } = state;

  if (notes.length > 0) {
    throw new CommandError(
      'draft_has_notes',
      `draftId=${draftId} has noteCount=${notes.length}, expected 0`,
    );
  }

  const remainingDrafts = drafts.filter(({ id }) => id !== draftId);
  const nextState = applyDraftDeletion(state, remainingDrafts);
  transaction.deleteRecord(getCollection('drafts'), draftId);
  removeFile(transaction, draft.storageKey);
  saveReviewState(context, state, nextState);

  const content = getChapterEventContent('draftDeleted', chapter, { version: draft.version });
  createActivityEvent(context, supervision, { ...content, type: 'draft' });

  const statusEventKey = getStatusEventKey(chapter, nextState.chapter);
  if (statusEventKey) {
    createActivityEvent(context, supervision, {
      ...getChapterEventContent(statusEventKey, chapter),
      type: 'status',
    });
    createNotification(context, supervision, {
      ...content,
      type: 'status_change',
      userId: supervision.lecturerId,
    });
  }
}
