import type { files as english } from '../en/files';
import type { IndonesianTranslations } from '../keys';

export const files: IndonesianTranslations<typeof english> = {};
