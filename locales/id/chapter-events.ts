import type { chapterEvents as english } from '../en/chapter-events';
import type { IndonesianTranslations } from '../keys';

export const chapterEvents: IndonesianTranslations<typeof english> = {};
