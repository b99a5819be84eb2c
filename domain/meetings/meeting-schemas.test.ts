import { meetingFieldsSchema } from './meeting-schemas';

const fields = {
  startAt: Date.UTC(2027, 0, 13, 3),
  durationMin: 30,
  mode: 'in_person',
  location: 'Room B-204',
  agenda: 'Sampling',
};

function getFieldErrors(changes) {
  const { error } = meetingFieldsSchema.safeParse({ ...fields, ...changes });
  const issues = error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
}

it('trims a video link and lowercases only its scheme', () => {
  const input = { ...fields, mode: 'virtual', videoLink: ' HTTPS://meet.example/aBc ' };

  expect(meetingFieldsSchema.parse(input).videoLink).toBe('https://meet.example/aBc');
});

it.each([undefined, null, '', 'http://meet.example', 'https://', 'https:///abc', 'https://a b'])(
  'rejects a virtual meeting with videoLink=%p',
  (videoLink) => {
    expect(getFieldErrors({ mode: 'virtual', videoLink })).toEqual({
      videoLink: 'meetings.validation.videoLinkInvalid',
    });
  },
);

it.each([undefined, null, '   '])('rejects an in-person meeting with location=%p', (location) => {
  expect(getFieldErrors({ location })).toEqual({ location: 'validation.required' });
});

it('discards an invalid link that an in-person meeting does not use', () => {
  expect(meetingFieldsSchema.parse({ ...fields, videoLink: 'meet' }).videoLink).toBeNull();
});

it('discards the location of a virtual meeting', () => {
  const input = { ...fields, mode: 'virtual', videoLink: 'https://meet.example' };

  expect(meetingFieldsSchema.parse(input).location).toBeNull();
});

it.each([
  [14, 'meetings.validation.durationTooShort:15'],
  [15, undefined],
  [180, undefined],
  [181, 'meetings.validation.durationTooLong:180'],
  [30.5, 'meetings.validation.durationNotWhole'],
  [NaN, 'meetings.validation.durationNotWhole'],
])('gives durationMin=%p the error %p', (durationMin, expectedError) => {
  expect(getFieldErrors({ durationMin }).durationMin).toBe(expectedError);
});

it('limits the agenda to 1000 characters', () => {
  expect(getFieldErrors({ agenda: 'a'.repeat(1001) })).toEqual({
    agenda: 'validation.tooLong:1000',
  });
});

it('reports every invalid field at once', () => {
  const errors = getFieldErrors({ durationMin: NaN, agenda: ' ', mode: 'virtual' });

  expect(Object.keys(errors)).toEqual(['durationMin', 'agenda', 'videoLink']);
});
