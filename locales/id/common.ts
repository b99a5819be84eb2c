import type { common as english } from '../en/common';
import type { IndonesianTranslations } from '../keys';

export const common: IndonesianTranslations<typeof english> = {};
