import type { Chapter } from '@/domain/chapters/chapter';
import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { applyReview, type Review } from '@/domain/reviews/review-state';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { retainFile } from '@/functions/src/files/stored-files';
import { buildReviewNotes } from '@/functions/src/reviews/build-review-notes';
import { createReviewEvents } from '@/functions/src/reviews/review-events';
import { loadReviewState, saveReviewState } from '@/functions/src/reviews/review-state-store';

function buildDecision(
  chapter: Chapter,
  { draftId, status, revisionDeadline }: ParsedInput<'submitReview'>,
  now: number,
): Review['decision'] {
  if (!status) {
    return null;
  }

  const newestDraftId = chapter.newestDraft?.id ?? null;
  if (draftId !== newestDraftId) {
    throw new CommandError(
      'version_conflict',
      `draftId=${draftId} is not the newest draft, expected ${newestDraftId}`,
    );
  }

  if (status === 'completed') {
    return { status, revisionDeadline: null, decidedAt: now };
  }

  if (!revisionDeadline || revisionDeadline <= now) {
    throw new CommandError(
      'time_in_past',
      `revisionDeadline=${revisionDeadline} is not after now=${now}`,
    );
  }

  return { status, revisionDeadline, decidedAt: now };
}

export async function submitReview(
  context: CommandContext,
  input: ParsedInput<'submitReview'>,
): Promise<void> {
  const state = await loadReviewState(context, input.chapterId);
  const { chapter } = state;
  const supervision = await loadActiveSupervision(context, chapter.supervisionId, 'lecturer');
  const decision = buildDecision(chapter, input, context.now);
  const newNotes = await buildReviewNotes(context, input);

  // A form saved on the phone can name a note that has since been resolved or deleted.
  const resolvedNoteIds = state.notes
    .map((note) => note.id)
    .filter((noteId) => input.resolvedNoteIds.includes(noteId));
  if (!decision && newNotes.length === 0 && resolvedNoteIds.length === 0) {
    return;
  }

  const review = { newNotes, resolvedNoteIds, decision };
  saveReviewState(context, state, applyReview(state, review));
  createReviewEvents(context, supervision, chapter, review);

  for (const { attachment } of newNotes) {
    if (attachment) {
      retainFile(context.transaction, attachment.storageKey);
    }
  }
}
