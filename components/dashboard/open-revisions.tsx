import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeadlineBadge } from '@/components/chapters/deadline-badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { isOverdue } from '@/lib/chapters/deadline-countdown';
import { listOpenRevisions, type OpenRevision } from '@/lib/dashboard/list-open-revisions';
import { joinMetadata } from '@/lib/format-text';

function RevisionCard({ revision }: { revision: OpenRevision }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const now = useNow();
  const { id, supervisionId, title, openNoteCount, revisionDeadline } = revision;

  return (
    <Card
      statusIndicator={isOverdue(revisionDeadline, now) ? 'danger' : 'warning'}
      onPress={() => router.navigate(`/supervisions/${supervisionId}/chapters/${id}`)}
    >
      <Row gap="sm" justify="space-between" wrap>
        <Column style={styles.text}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="metadata">
            {joinMetadata(
              openNoteCount > 0 && t('dashboard.notesToFix', { count: openNoteCount }),
              formatTimestamp(revisionDeadline, 'weekdayDate'),
            )}
          </Text>
        </Column>
        <DeadlineBadge revisionDeadline={revisionDeadline} />
      </Row>
    </Card>
  );
}

/** Renders nothing if no chapter needs revision. */
export function OpenRevisions({ chapters }: { chapters: Chapter[] }): ReactNode {
  const { t } = useTranslation();
  const revisions = listOpenRevisions(chapters);

  return (
    <>
      {revisions.length > 0 && <SectionHeading title={t('dashboard.openRevisions')} />}
      {revisions.map((revision) => (
        <RevisionCard key={revision.id} revision={revision} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
