import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteThreadCard } from '@/components/notes/note-thread-card';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/contexts/session-context';
import type { Draft } from '@/domain/drafts/draft';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import { groupNoteThreads } from '@/lib/notes/note-threads';

interface DraftNotesProps {
  supervision: Supervision;
  draft: Draft;
}

export function DraftNotes({ supervision, draft }: DraftNotesProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { status, data: notes } = useSupervisionNotes(supervision.id);

  const threads = notes && groupNoteThreads(notes.filter((note) => note.draftId === draft.id));
  const emptyMessageKey = supervision.status === 'active' ? role : 'readOnly';

  return (
    <>
      <SectionHeading title={t('notes.title')} />
      {!threads && <QueryFallback status={status} skeleton={<SkeletonRows rowCount={2} />} />}
      {threads?.length === 0 && (
        <Placeholder
          icon="chatbox-ellipses-outline"
          title={t('notes.emptyTitle')}
          message={t(`notes.emptyMessage.${emptyMessageKey}`)}
        />
      )}
      {threads?.map((thread) => (
        <NoteThreadCard key={thread.note.id} supervision={supervision} thread={thread} />
      ))}
    </>
  );
}
