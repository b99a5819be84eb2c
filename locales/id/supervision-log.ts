import type { supervisionLog as english } from '../en/supervision-log';
import type { IndonesianTranslations } from '../keys';

export const supervisionLog: IndonesianTranslations<typeof english> = {};
