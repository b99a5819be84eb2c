import type { TFunction } from 'i18next';

import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { escapeHtml } from '@/lib/supervision-log/escape-html';
import { formatDate } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

const CHARACTERS_PER_LINE = 50;
const MAX_REGULAR_LINE_COUNT = 36;

function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

function renderRow(logEntry: LogEntry, rowNumber: number, locale: Locale): string {
  const { heldAt, topic, signedAt } = logEntry;
  const advice = logEntry.advice ?? '';

  // A row that is taller than a page would split. In compact type the longest texts fit on one.
  const isCompact = estimateLineCount(`${topic}\n${advice}`) > MAX_REGULAR_LINE_COUNT;

  return `
    <tr class="${isCompact ? 'compact' : ''}">
      <td>${rowNumber}</td>
      <td>${formatDate(heldAt, 'longWeekday', locale)},<br>${formatDate(heldAt, 'dateYear', locale)}</td>
      <td><p class="topic">${escapeHtml(topic)}</p><p>${escapeHtml(advice)}</p></td>
      <td>${formatDate(signedAt, 'dateYear', locale)},<br>${formatDate(signedAt, 'time', locale)}</td>
      <td></td>
    </tr>`;
}

export function renderEntriesTable(t: TFunction, locale: Locale, logEntries: LogEntry[]): string {
  const rows = logEntries.map((logEntry, index) => renderRow(logEntry, index + 1, locale));
  const emptyRow = `<tr><td class="empty" colspan="5">${t('supervisionLog.pdf.noRows')}</td></tr>`;

  return `
    <table class="entries">
      <thead>
        <tr>
          <th style="width: 6%">${t('supervisionLog.pdf.rowNumber')}</th>
          <th style="width: 15.5%">${t('supervisionLog.pdf.dayAndDate')}</th>
          <th>${t('supervisionLog.pdf.topicAndAdvice')}</th>
          <th style="width: 15%">${t('supervisionLog.signedInApp')}</th>
          <th style="width: 9.5%">${t('supervisionLog.pdf.initials')}</th>
        </tr>
      </thead>
      <tbody>${rows.length > 0 ? rows.join('') : emptyRow}</tbody>
    </table>`;
}
