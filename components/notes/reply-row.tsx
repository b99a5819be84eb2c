import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteNoteButton } from '@/components/notes/delete-note-button';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useSession } from '@/contexts/session-context';
import type { Note } from '@/domain/reviews/note';
import { getMemberName, type Supervision } from '@/domain/supervisions/supervision';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';

interface ReplyRowProps {
  supervision: Supervision;
  reply: Note;
}

export function ReplyRow({ supervision, reply }: ReplyRowProps): ReactNode {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { formatDayAndTime } = useDateFormat();
  const authorName = getMemberName(supervision, reply.authorId);

  return (
    <Row gap="sm" align="flex-start">
      <Avatar fullName={authorName} size="sm" />
      <Column fill>
        <Text selectable>{reply.body}</Text>
        <Text variant="metadata">
          {joinMetadata(
            reply.authorId === uid ? t('common.you') : authorName,
            formatDayAndTime(reply.createdAt),
          )}
        </Text>
      </Column>
      {supervision.status === 'active' && <DeleteNoteButton note={reply} />}
    </Row>
  );
}
