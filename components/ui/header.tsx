import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { navigateBack } from '@/lib/navigation';

/** Headers do not scroll, so their text scales less than the content's. */
const MAX_FONT_SCALE = 1.4;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `IconAction` elements at the trailing edge. */
  children?: ReactNode;
}

function HeaderContent({
  title,
  subtitle,
  titleVariant,
  children,
}: HeaderProps & { titleVariant: 'screenTitle' | 'detailTitle' }): ReactNode {
  return (
    <>
      <Column fill>
        {title !== undefined && (
          <Text
            role="heading"
            variant={titleVariant}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="metadata" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="none">{children}</Row>
    </>
  );
}

/** The large header of a tab. */
export function TabHeader(props: HeaderProps): ReactNode {
  return (
    <Row gap="xs" style={styles.tabHeader}>
      <HeaderContent {...props} titleVariant="screenTitle" />
    </Row>
  );
}

/** The header of a pushed screen, with its back button. */
export function DetailHeader(props: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.detailHeader, { borderColor: colors.divider }]}>
      <IconAction icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      <HeaderContent {...props} titleVariant="detailTitle" />
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  detailHeader: { padding: SPACING.sm, paddingLeft: SPACING.xs, borderBottomWidth: SIZES.border },
});
