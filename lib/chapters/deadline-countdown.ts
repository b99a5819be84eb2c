import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

import type { Chapter } from '@/domain/chapters/chapter';

export function isOverdue(revisionDeadline: number | null, now: number): boolean {
  return revisionDeadline !== null && revisionDeadline <= now;
}

/** The deadlines of an ended supervision no longer apply. */
export function isChapterOverdue({ isActive, revisionDeadline }: Chapter, now: number): boolean {
  return isActive && isOverdue(revisionDeadline, now);
}

/** Counts calendar days in the device's time zone: `3 days left`, `Due today`, `2 days overdue`. */
export function formatCountdown(t: TFunction, revisionDeadline: number, now: number): string {
  const count = Math.abs(differenceInCalendarDays(revisionDeadline, now));

  if (isOverdue(revisionDeadline, now)) {
    return count === 0 ? t('chapters.overdue') : t('chapters.daysOverdue', { count });
  }

  return count === 0 ? t('chapters.dueToday') : t('chapters.daysLeft', { count });
}
