import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { Text } from '@/components/ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { navigateBack } from '@/lib/navigation';

interface ThreadHeaderProps {
  supervision: Supervision;
  hasBackButton?: boolean;
  /** `IconAction` elements at the trailing edge. */
  children?: ReactNode;
}

export function ThreadHeader({
  supervision,
  hasBackButton,
  children,
}: ThreadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStudent = useSession().uid === supervision.studentId;
  const counterpartName = isStudent ? supervision.lecturerName : supervision.studentName;

  return (
    <Row
      gap="none"
      style={[
        styles.header,
        { borderColor: colors.divider, paddingLeft: hasBackButton ? SPACING.xs : SPACING.xl },
      ]}
    >
      {hasBackButton && (
        <IconAction icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
      )}
      <Row fill>
        <Avatar fullName={counterpartName} />
        <Column fill>
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {counterpartName}
          </Text>
          <Text variant="metadata" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
            {isStudent ? t('chat.yourSupervisor') : supervision.studentIdNumber}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    borderBottomWidth: SIZES.border,
  },
});
