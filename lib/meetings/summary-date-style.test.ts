import { selectSummaryDateStyle } from '@/lib/meetings/summary-date-style';

const NOW = Date.parse('2027-01-11T08:00');

it.each([
  ['2027-01-10T23:59', 'date'],
  ['2027-01-11T00:00', null],
  ['2027-01-17T23:59', null],
  ['2027-01-18T00:00', 'date'],
  ['2028-01-12T10:00', 'dateYear'],
])('gives startAt=%s the style %s on 11 January 2027', (startAt, expectedStyle) => {
  const meeting = { status: 'approved', startAt: Date.parse(startAt) };

  expect(selectSummaryDateStyle(meeting, NOW)).toBe(expectedStyle);
});

it('shows the date of a declined meeting of this week, which is listed as past', () => {
  const meeting = { status: 'declined', startAt: Date.parse('2027-01-12T10:00') };

  expect(selectSummaryDateStyle(meeting, NOW)).toBe('date');
});
