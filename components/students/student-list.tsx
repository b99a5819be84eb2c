import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyFilterPlaceholder } from '@/components/students/empty-filter-placeholder';
import { StudentCard } from '@/components/students/student-card';
import { WorkloadSummary } from '@/components/students/workload-summary';
import { FilterTabs } from '@/components/ui/filter-tabs';
import { Column } from '@/components/ui/flex';
import { RecordList } from '@/components/ui/record-list';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import { searchSupervisions } from '@/lib/students/search-supervisions';
import {
  groupStudentsByFilter,
  STUDENT_FILTERS,
  type StudentFilter,
} from '@/lib/students/student-filters';
import { isAtRisk, type StudentSummary } from '@/lib/students/student-summaries';

export function StudentList({ students }: { students: StudentSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<StudentFilter>('active');

  // The counts follow the search, so that a match under another filter is visible.
  const matchesByFilter = groupStudentsByFilter(searchSupervisions(students, searchText));
  const filterOptions = STUDENT_FILTERS.map((value) => ({
    value,
    label: `${t(`students.filter.${value}`)} ${matchesByFilter[value].length}`,
  }));

  function showAtRiskStudents(): void {
    setSearchText('');
    setFilter('atRisk');
  }

  return (
    <RecordList
      data={matchesByFilter[filter]}
      renderItem={({ item }) => <StudentCard student={item} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <WorkloadSummary
            atRiskCount={students.filter(isAtRisk).length}
            onShowAtRisk={showAtRiskStudents}
          />
          <Column gap="xs">
            <SearchField label={t('students.search')} value={searchText} onChange={setSearchText} />
            <FilterTabs options={filterOptions} value={filter} onChange={setFilter} />
          </Column>
        </Column>
      }
      ListEmptyComponent={
        <EmptyFilterPlaceholder filter={filter} isSearching={searchText.trim() !== ''} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
