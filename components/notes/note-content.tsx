import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoteAttachmentButton } from '@/components/notes/note-attachment-button';
import { NOTE_STATUS_STYLES } from '@/components/notes/note-status-styles';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { TILE_SIZES } from '@/constants/theme';
import type { Note } from '@/domain/reviews/note';
import { getMemberName, type Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { getNoteStatus } from '@/lib/notes/note-status';

const MIN_AUTHOR_WIDTH = 6 * TILE_SIZES.sm;

interface NoteContentProps {
  supervision: Supervision;
  note: Note;
}

export function NoteContent({ supervision, note }: NoteContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const authorName = getMemberName(supervision, note.authorId);
  const status = getNoteStatus(note);

  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="sm" style={styles.author}>
          <Avatar fullName={authorName} size="sm" />
          <Column fill>
            <Text variant="bodyStrong">{authorName}</Text>
            <Text variant="metadata">
              {joinMetadata(
                formatDayAndTime(note.createdAt),
                note.pageNumber !== null && t('notes.page', { pageNumber: note.pageNumber }),
              )}
            </Text>
          </Column>
        </Row>
        <Badge {...NOTE_STATUS_STYLES[status]} label={t(`notes.status.${status}`)} />
      </Row>
      <Text selectable>{note.body}</Text>
      {note.attachment && <NoteAttachmentButton attachment={note.attachment} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The badge wraps below the author when it needs more than the remaining width.
  author: { flexGrow: 1, flexBasis: MIN_AUTHOR_WIDTH },
});
