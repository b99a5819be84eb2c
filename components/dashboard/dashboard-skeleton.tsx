import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <Card variant="hero" gap="lg">
        <SkeletonBlock width="30%" />
        <SkeletonBlock height={SPACING.xl} />
        <SkeletonBlock width="25%" height={TYPOGRAPHY.display.lineHeight} />
        <SkeletonBlock height={SIZES.progressBar} />
        <SkeletonBlock width="55%" />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}
