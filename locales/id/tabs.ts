import type { tabs as english } from '../en/tabs';
import type { IndonesianTranslations } from '../keys';

export const tabs: IndonesianTranslations<typeof english> = {};
