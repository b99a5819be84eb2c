import type { notifications as english } from '../en/notifications';
import type { IndonesianTranslations } from '../keys';

export const notifications: IndonesianTranslations<typeof english> = {};
