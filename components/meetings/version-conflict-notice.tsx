import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import type { Meeting } from '@/domain/meetings/meeting';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

/** Explains a version_conflict, and shows the current `meeting`. */
export function VersionConflictNotice({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ErrorNotice message={t('errors.command.version_conflict')} />
      <Card variant="inset" padding="md" onPress={() => openMeeting(meeting)}>
        <MeetingSummary meeting={meeting} hasStatus hasChevron />
      </Card>
    </>
  );
}
