import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookMeetingButton } from '@/components/meetings/book-meeting-button';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { SectionFallback } from '@/components/ui/query-fallback';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useNow } from '@/hooks/use-now';
import { findNextMeeting } from '@/lib/meetings/find-next-meeting';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

function NextMeetingCard({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { status, data: meetings } = useOpenMeetings(supervision.id);
  const now = useNow();
  if (!meetings) {
    return <SectionFallback status={status} />;
  }

  const meeting = findNextMeeting(meetings, now);

  return meeting ? (
    <Card onPress={() => openMeeting(meeting)}>
      <MeetingSummary meeting={meeting} hasStatus={meeting.status === 'requested'} hasChevron />
    </Card>
  ) : (
    <Card variant="inset" padding="xxs">
      <Row justify="space-between" style={styles.emptyRow}>
        <Text color="foregroundMuted">{t('meetings.nothingPlanned')}</Text>
        <BookMeetingButton supervision={supervision} variant="text" />
      </Row>
    </Card>
  );
}

/** A heading and a card, spaced by the parent's gap. */
export function NextMeetingSection({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('meetings.nextMeeting')}>
        <Button
          variant="text"
          label={t('common.seeAll')}
          accessibleLabel={t('meetings.seeAll')}
          onPress={() => router.navigate(`/supervisions/${supervision.id}/meetings`)}
        />
      </SectionHeading>
      <NextMeetingCard supervision={supervision} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyRow: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
});
