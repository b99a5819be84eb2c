import type { broadcast as english } from '../en/broadcast';
import type { IndonesianTranslations } from '../keys';

export const broadcast: IndonesianTranslations<typeof english> = {};
