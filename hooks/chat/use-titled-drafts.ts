import type { Draft } from '@/domain/drafts/draft';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useSupervisionDrafts } from '@/hooks/drafts/use-supervision-drafts';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { combineQueryStates, mapQueryState, type QueryState } from '@/lib/cache/live-query';

type SupervisionKey = Pick<Supervision, 'id' | 'status'>;

export interface TitledDraft extends Draft {
  chapterTitle: string;
}

/** The drafts of `supervision`, newest first. */
export function useTitledDrafts(supervision: SupervisionKey): QueryState<TitledDraft[]> {
  const state = combineQueryStates({
    chapters: useChapters(supervision),
    drafts: useSupervisionDrafts(supervision.id),
  });

  return mapQueryState(state, ({ chapters, drafts }) =>
    chapters
      .flatMap((chapter) =>
        drafts
          .filter(({ chapterId }) => chapterId === chapter.id)
          .map((draft) => ({ ...draft, chapterTitle: chapter.title })),
      )
      .sort((a, b) => b.uploadedAt - a.uploadedAt),
  );
}

/** The data is null if the draft does not exist. */
export function useReferencedDraft(
  supervision: SupervisionKey,
  draftId: string | null,
): QueryState<TitledDraft | null> {
  const syncStatus = useSyncStatus();
  const state = mapQueryState(
    useTitledDrafts(supervision),
    (drafts) => drafts.find(({ id }) => id === draftId) ?? null,
  );

  return state.data === null && syncStatus !== 'ready' ? { status: syncStatus } : state;
}
