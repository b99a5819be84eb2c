import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { DraftSummary } from '@/domain/chapters/chapter';

interface OlderVersionNoticeProps {
  supervisionId: string;
  newestDraft: DraftSummary;
}

export function OlderVersionNotice({
  supervisionId,
  newestDraft,
}: OlderVersionNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card
      statusIndicator="info"
      onPress={() => router.navigate(`/supervisions/${supervisionId}/drafts/${newestDraft.id}`)}
    >
      <Row>
        <Icon name="information-circle" size="lg" color="info" />
        <Column fill>
          <Text variant="metadata">{t('drafts.olderVersion')}</Text>
          <Text variant="cardTitle">
            {t('drafts.goToVersion', { version: newestDraft.version })}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
