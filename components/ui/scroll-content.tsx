import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SIZES, SPACING, type SpacingName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Keeps the error and the control that follow the focused input above the keyboard. */
const FOCUSED_INPUT_MARGIN = SIZES.control + SPACING.xxxl;

interface ScrollContentProps {
  gap?: SpacingName;
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The padded, scrolling body of a screen or a full-height sheet. */
export function ScrollContent({
  gap = 'md',
  isCentered,
  footer,
  children,
}: ScrollContentProps): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          { gap: SPACING[gap], paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.surface }}
        >
          <View
            style={[styles.footer, { borderColor: colors.divider }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: SIZES.border,
  },
});
