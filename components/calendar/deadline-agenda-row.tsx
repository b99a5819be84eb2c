import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '@/components/calendar/agenda-row';
import type { Chapter } from '@/domain/chapters/chapter';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { joinMetadata } from '@/lib/format-text';

interface DeadlineAgendaRowProps {
  chapter: Chapter;
  revisionDeadline: number;
  hasName: boolean;
}

export const DeadlineAgendaRow = memo(function DeadlineAgendaRow({
  chapter,
  revisionDeadline,
  hasName,
}: DeadlineAgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(chapter.supervisionId);

  return (
    <AgendaRow
      type="deadline"
      startAt={revisionDeadline}
      title={hasName ? counterpartName : chapter.title}
      subtitle={joinMetadata(t('meetings.calendar.deadline'), hasName && chapter.title)}
      onPress={() =>
        router.navigate(`/supervisions/${chapter.supervisionId}/chapters/${chapter.id}`)
      }
    />
  );
});
