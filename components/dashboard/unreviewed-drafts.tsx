import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTile } from '@/components/files/file-tile';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { Chapter, DraftSummary } from '@/domain/chapters/chapter';
import { useDateFormat } from '@/hooks/use-date-format';

function DraftCard({ chapter, draft }: { chapter: Chapter; draft: DraftSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { id, supervisionId, title } = chapter;

  return (
    <Card
      statusIndicator="info"
      onPress={() => router.push(`/supervisions/${supervisionId}/chapters/${id}/review`)}
    >
      <Row>
        <FileTile mimeType={draft.mimeType} />
        <Column fill>
          <Text variant="cardTitle">
            {t('dashboard.draftTitle', { title, version: draft.version })}
          </Text>
          <Text variant="metadata">{formatDayAndTime(draft.uploadedAt)}</Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

/** Renders nothing if no draft awaits review. */
export function UnreviewedDrafts({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { t } = useTranslation();
  const hasDrafts = chapters.some((chapter) => chapter.unreviewedDraft);

  return (
    <>
      {hasDrafts && <SectionHeading title={t('dashboard.awaitingReview')} />}
      {chapters.map(
        (chapter) =>
          chapter.unreviewedDraft && (
            <DraftCard key={chapter.id} chapter={chapter} draft={chapter.unreviewedDraft} />
          ),
      )}
    </>
  );
}
