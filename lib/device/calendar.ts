import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceCalendar } from '@/lib/services';

/** On Android and from iOS 17 the event form runs outside the app and needs no permission. */
async function requestEventFormAccess(): Promise<boolean> {
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const calendar: DeviceCalendar = {
  async addEvent({ title, startAt, endAt, location, notes }) {
    if (!(await requestEventFormAccess())) {
      return 'permission_denied';
    }

    const { action } = await createEventInCalendarAsync({
      title,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
      location,
      notes,
    });

    return action === 'saved' ? 'saved' : 'closed';
  },
};
