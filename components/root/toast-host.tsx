import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { BOX_SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { ToastVariant } from '@/lib/feedback';

/** Keeps a header's Back and a sheet's Close uncovered. */
const HEADER_OFFSET = SIZES.touchTarget + SPACING.xxxl;

interface ToastCardProps extends ToastConfigParams<unknown> {
  variant: ToastVariant;
  icon: IconName;
}

function ToastCard({ variant, icon, isVisible, text1, text2, onPress }: ToastCardProps): ReactNode {
  const { colors } = useTheme();

  // A hidden toast stays mounted above the window, where a screen reader would find it.
  if (!isVisible) {
    return null;
  }

  return (
    <Card
      padding="md"
      style={[styles.toast, { borderColor: colors.floatingBorder }]}
      onPress={onPress}
    >
      <Row>
        <IconTile icon={icon} variant={variant} size="sm" isRound />
        <Column fill>
          {Boolean(text1) && <Text variant="bodyStrong">{text1}</Text>}
          <Text>{text2}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const TOAST_CONFIG = {
  success: (params) => <ToastCard {...params} variant="success" icon="checkmark" />,
  danger: (params) => <ToastCard {...params} variant="danger" icon="alert" />,
  info: (params) => <ToastCard {...params} variant="info" icon="notifications" />,
} satisfies Record<ToastVariant, ToastConfig[string]>;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_OFFSET} />;

  // iOS presents a sheet above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACING.lg, boxShadow: BOX_SHADOWS.floating },
});
