import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import type { LogEntry } from '@/domain/supervision-log/log-entry';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { renderLogHtml } from '@/lib/supervision-log/log-html';

interface ExportLogButtonProps {
  supervision: Supervision;
  logEntries: LogEntry[];
}

export function ExportLogButton({ supervision, logEntries }: ExportLogButtonProps): ReactNode {
  const { t } = useTranslation();
  const { pdfExporter } = useServices();
  const locale = useLocale();

  const pdfExport = useAction(() => {
    const html = renderLogHtml(t, { supervision, logEntries, locale, exportedAt: Date.now() });
    const fileName = `${t('supervisionLog.title')} - ${supervision.studentName}.pdf`;
    return pdfExporter.exportPdf(html, fileName);
  });

  return (
    <Button
      icon="print-outline"
      label={t('supervisionLog.exportPdf')}
      isBusy={pdfExport.isPending}
      onPress={pdfExport.runAction}
    />
  );
}
