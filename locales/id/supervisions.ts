import type { supervisions as english } from '../en/supervisions';
import type { IndonesianTranslations } from '../keys';

export const supervisions: IndonesianTranslations<typeof english> = {};
