import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileSummary } from '@/components/files/file-summary';
import { NoteSummaryRow } from '@/components/notes/note-summary-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLocale } from '@/hooks/use-locale';
import type { DraftVersion } from '@/lib/drafts/draft-versions';
import { formatByteSize } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';

export function DraftCard({ draft, threads }: DraftVersion): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatTimestamp } = useDateFormat();

  const metadata = joinMetadata(
    t('drafts.version', { version: draft.version }),
    formatByteSize(draft.sizeBytes, locale),
    formatTimestamp(draft.uploadedAt, 'date'),
  );

  return (
    <Card
      onPress={() => router.navigate(`/supervisions/${draft.supervisionId}/drafts/${draft.id}`)}
    >
      <FileSummary file={draft} metadata={metadata} trailing={<Icon name="chevron-forward" />} />
      {threads.map(({ note, replies }) => (
        <Fragment key={note.id}>
          <Divider />
          <NoteSummaryRow note={note} replyCount={replies.length} />
        </Fragment>
      ))}
    </Card>
  );
}
