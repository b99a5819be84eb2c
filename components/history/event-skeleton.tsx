import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/flex';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { SPACING, TILE_SIZES } from '@/constants/theme';

const ROW_COUNT = 6;

export function EventSkeleton(): ReactNode {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <Row key={index} style={{ paddingVertical: SPACING.xs }}>
      <SkeletonBlock width={TILE_SIZES.md} height={TILE_SIZES.md} />
      <Column fill gap="sm">
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="50%" />
      </Column>
    </Row>
  ));
}
