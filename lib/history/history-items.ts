import { isSameDay } from 'date-fns/isSameDay';

import type { ActivityEvent } from '@/domain/history/activity-event';

interface HistoryItem {
  id: string;
  event: ActivityEvent;
  isFirstInDay: boolean;
  isLastInDay: boolean;
}

function isDayBoundary(event: ActivityEvent, adjacentEvent?: ActivityEvent): boolean {
  return !adjacentEvent || !isSameDay(event.at, adjacentEvent.at);
}

/** Marks where each day of the phone's time zone starts and ends in sorted `events`. */
export function buildHistoryItems(events: ActivityEvent[]): HistoryItem[] {
  return events.map((event, index) => ({
    id: event.id,
    event,
    isFirstInDay: isDayBoundary(event, events[index - 1]),
    isLastInDay: isDayBoundary(event, events[index + 1]),
  }));
}
