import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Placeholder } from '@/components/ui/placeholder';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditChapters } from '@/hooks/chapters/use-can-edit-chapters';
import { useCreateStandardChapters } from '@/hooks/chapters/use-create-standard-chapters';

export function NoChaptersPlaceholder({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEditChapters(supervision);
  const creation = useCreateStandardChapters(supervision.id);

  if (!canEdit) {
    const message =
      supervision.status === 'active'
        ? t('chapters.emptyLecturerMessage', { studentName: supervision.studentName })
        : t('chapters.emptyEndedMessage');

    return <Placeholder icon="book-outline" title={t('chapters.emptyTitle')} message={message} />;
  }

  return (
    <Placeholder
      icon="book-outline"
      title={t('chapters.addFirstTitle')}
      message={t('chapters.addFirstMessage')}
    >
      <Button
        icon="add"
        label={t('chapters.add')}
        onPress={() => router.navigate(`/supervisions/${supervision.id}/chapters/new`)}
      />
      <Button
        variant="text"
        label={t('chapters.addStandard')}
        isBusy={creation.isPending}
        onPress={creation.runAction}
      />
    </Placeholder>
  );
}
