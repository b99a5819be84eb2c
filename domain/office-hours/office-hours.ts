import type { MeetingVenue } from '@/domain/meetings/meeting';

export interface OfficeHoursWindow extends MeetingVenue {
  /** From 0 (Sunday) to 6 (Saturday). */
  weekday: number;
  /** Wall-clock minutes after midnight: 540 is 09:00. */
  startMinute: number;
  endMinute: number;
  slotDurationMin: number;
}

export interface OfficeHours {
  /** The lecturer's uid. */
  id: string;
  /** The IANA time zone of every window's weekday and minutes. */
  timeZone: string;
  windows: OfficeHoursWindow[];
  updatedAt: number;
}

export interface OfficeHoursSlot extends MeetingVenue {
  startAt: number;
  durationMin: number;
}
