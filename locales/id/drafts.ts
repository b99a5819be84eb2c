import type { drafts as english } from '../en/drafts';
import type { IndonesianTranslations } from '../keys';

export const drafts: IndonesianTranslations<typeof english> = {};
