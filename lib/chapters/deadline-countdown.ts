import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

export function isOverdue(revisionDeadline: number | null, now: number): boolean {
  return revisionDeadline !== null && revisionDeadline <= now;
}

/** Counts calendar days in the device's time zone: `3 days left`, `Due today`, `2 days overdue`. */
export function formatCountdown(t: TFunction, revisionDeadline: number, now: number): string {
  const count = Math.abs(differenceInCalendarDays(revisionDeadline, now));

  if (isOverdue(revisionDeadline, now)) {
    return count === 0 ? t('chapters.overdue') : t('chapters.daysOverdue', { count });
  }

  return count === 0 ? t('chapters.dueToday') : t('chapters.daysLeft', { count });
}
