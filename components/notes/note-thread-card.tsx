import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteNoteButton } from '@/components/notes/delete-note-button';
import { NoteContent } from '@/components/notes/note-content';
import { ReplyComposer } from '@/components/notes/reply-composer';
import { ReplyRow } from '@/components/notes/reply-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import type { NoteThread } from '@/lib/notes/note-threads';

interface NoteThreadCardProps {
  supervision: Supervision;
  thread: NoteThread;
}

export function NoteThreadCard({ supervision, thread }: NoteThreadCardProps): ReactNode {
  const { t } = useTranslation();
  const { note, replies } = thread;

  return (
    <Card>
      {note.deletedAt === null ? (
        <NoteContent supervision={supervision} note={note} />
      ) : (
        <Text color="foregroundMuted">{t('notes.deleted')}</Text>
      )}
      {replies.map((reply) => (
        <Fragment key={reply.id}>
          <Divider />
          <ReplyRow supervision={supervision} reply={reply} />
        </Fragment>
      ))}
      <ReplyComposer note={note} canSend={supervision.status === 'active'}>
        <DeleteNoteButton note={note} />
      </ReplyComposer>
    </Card>
  );
}
