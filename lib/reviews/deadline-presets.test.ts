import { getDeadlineOption, getPresetDeadline } from '@/lib/reviews/deadline-presets';

const NOW = new Date(2027, 0, 30, 9, 15).getTime();

it.each([
  ['threeDays', 2],
  ['oneWeek', 6],
  ['twoWeeks', 13],
])('ends %s from 30 January at 23:59 on %i February', (preset, dayOfMonth) => {
  expect(getPresetDeadline(preset, NOW)).toBe(new Date(2027, 1, dayOfMonth, 23, 59).getTime());
});

it("shows the previous day's preset as a custom date", () => {
  const deadline = getPresetDeadline('oneWeek', NOW);

  expect(getDeadlineOption(deadline, new Date(2027, 0, 31).getTime())).toBe('custom');
});
