import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileSummary } from '@/components/files/file-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { Draft } from '@/domain/drafts/draft';
import { useOpenFile } from '@/hooks/files/use-open-file';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLocale } from '@/hooks/use-locale';
import { formatByteSize, formatFileType } from '@/lib/files/format-file';
import { joinMetadata } from '@/lib/format-text';

export function DraftFileCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDayAndTime } = useDateFormat();
  const opening = useOpenFile();

  const metadata = joinMetadata(
    formatFileType(draft.mimeType),
    formatByteSize(draft.sizeBytes, locale),
    formatDayAndTime(draft.uploadedAt),
  );

  return (
    <Card variant="hero">
      <FileSummary file={draft} metadata={metadata} />
      <Button
        icon="open-outline"
        label={t('files.open')}
        isBusy={opening.isPending}
        onPress={() => opening.runAction(draft)}
      />
    </Card>
  );
}
