import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterProgressBar } from '@/components/chapters/chapter-progress-bar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/contexts/session-context';
import type { Chapter } from '@/domain/chapters/chapter';
import {
  calculateProgressPercent,
  countCompletedChapters,
} from '@/domain/chapters/chapter-progress';

interface ThesisCardProps {
  thesisTitle: string;
  /** Undefined until they have loaded, so that the card never shows a false 0%. */
  chapters: Chapter[] | undefined;
  /** A row below the progress bar. */
  children?: ReactNode;
}

function ThesisProgress({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { t } = useTranslation();
  const completedCount = countCompletedChapters(chapters);

  return (
    <Column gap="sm">
      <Row align="baseline" justify="space-between" gap="xs" wrap>
        <Text variant="display">{calculateProgressPercent(chapters)}%</Text>
        <Text variant="metadata">
          {chapters.length === 0
            ? t('dashboard.noChapters')
            : t('dashboard.progress', { completedCount, count: chapters.length })}
        </Text>
      </Row>
      <ChapterProgressBar chapters={chapters} />
    </Column>
  );
}

export function ThesisCard({ thesisTitle, chapters, children }: ThesisCardProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <Card variant="hero">
      <Column gap="xs">
        <Text variant="overline" color="primary">
          {t(`dashboard.thesis.${role}`)}
        </Text>
        <Text variant="section">{thesisTitle}</Text>
      </Column>
      {chapters && <ThesisProgress chapters={chapters} />}
      {children}
    </Card>
  );
}
