import type { dashboard as english } from '../en/dashboard';
import type { IndonesianTranslations } from '../keys';

export const dashboard: IndonesianTranslations<typeof english> = {};
