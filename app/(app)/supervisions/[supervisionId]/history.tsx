import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryList } from '@/components/history/history-list';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { FilterTabs } from '@/components/ui/filter-tabs';
import { DetailHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import type { HistoryFilter } from '@/lib/history/history-queries';

const FILTERS: HistoryFilter[] = ['all', 'meeting', 'draft', 'note', 'status'];

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const { supervisionId } = useLocalSearchParams<{ supervisionId: string }>();
  const counterpartName = useCounterpartName(supervisionId);
  const [filter, setFilter] = useState<HistoryFilter>('all');

  const options = FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }));

  return (
    <SupervisionRoute>
      {(supervision) => (
        <Screen header={<DetailHeader title={t('history.title')} subtitle={counterpartName} />}>
          <View style={styles.filters}>
            <FilterTabs options={options} value={filter} onChange={setFilter} />
          </View>
          <HistoryList key={filter} supervision={supervision} filter={filter} />
        </Screen>
      )}
    </SupervisionRoute>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
