import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { useSession } from '@/contexts/session-context';
import type { Note } from '@/domain/reviews/note';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { signalSuccess } from '@/lib/feedback';

/** Renders nothing for a tombstone or for another author's note. */
export function DeleteNoteButton({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { uid } = useSession();
  const requestConfirmation = useConfirmation();
  const deleteNote = useCommand('deleteNote');
  const keyPrefix = note.parentNoteId === null ? 'notes.deleteNote' : 'notes.deleteReply';

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await deleteNote({ noteId: note.id });
      signalSuccess();
    }
  });

  if (note.authorId !== uid || note.deletedAt !== null) {
    return null;
  }

  return (
    <IconAction
      icon="trash-outline"
      label={t(`${keyPrefix}.label`)}
      color="foregroundMuted"
      isBusy={deletion.isPending}
      onPress={deletion.runAction}
    />
  );
}
