import type { IconName } from '@/components/ui/icon';
import type { MeetingMode } from '@/domain/meetings/meeting';

export const MODE_ICONS: Record<MeetingMode, IconName> = {
  in_person: 'location-outline',
  virtual: 'videocam-outline',
};
