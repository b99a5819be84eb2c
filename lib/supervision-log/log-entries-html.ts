import type { TFunction } from 'i18next';

import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { escapeHtml } from '@/lib/supervision-log/escape-html';
import { formatDate } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

const CHARACTERS_PER_LINE = 55;
const MAX_COLUMN_LINE_COUNT = 8;
const MAX_PAGE_LINE_COUNT = 45;

function estimateLineCount(text: string): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

function renderEntry(logEntry: LogEntry, rowNumber: number, locale: Locale): string {
  const { heldAt, topic, signedAt } = logEntry;
  const advice = logEntry.advice ?? '';
  const adviceHtml = `<p>${escapeHtml(advice)}</p>`;

  // An entry that is taller than a page would split. Long advice therefore spans the columns, and
  // the longest texts are set in smaller type without their line breaks.
  const isWide = estimateLineCount(advice) > MAX_COLUMN_LINE_COUNT;
  const isCompact = estimateLineCount(`${topic}\n${advice}`) > MAX_PAGE_LINE_COUNT;

  return `
    <tbody class="${isCompact ? 'compact' : ''}">
      <tr>
        <td class="first" rowspan="${isWide ? 2 : 1}">${rowNumber}</td>
        <td>${formatDate(heldAt, 'longWeekday', locale)},<br>${formatDate(heldAt, 'dateYear', locale)}</td>
        <td><p class="topic">${escapeHtml(topic)}</p>${isWide ? '' : adviceHtml}</td>
        <td>${formatDate(signedAt, 'dateYear', locale)},<br>${formatDate(signedAt, 'time', locale)}</td>
        <td></td>
      </tr>
      ${isWide ? `<tr><td colspan="4">${adviceHtml}</td></tr>` : ''}
    </tbody>`;
}

export function renderEntriesTable(t: TFunction, locale: Locale, logEntries: LogEntry[]): string {
  const rows = logEntries.map((logEntry, index) => renderEntry(logEntry, index + 1, locale));
  const emptyRow = `<tr><td class="first empty" colspan="5">${t('supervisionLog.pdf.noRows')}</td></tr>`;

  return `
    <table class="entries">
      <thead>
        <tr>
          <th class="first" style="width: 6%">${t('supervisionLog.pdf.rowNumber')}</th>
          <th style="width: 15.5%">${t('supervisionLog.pdf.dayAndDate')}</th>
          <th>${t('supervisionLog.pdf.topicAndAdvice')}</th>
          <th style="width: 15%">${t('supervisionLog.signedInApp')}</th>
          <th style="width: 9.5%">${t('supervisionLog.pdf.initials')}</th>
        </tr>
      </thead>
      ${rows.length > 0 ? rows.join('') : emptyRow}
    </table>`;
}
