import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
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
    <Notice variant="info" icon="information-circle" message={t('drafts.olderVersion')}>
      <Button
        variant="text"
        label={t('drafts.goToVersion', { version: newestDraft.version })}
        onPress={() => router.push(`/supervisions/${supervisionId}/drafts/${newestDraft.id}`)}
      />
    </Notice>
  );
}
