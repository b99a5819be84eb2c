import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTile } from '@/components/files/file-tile';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import type { TitledDraft } from '@/hooks/chat/use-titled-drafts';
import { useLocale } from '@/hooks/use-locale';
import type { QueryState } from '@/lib/cache/live-query';
import { formatByteSize, formatFileType } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';
import { formatDate } from '@/locales/format-date';

const MISSING_DRAFT_KEYS = {
  loading: 'common.loading',
  offline: 'common.notCachedTitle',
  error: 'common.loadFailedTitle',
  ready: 'chat.draftDeleted',
} as const;

export function DraftSummary({ draft }: { draft: TitledDraft }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <Row gap="sm">
      <FileTile mimeType={draft.mimeType} />
      <Column fill>
        <Text variant="bodyStrong">
          {joinMetadata(draft.chapterTitle, t('chat.draftVersion', { version: draft.version }))}
        </Text>
        <Text variant="metadata">
          {joinMetadata(
            formatFileType(draft.mimeType),
            formatByteSize(draft.sizeBytes, locale),
            formatDate(draft.uploadedAt, 'date', locale),
          )}
        </Text>
      </Column>
    </Row>
  );
}

/** `ready` stands for a draft that has been deleted. */
export function MissingDraftSummary({ status }: Pick<QueryState<unknown>, 'status'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <IconTile icon="document-outline" variant="neutral" />
      <Text variant="metadata">{t(MISSING_DRAFT_KEYS[status])}</Text>
    </Row>
  );
}
