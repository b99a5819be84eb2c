import { router } from 'expo-router';

import type { Meeting } from '@/domain/meetings/meeting';
import { formatDayKey } from '@/lib/calendar/day-key';

type MeetingReference = Pick<Meeting, 'id' | 'supervisionId'>;

export function openMeeting({ id, supervisionId }: MeetingReference): void {
  router.navigate(`/supervisions/${supervisionId}/meetings/${id}`);
}

export function openMeetingSheet(
  { id, supervisionId }: MeetingReference,
  sheetName: 'edit' | 'decline' | 'minutes',
): void {
  router.navigate(`/supervisions/${supervisionId}/meetings/${id}/${sheetName}`);
}

export function openMonthView(day: number, supervisionId?: string): void {
  const date = formatDayKey(day);
  router.navigate({
    pathname: '/calendar',
    params: supervisionId === undefined ? { date } : { date, supervisionId },
  });
}
