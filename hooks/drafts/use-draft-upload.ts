import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { Chapter } from '@/domain/chapters/chapter';
import type { DraftUpload } from '@/lib/drafts/draft-upload';
import { DraftUploadStore } from '@/lib/drafts/draft-upload-store';

export function useDraftUploadStore(): DraftUploadStore {
  const { uid } = useSession();
  const queryClient = useQueryClient();
  const services = useServices();

  return new DraftUploadStore(uid, queryClient, services);
}

/** The unfinished upload of `chapter`, if it has one. */
export function useDraftUpload({ id: chapterId, newestDraft }: Chapter): DraftUpload | null {
  const store = useDraftUploadStore();
  const { data: upload = null } = useQuery<DraftUpload | null>({
    queryKey: store.getQueryKey(chapterId),
    queryFn: () => store.loadInterruptedUpload(chapterId),
    networkMode: 'always',
  });

  // The chapter's listener delivers the Draft even if the response to createDraft is lost.
  const isStored = upload !== null && upload.draftId === newestDraft?.id;

  useEffect(() => {
    if (isStored) {
      store.clearUpload(chapterId, upload.draftId);
    }
  }, [chapterId, isStored, store, upload]);

  return isStored ? null : upload;
}
