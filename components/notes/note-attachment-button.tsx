import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import type { NoteAttachment } from '@/domain/reviews/note';
import { useOpenFile } from '@/hooks/files/use-open-file';
import { useLocale } from '@/hooks/use-locale';
import { formatByteSize } from '@/lib/files/format-file';

export function NoteAttachmentButton({ attachment }: { attachment: NoteAttachment }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useLocale();
  const opening = useOpenFile();

  return (
    <Card variant="inset" padding="md" onPress={() => opening.runAction(attachment)}>
      <Row gap="sm">
        {opening.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name="attach" color="primary" />
        )}
        <Column fill>
          <Text>{attachment.fileName}</Text>
        </Column>
        <Text variant="metadata">{formatByteSize(attachment.sizeBytes, locale)}</Text>
      </Row>
    </Card>
  );
}
