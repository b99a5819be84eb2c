import { officeHoursWindowsSchema } from './office-hours-schemas';

const window = {
  weekday: 3,
  startMinute: 600,
  endMinute: 660,
  slotDurationMin: 30,
  mode: 'in_person',
  location: 'Room B-204',
};

function listErrors(windows) {
  const issues = officeHoursWindowsSchema.safeParse(windows).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
}

it.each([
  ['no windows', []],
  ['windows that touch', [window, { ...window, startMinute: 660, endMinute: 720 }]],
  ['the same hours on two weekdays', [window, { ...window, weekday: 4 }]],
])('accepts %s', (_, windows) => {
  expect(listErrors(windows)).toEqual([]);
});

it.each([
  [{ endMinute: 600 }, '0.endMinute officeHours.validation.endNotAfterStart'],
  [{ endMinute: 629 }, '0.endMinute officeHours.validation.shorterThanSlot:30'],
  [{ location: ' ' }, '0.location validation.required'],
  [{ mode: 'virtual' }, '0.videoLink meetings.validation.videoLinkInvalid'],
])('rejects a window with %j', (changes, expectedError) => {
  expect(listErrors([{ ...window, ...changes }])).toEqual([expectedError]);
});

it('reports an overlap on the later window', () => {
  const windows = [window, { ...window, startMinute: 630, endMinute: 720 }];

  expect(listErrors(windows)).toEqual(['1.startMinute officeHours.validation.overlap']);
});
