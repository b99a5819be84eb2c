import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentStatus } from '@/components/reviews/attachment-status';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { Text } from '@/components/ui/text';
import type { AttachmentUpload } from '@/hooks/reviews/use-attachment-upload';
import { useConfirmation } from '@/hooks/use-confirmation';
import { joinMetadata } from '@/lib/format-text';
import { parsePageNumber } from '@/lib/reviews/parse-page-number';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

interface AddedNoteCardProps {
  control: Control<ReviewFormState>;
  noteIndex: number;
  upload: AttachmentUpload;
  onEdit: () => void;
  onRemove: () => void;
}

export function AddedNoteCard({
  control,
  noteIndex,
  upload,
  onEdit,
  onRemove,
}: AddedNoteCardProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { body, isRevisionRequest, pageText } = useWatch({ control, name: `notes.${noteIndex}` });
  const pageNumber = parsePageNumber(pageText);
  const noteNumber = noteIndex + 1;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reviews.removeNoteTitle'),
      message: t('reviews.removeNoteMessage'),
      confirmLabel: t('reviews.remove'),
      isDestructive: true,
    });

    if (isConfirmed) {
      onRemove();
    }
  }

  return (
    <Card variant="inset" padding="md" gap="sm">
      <Row gap="none" align="flex-start">
        <Column fill gap="xxs">
          <Text numberOfLines={4}>{body}</Text>
          <Text variant="metadata">
            {joinMetadata(
              isRevisionRequest ? t('reviews.mustFix') : t('notes.status.comment'),
              pageNumber !== null && t('notes.page', { pageNumber }),
            )}
          </Text>
        </Column>
        <IconAction
          icon="create-outline"
          color="primary"
          label={t('reviews.editNote', { noteNumber })}
          onPress={onEdit}
        />
        <IconAction
          icon="trash-outline"
          color="foregroundMuted"
          label={t('reviews.removeNote', { noteNumber })}
          onPress={confirmRemoval}
        />
      </Row>
      <AttachmentStatus upload={upload} />
    </Card>
  );
}
