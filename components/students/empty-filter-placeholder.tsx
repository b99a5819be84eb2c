import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoStudentsPlaceholder } from '@/components/students/no-students-placeholder';
import { Placeholder } from '@/components/ui/placeholder';
import type { StudentFilter } from '@/lib/students/student-filters';
import { INACTIVITY_THRESHOLD_DAYS } from '@/lib/students/student-summaries';

interface EmptyFilterPlaceholderProps {
  filter: StudentFilter;
  isSearching: boolean;
}

export function EmptyFilterPlaceholder({
  filter,
  isSearching,
}: EmptyFilterPlaceholderProps): ReactNode {
  const { t } = useTranslation();

  if (isSearching) {
    return (
      <Placeholder
        icon="search"
        title={t('students.noMatchTitle')}
        message={t('students.noMatchMessage')}
      />
    );
  }

  switch (filter) {
    case 'active':
      return <NoStudentsPlaceholder />;
    case 'atRisk':
      return (
        <Placeholder
          icon="checkmark-done"
          variant="success"
          title={t('students.noAtRiskTitle')}
          message={t('students.noAtRiskMessage', { dayCount: INACTIVITY_THRESHOLD_DAYS })}
        />
      );
    case 'ended':
      return (
        <Placeholder
          icon="school-outline"
          title={t('students.noEndedTitle')}
          message={t('students.noEndedMessage')}
        />
      );
  }
}
