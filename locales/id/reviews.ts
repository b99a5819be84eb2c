import type { reviews as english } from '../en/reviews';
import type { IndonesianTranslations } from '../keys';

export const reviews: IndonesianTranslations<typeof english> = {};
