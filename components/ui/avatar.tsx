import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { Tile, type TileSize } from '@/components/ui/tile';
import { FIXED_SHAPE_MAX_FONT_SCALE, type ColorName } from '@/constants/theme';
import { getInitials } from '@/domain/accounts/person-name';

const TEXT_VARIANTS = { sm: 'label', md: 'cardTitle', lg: 'detailTitle' } as const;

interface AvatarProps {
  fullName: string;
  size?: TileSize;
  color?: ColorName;
}

export function Avatar({ fullName, size = 'md', color }: AvatarProps): ReactNode {
  return (
    <Tile size={size} color={color} isRound>
      <Text
        variant={TEXT_VARIANTS[size]}
        color="primary"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {getInitials(fullName)}
      </Text>
    </Tile>
  );
}
