import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';

export function ReviewQueueSkeleton(): ReactNode {
  return (
    <>
      <Card variant="hero">
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="60%" height={SPACING.xl} />
        <SkeletonBlock width="75%" />
        <SkeletonBlock height={SIZES.control} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}
