import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useIsOnline } from '@/hooks/use-is-online';

interface ScreenProps {
  header?: ReactNode;
  /** Replaces the general text of the offline banner. */
  offlineMessage?: string;
  /** Usually a `ScrollContent` or a `RecordList`. */
  children: ReactNode;
}

export function Screen({ header, offlineMessage, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <Column fill style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      {header}
      {!isOnline && (
        <Row
          aria-live="polite"
          gap="sm"
          style={[styles.offlineBanner, { backgroundColor: colors.neutralContainer }]}
        >
          <Icon name="cloud-offline-outline" size="sm" color="foreground" />
          <Text variant="metadata" color="foreground">
            {offlineMessage ?? t('common.offlineBanner')}
          </Text>
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
