import type { notes as english } from '../en/notes';
import type { IndonesianTranslations } from '../keys';

export const notes: IndonesianTranslations<typeof english> = {};
