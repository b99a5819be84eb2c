import type { settings as english } from '../en/settings';
import type { IndonesianTranslations } from '../keys';

export const settings: IndonesianTranslations<typeof english> = {};
