import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';

interface SectionHeadingProps {
  title: string;
  /** A text button at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as high as its button's touch target, which already separates it from the content.
  heading: { minHeight: SIZES.touchTarget, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  title: { paddingVertical: SPACING.sm },
});
