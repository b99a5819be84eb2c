import type { officeHours as english } from '../en/office-hours';
import type { IndonesianTranslations } from '../keys';

export const officeHours: IndonesianTranslations<typeof english> = {};
