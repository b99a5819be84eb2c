import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import type { Supervision } from '@/domain/supervisions/supervision';
import type { QueuedMessage } from '@/lib/chat/queued-message';
import { formatDate } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

/** The thread's latest message, as its lecturer sees it. */
export function formatThreadExcerpt(
  t: TFunction,
  { lastMessage, lecturerId }: Supervision,
  queuedMessage: QueuedMessage | undefined,
): string {
  const message = queuedMessage ? { ...queuedMessage, excerpt: queuedMessage.body } : lastMessage;
  if (!message) {
    return t('chat.noMessages');
  }

  const excerpt = message.excerpt || t('events.draftReferenceReceived');
  return message.senderId === lecturerId ? `${t('common.you')}: ${excerpt}` : excerpt;
}

/** `08:12`, `8 Jan` or `7 Dec 2026`. */
export function formatThreadTime(sentAt: number, now: number, locale: Locale): string {
  if (isSameDay(sentAt, now)) {
    return formatDate(sentAt, 'time', locale);
  }

  return formatDate(sentAt, isSameYear(sentAt, now) ? 'date' : 'dateYear', locale);
}
