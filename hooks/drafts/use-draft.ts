import type { Chapter } from '@/domain/chapters/chapter';
import type { Draft } from '@/domain/drafts/draft';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useSupervisionDrafts } from '@/hooks/drafts/use-supervision-drafts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsDeleting } from '@/hooks/use-screen-record-deletion';
import { combineQueryStates, type QueryState } from '@/lib/cache/live-query';

/** The data is null if `supervision` has no draft with this id. */
export function useDraft(
  supervision: Supervision,
  draftId: string,
): QueryState<{ draft: Draft; chapter: Chapter } | null> {
  const isOnline = useIsOnline();
  const isDeleting = useIsDeleting(draftId);
  const state = combineQueryStates({
    drafts: useSupervisionDrafts(supervision.id),
    chapters: useChapters(supervision),
  });

  if (state.status !== 'ready') {
    return state;
  }

  const { drafts, chapters } = state.data;
  const draft = drafts.find(({ id }) => id === draftId);
  const chapter = chapters.find(({ id }) => id === draft?.chapterId);
  if (draft && chapter) {
    return { status: 'ready', data: { draft, chapter } };
  }

  // The chapters are always live, but the phone's copy of the drafts can predate this draft.
  const isCacheStale = chapters.some(({ newestDraft }) => newestDraft?.id === draftId);
  if (isCacheStale || isDeleting) {
    return { status: isOnline ? 'loading' : 'offline' };
  }

  return { status: 'ready', data: null };
}
