import type { meetingEvents as english } from '../en/meeting-events';
import type { IndonesianTranslations } from '../keys';

export const meetingEvents: IndonesianTranslations<typeof english> = {};
