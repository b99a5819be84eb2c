import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterSummary } from '@/components/chapters/chapter-summary';
import { NoChaptersPlaceholder } from '@/components/chapters/no-chapters-placeholder';
import { RecipientLabel } from '@/components/supervisions/recipient-label';
import { Card } from '@/components/ui/card';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { Column } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useStartUpload } from '@/hooks/drafts/use-upload-actions';

/** Starts an upload to the chosen chapter, then opens that chapter, which shows the progress. */
export function DraftUploadSheet({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, data: chapters } = useChapters(supervision);

  const start = useStartUpload((chapter) => {
    if (navigation.isFocused()) {
      router.replace(`/supervisions/${supervision.id}/chapters/${chapter.id}`);
    }
  });

  if (!chapters) {
    return <FallbackScreen status={status} />;
  }

  return (
    <Sheet
      title={t('drafts.uploadDraft')}
      size="compact"
      footer={<ErrorNotice message={start.errorMessage} />}
    >
      <RecipientLabel supervision={supervision} />
      {chapters.length === 0 ? (
        <NoChaptersPlaceholder supervision={supervision} />
      ) : (
        <>
          <Text color="foregroundMuted">{t('drafts.chooseChapter')}</Text>
          <Column gap="sm">
            {chapters.map((chapter) => (
              <Card key={chapter.id} padding="md" onPress={() => start.runAction(chapter)}>
                <ChapterSummary chapter={chapter} trailingIcon="cloud-upload-outline" />
              </Card>
            ))}
          </Column>
        </>
      )}
    </Sheet>
  );
}
