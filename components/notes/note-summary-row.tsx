import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTE_STATUS_STYLES } from '@/components/notes/note-status-styles';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Note } from '@/domain/reviews/note';
import { joinMetadata } from '@/lib/format-text';
import { getNoteStatus } from '@/lib/notes/note-status';

interface NoteSummaryRowProps {
  note: Note;
  replyCount: number;
}

/** Contains no control, so it can be part of a pressable card. */
export function NoteSummaryRow({ note, replyCount }: NoteSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const { body, pageNumber, attachment } = note;
  const isDeleted = note.deletedAt !== null;
  const status = getNoteStatus(note);
  const { icon, variant } = NOTE_STATUS_STYLES[status];

  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} color={variant} />
      <Column fill>
        <Text numberOfLines={3} color={isDeleted ? 'foregroundMuted' : 'foreground'}>
          {isDeleted ? t('notes.deleted') : body}
        </Text>
        <Text variant="metadata">
          {joinMetadata(
            !isDeleted && t(`notes.status.${status}`),
            pageNumber !== null && t('notes.page', { pageNumber }),
            attachment && t('notes.attachment'),
            replyCount > 0 && t('notes.replyCount', { count: replyCount }),
          )}
        </Text>
      </Column>
    </Row>
  );
}
