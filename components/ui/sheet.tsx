import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useSheetGesture } from '@/hooks/use-sheet-gesture';
import { isSheetRoute, navigateBack } from '@/lib/navigation';

interface SheetProps {
  title?: string;
  /** `compact` is as high as its content, for a short list or one field. */
  size?: 'full' | 'compact';
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function useIsSheetRoute(): boolean {
  return isSheetRoute(useRoute().name);
}

/** The root of a route in the `(sheets)` group. Each way to close it goes through the navigator. */
export function Sheet({ title, size = 'full', footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { translateY, panHandlers } = useSheetGesture(navigateBack);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={size === 'compact'}
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.overlay,
        { paddingTop: insets.top + SPACING.xxl, backgroundColor: colors.scrim },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={navigateBack} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title ?? t('common.appName')}
        onAccessibilityEscape={navigateBack}
        style={[
          styles.sheet,
          styles[size],
          { backgroundColor: colors.surface, transform: [{ translateY }] },
        ]}
      >
        <View {...panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          <Row gap="xs" style={styles.header}>
            <Column fill>
              {title !== undefined && (
                <Text role="heading" variant="detailTitle" numberOfLines={2}>
                  {title}
                </Text>
              )}
            </Column>
            <IconAction icon="close" label={t('common.close')} onPress={navigateBack} />
          </Row>
        </View>
        {size === 'full' ? (
          <ScrollContent gap="lg" footer={footer}>
            {children}
          </ScrollContent>
        ) : (
          <>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
              {footer}
            </Column>
          </>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  full: { flex: 1 },
  compact: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: SIZES.touchTarget,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
  },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.xs },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
