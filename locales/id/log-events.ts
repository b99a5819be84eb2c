import type { logEvents as english } from '../en/log-events';
import type { IndonesianTranslations } from '../keys';

export const logEvents: IndonesianTranslations<typeof english> = {};
