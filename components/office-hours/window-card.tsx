import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/meetings/mode-icons';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import type { OfficeHoursWindow } from '@/domain/office-hours/office-hours';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';
import { useLocale } from '@/hooks/use-locale';
import { formatWeekday } from '@/lib/calendar/weekdays';
import { joinMetadata } from '@/lib/format-text';
import { convertMinuteToTimestamp } from '@/lib/office-hours/minute-of-day';
import { getWindowKey } from '@/lib/office-hours/windows';

interface WindowCardProps {
  window: OfficeHoursWindow;
}

export const WindowCard = memo(function WindowCard({ window }: WindowCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatTimeRange, formatDuration, formatVenue } = useMeetingFormat();

  const timeRange = formatTimeRange({
    startAt: convertMinuteToTimestamp(window.startMinute),
    endAt: convertMinuteToTimestamp(window.endMinute),
  });

  return (
    <Card onPress={() => router.navigate(`/office-hours/${getWindowKey(window)}`)}>
      <Row>
        <IconTile icon={MODE_ICONS[window.mode]} />
        <Column fill>
          <Text variant="cardTitle">
            {joinMetadata(formatWeekday(window.weekday, 'longWeekday', locale), timeRange)}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {joinMetadata(
              t('officeHours.slotSummary', { duration: formatDuration(window.slotDurationMin) }),
              formatVenue(window),
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
});
