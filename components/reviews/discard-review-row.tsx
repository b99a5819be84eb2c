import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';
import { useConfirmation } from '@/hooks/use-confirmation';
import { navigateBack } from '@/lib/navigation';

/** Renders nothing while the chapter has no unsent review. */
export function DiscardReviewRow({ chapter }: { chapter: Chapter }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { persistedFormState, persistFormState } = usePersistedReview(chapter);

  async function discardReview(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reviews.discardTitle'),
      message: t('reviews.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });

    if (isConfirmed) {
      persistFormState(null);
      navigateBack();
    }
  }

  if (!persistedFormState) {
    return null;
  }

  return (
    <Row gap="sm">
      <Icon name="phone-portrait-outline" size="sm" />
      <Column fill>
        <Text variant="metadata">{t('reviews.savedOnPhone')}</Text>
      </Column>
      <Button variant="text" label={t('common.discard')} isDestructive onPress={discardReview} />
    </Row>
  );
}
