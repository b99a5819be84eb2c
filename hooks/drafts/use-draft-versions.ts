import type { Chapter } from '@/domain/chapters/chapter';
import { useSupervisionDrafts } from '@/hooks/drafts/use-supervision-drafts';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import { useIsOnline } from '@/hooks/use-is-online';
import { combineQueryStates, type QueryState } from '@/lib/cache/live-query';
import { listDraftVersions, type DraftVersion } from '@/lib/drafts/draft-versions';

export function useDraftVersions(chapter: Chapter): QueryState<DraftVersion[]> {
  const isOnline = useIsOnline();
  const state = combineQueryStates({
    drafts: useSupervisionDrafts(chapter.supervisionId),
    notes: useSupervisionNotes(chapter.supervisionId),
  });

  if (!chapter.newestDraft) {
    return { status: 'ready', data: [] };
  }
  if (state.status !== 'ready') {
    return state;
  }

  const versions = listDraftVersions(chapter.id, state.data.drafts, state.data.notes);

  // The chapter has a draft, so an empty list is a cached copy that predates it.
  if (versions.length === 0) {
    return { status: isOnline ? 'loading' : 'offline' };
  }

  return { status: 'ready', data: versions };
}
