import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StatusStyle } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

interface NoticeProps extends StatusStyle {
  title?: string;
  message?: string;
  /** Controls below the text. */
  children?: ReactNode;
}

export function Notice({ variant, icon, title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const textColor = variant === 'neutral' ? 'foreground' : variant;

  return (
    <Row
      align={children ? 'flex-start' : 'center'}
      style={[styles.notice, { backgroundColor: colors[`${variant}Container`] }]}
    >
      <Icon name={icon} size={title ? 'lg' : 'md'} color={variant} />
      <Column fill align="flex-start">
        {title !== undefined && (
          <Text variant="cardTitle" color={textColor}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant={title ? 'metadata' : 'body'} color={textColor}>
            {message}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

/** A form's failed submission. Renders nothing without a message. */
export function ErrorNotice({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);

  return message !== null && <Notice variant="danger" icon="alert-circle" message={message} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.card },
});
