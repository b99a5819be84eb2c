import type { auth as english } from '../en/auth';
import type { IndonesianTranslations } from '../keys';

export const auth: IndonesianTranslations<typeof english> = {};
