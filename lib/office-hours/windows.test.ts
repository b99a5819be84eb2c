import { getNewWindowFormValues, getWindowKey, sortWindows } from '@/lib/office-hours/windows';

it('sorts windows from Monday to Sunday, then by start', () => {
  const windows = [
    { weekday: 0, startMinute: 480 },
    { weekday: 1, startMinute: 780 },
    { weekday: 1, startMinute: 540 },
  ];

  expect(sortWindows(windows).map(getWindowKey)).toEqual(['1-540', '1-780', '0-480']);
});

it('copies the last window to the first unused weekday', () => {
  const window = { weekday: 1, startMinute: 780, endMinute: 900, location: 'Room B-204' };

  expect(getNewWindowFormValues([window])).toMatchObject({ ...window, weekday: 2 });
});
