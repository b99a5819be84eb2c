import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from '@/lib/device/calendar';

jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const TEXTS = { title: 'Bimbingan', location: 'https://meet.example/abc', notes: 'Bab 2' };
const EVENT = { ...TEXTS, startAt: Date.UTC(2027, 0, 12, 3), endAt: Date.UTC(2027, 0, 12, 4) };

const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  getSystemVersion.mockReturnValue(Platform.select({ ios: '17.0', android: 35 }));
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

it('opens the filled event form without requesting permission', async () => {
  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...TEXTS,
    startDate: new Date(EVENT.startAt),
    endDate: new Date(EVENT.endAt),
  });
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('reports the action %s as %s', async (action, expectedResult) => {
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
});

if (Platform.OS === 'ios') {
  it.each([
    ['saved', true],
    ['permission_denied', false],
  ])('returns %s on iOS 16 when granted=%s', async (expectedResult, granted) => {
    getSystemVersion.mockReturnValue('16.7.2');
    requestCalendarPermissionsAsync.mockResolvedValue({ granted });

    expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
  });
}
