import type { errors as english } from '../en/errors';
import type { IndonesianTranslations } from '../keys';

export const errors: IndonesianTranslations<typeof english> = {};
