import type { LiveQuery } from '@/lib/cache/live-query';

export function getOfficeHoursQuery(lecturerId: string): LiveQuery<'officeHours'> {
  return { collection: 'officeHours', documentId: lecturerId };
}
