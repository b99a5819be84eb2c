import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeetingList } from '@/components/meetings/meeting-list';
import { UpcomingMeetings } from '@/components/meetings/upcoming-meetings';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { FilterTabs } from '@/components/ui/filter-tabs';
import { Placeholder } from '@/components/ui/placeholder';
import { SPACING } from '@/constants/theme';
import type { Supervision } from '@/domain/supervisions/supervision';
import { usePastMeetingRows } from '@/hooks/meetings/use-past-meeting-rows';
import { useUnsignedMeetings } from '@/hooks/meetings/use-unsigned-meetings';

type TabName = 'upcoming' | 'past';

/** The upcoming and past meetings of one supervision or, by default, of all. */
export function MeetingTabs({ supervision }: { supervision?: Supervision }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = supervision !== undefined && supervision.status !== 'active';
  const [tabName, setTabName] = useState<TabName>(isReadOnly ? 'past' : 'upcoming');
  // Observed under both tabs, so that Past opens at once and is on the phone when offline.
  const pastRows = usePastMeetingRows(supervision?.id);
  const unsignedCount = useUnsignedMeetings(supervision?.id).length;

  const pastLabel =
    unsignedCount > 0 ? t('meetings.pastWithUnsigned', { unsignedCount }) : t('meetings.past');

  return (
    <>
      <View style={styles.tabs}>
        <FilterTabs
          options={[
            { value: 'upcoming', label: t('meetings.upcoming') },
            { value: 'past', label: pastLabel },
          ]}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      {tabName === 'upcoming' ? (
        <UpcomingMeetings supervision={supervision} isReadOnly={isReadOnly} />
      ) : (
        <MeetingList
          {...pastRows}
          hasNames={!supervision}
          header={isReadOnly && <ReadOnlyNotice supervision={supervision} />}
          placeholder={
            <Placeholder
              icon="time-outline"
              title={t('meetings.list.noPastTitle')}
              message={t('meetings.list.noPastMessage')}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.xl },
});
