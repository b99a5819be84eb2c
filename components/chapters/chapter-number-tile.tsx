import type { ReactNode } from 'react';

import { CHAPTER_STATUS_STYLES } from '@/components/chapters/chapter-status-styles';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/constants/theme';
import type { Chapter } from '@/domain/chapters/chapter';

export function ChapterNumberTile({ order, status }: Pick<Chapter, 'order' | 'status'>): ReactNode {
  const { variant } = CHAPTER_STATUS_STYLES[status];

  return (
    <Tile color={`${variant}Container`}>
      <Text variant="cardTitle" color={variant} maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {order + 1}
      </Text>
    </Tile>
  );
}
