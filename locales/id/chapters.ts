import type { chapters as english } from '../en/chapters';
import type { IndonesianTranslations } from '../keys';

export const chapters: IndonesianTranslations<typeof english> = {};
