import type { chat as english } from '../en/chat';
import type { IndonesianTranslations } from '../keys';

export const chat: IndonesianTranslations<typeof english> = {};
