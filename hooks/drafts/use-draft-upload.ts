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

function isUploadObsolete(upload: DraftUpload, { newestDraft, isActive }: Chapter): boolean {
  // The chapter's listener delivers the Draft even if the response to createDraft is lost.
  if (upload.draftId === newestDraft?.id) {
    return true;
  }

  // An ended supervision offers no retry. A running upload is left to report its failure.
  return !isActive && upload.status !== 'running';
}

/** The unfinished upload of `chapter`, if it has one. */
export function useDraftUpload(chapter: Chapter): DraftUpload | null {
  const store = useDraftUploadStore();
  const { data: upload = null } = useQuery<DraftUpload | null>({
    queryKey: store.getQueryKey(chapter),
    queryFn: () => store.loadInterruptedUpload(chapter),
    networkMode: 'always',
  });

  const isObsolete = upload !== null && isUploadObsolete(upload, chapter);

  useEffect(() => {
    if (isObsolete) {
      store.clearUpload(chapter, upload.draftId);
    }
  }, [chapter, isObsolete, store, upload]);

  return isObsolete ? null : upload;
}
