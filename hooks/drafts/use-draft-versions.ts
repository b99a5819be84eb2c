import type { Chapter } from '@/domain/chapters/chapter';
import { useSupervisionDrafts } from '@/hooks/drafts/use-supervision-drafts';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import { combineQueryStates, mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { listDraftVersions, type DraftVersion } from '@/lib/drafts/draft-versions';

export function useDraftVersions(chapter: Chapter): QueryState<DraftVersion[]> {
  const state = combineQueryStates({
    drafts: useSupervisionDrafts(chapter.supervisionId),
    notes: useSupervisionNotes(chapter.supervisionId),
  });

  if (!chapter.newestDraft) {
    return { status: 'ready', data: [] };
  }

  return mapQueryState(state, ({ drafts, notes }) => listDraftVersions(chapter.id, drafts, notes));
}
