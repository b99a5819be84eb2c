import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import type { MessageStatus } from '@/lib/chat/thread-items';

const STATUS_STYLES: Record<MessageStatus, { icon: IconName; color: ColorName }> = {
  queued: { icon: 'time-outline', color: 'foregroundMuted' },
  sent: { icon: 'checkmark', color: 'foregroundMuted' },
  read: { icon: 'checkmark-done', color: 'info' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

export function MessageStatusLabel({ status }: { status: MessageStatus }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = STATUS_STYLES[status];

  return (
    <Row gap="xxs">
      <Icon name={icon} size="xs" color={color} />
      <Text variant="label" color={color}>
        {t(`chat.status.${status}`)}
      </Text>
    </Row>
  );
}
