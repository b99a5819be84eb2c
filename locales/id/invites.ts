import type { invites as english } from '../en/invites';
import type { IndonesianTranslations } from '../keys';

export const invites: IndonesianTranslations<typeof english> = {};
