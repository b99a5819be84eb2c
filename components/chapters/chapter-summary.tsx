import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterCaption } from '@/components/chapters/chapter-caption';
import { ChapterNumberTile } from '@/components/chapters/chapter-number-tile';
import { CHAPTER_STATUS_STYLES } from '@/components/chapters/chapter-status-styles';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';

interface ChapterSummaryProps {
  chapter: Chapter;
  trailingIcon: IconName;
}

export function ChapterSummary({ chapter, trailingIcon }: ChapterSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { order, status, title } = chapter;

  return (
    <Row>
      <ChapterNumberTile order={order} status={status} />
      <Column fill gap="xs">
        <Text variant="cardTitle">{title}</Text>
        <Row gap="sm" wrap>
          <Badge {...CHAPTER_STATUS_STYLES[status]} label={t(`chapters.status.${status}`)} />
          <ChapterCaption chapter={chapter} />
        </Row>
      </Column>
      <Icon name={trailingIcon} />
    </Row>
  );
}
