import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActiveStudentCard } from '@/components/invites/active-student-card';
import { NewInviteCard } from '@/components/invites/new-invite-card';
import { PendingInvites } from '@/components/invites/pending-invites';
import { Column } from '@/components/ui/flex';
import { DetailHeader } from '@/components/ui/header';
import { RecordList } from '@/components/ui/record-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { partitionSupervisions } from '@/lib/supervisions/partition-supervisions';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const { activeSupervisions } = partitionSupervisions(useSupervisions().data ?? []);

  return (
    <Screen header={<DetailHeader title={t('invites.title')} />}>
      <RecordList
        data={activeSupervisions}
        renderItem={({ item }) => <ActiveStudentCard supervision={item} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <NewInviteCard />
            <SectionHeading title={t('invites.pendingStudents')} />
            <PendingInvites />
            {activeSupervisions.length > 0 && (
              <SectionHeading title={t('invites.activeStudents')} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
