import { getRevisionDeadline } from '@/domain/reviews/revision-deadline';

it.each(['00:00:00', '23:59:30'])('returns 23:59 of the same local day for %s', (time) => {
  const revisionDeadline = getRevisionDeadline(Date.parse(`2027-01-14T${time}+07:00`));

  expect(revisionDeadline).toBe(Date.parse('2027-01-14T23:59:00+07:00'));
});
