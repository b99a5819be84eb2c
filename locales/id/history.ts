import type { history as english } from '../en/history';
import type { IndonesianTranslations } from '../keys';

export const history: IndonesianTranslations<typeof english> = {};
