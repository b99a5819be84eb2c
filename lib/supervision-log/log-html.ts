import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { Role } from '@/domain/accounts/user';
import type { LogEntry } from '@/domain/supervision-log/log-entry';
import type { Supervision } from '@/domain/supervisions/supervision';
import { escapeHtml } from '@/lib/supervision-log/escape-html';
import { renderEntriesTable } from '@/lib/supervision-log/log-entries-html';
import { LOG_STYLESHEET } from '@/lib/supervision-log/log-stylesheet';
import type { Locale } from '@/locales/locale';

interface LogDocument {
  supervision: Supervision;
  /** Oldest first. */
  logEntries: LogEntry[];
  locale: Locale;
  exportedAt: number;
}

function renderDetail(label: string, value: string): string {
  return `<tr><th>${label}</th><td class="separator">:</td><td>${escapeHtml(value)}</td></tr>`;
}

function renderDetails(t: TFunction, supervision: Supervision, signedCount: number): string {
  const requiredCount = supervision.requiredLogEntryCount;
  const countText = t('supervisionLog.pdf.signedCount', { signedCount, requiredCount });

  return `
    <table class="details">
      ${renderDetail(t('supervisionLog.pdf.student'), supervision.studentName)}
      ${renderDetail(t('supervisionLog.pdf.studentIdNumber'), supervision.studentIdNumber)}
      ${renderDetail(t('supervisions.thesisTitle'), supervision.thesisTitle)}
      ${renderDetail(t('supervisionLog.pdf.lecturer'), supervision.lecturerName)}
      ${renderDetail(t('supervisionLog.pdf.lecturerIdNumber'), supervision.lecturerIdNumber)}
      ${renderDetail(t('supervisionLog.pdf.signedMeetings'), countText)}
    </table>`;
}

function renderSignature(t: TFunction, supervision: Supervision, role: Role): string {
  return `
    <td>
      <p>${t(`supervisionLog.pdf.${role}`)},</p>
      <p class="name">${escapeHtml(supervision[`${role}Name`])}</p>
      <p>${t(`supervisionLog.pdf.${role}IdNumber`)} ${escapeHtml(supervision[`${role}IdNumber`])}</p>
    </td>`;
}

/** Returns the printable log as a complete document that loads no resource. */
export function renderLogHtml(
  t: TFunction,
  { supervision, logEntries, locale, exportedAt }: LogDocument,
): string {
  const utcOffset = format(exportedAt, 'xxx');

  return `<!DOCTYPE html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8">
        <title>${t('supervisionLog.title')}</title>
        <style>${LOG_STYLESHEET}</style>
      </head>
      <body>
        <h1>${t('supervisionLog.pdf.heading')}</h1>
        ${renderDetails(t, supervision, logEntries.length)}
        ${renderEntriesTable(t, locale, logEntries)}
        <footer>
          <table class="signatures">
            <tr><td></td><td><p class="blank">${t('supervisionLog.pdf.placeAndDate')}</p></td></tr>
            <tr>
              ${renderSignature(t, supervision, 'student')}
              ${renderSignature(t, supervision, 'lecturer')}
            </tr>
          </table>
          <p class="footnote">${t('supervisionLog.pdf.footnote', { exportedAt, utcOffset })}</p>
        </footer>
      </body>
    </html>`;
}
