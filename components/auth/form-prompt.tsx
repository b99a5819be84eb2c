import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** A line below a form, followed by a text button that leads elsewhere. */
export function FormPrompt({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" justify="center" wrap style={styles.prompt}>
      <Text color="foregroundMuted" align="center">
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already separates the line from the form.
  prompt: { marginTop: -SPACING.sm },
});
