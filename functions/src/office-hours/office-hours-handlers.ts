import { listAvailableSlots } from '@/functions/src/office-hours/list-available-slots';
import { saveOfficeHours } from '@/functions/src/office-hours/save-office-hours';

export const officeHoursHandlers = { saveOfficeHours, listAvailableSlots };
