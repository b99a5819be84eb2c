import type { meetings as english } from '../en/meetings';
import type { IndonesianTranslations } from '../keys';

export const meetings: IndonesianTranslations<typeof english> = {};
