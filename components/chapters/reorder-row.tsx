import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterNumberTile } from '@/components/chapters/chapter-number-tile';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';

interface ReorderRowProps {
  chapter: Chapter;
  index: number;
  isLast: boolean;
  disabled: boolean;
  onMove: (targetIndex: number) => void;
}

export function ReorderRow({
  chapter,
  index,
  isLast,
  disabled,
  onMove,
}: ReorderRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, status } = chapter;

  return (
    <Card padding="sm">
      <Row>
        <ChapterNumberTile order={index} status={status} />
        <Column fill>
          <Text variant="cardTitle" numberOfLines={3}>
            {title}
          </Text>
        </Column>
        <Row gap="none">
          <IconAction
            icon="arrow-up"
            label={t('chapters.moveUp', { title })}
            disabled={disabled || index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconAction
            icon="arrow-down"
            label={t('chapters.moveDown', { title })}
            disabled={disabled || isLast}
            onPress={() => onMove(index + 1)}
          />
        </Row>
      </Row>
    </Card>
  );
}
