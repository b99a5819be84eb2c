import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { findNextMeeting } from '@/lib/meetings/find-next-meeting';
import { BOOKED_AT as NOW, buildMeeting } from '@/tests/support/meeting-times';

const request = buildMeeting('request', 'requested', HOUR_MS);
const approved = buildMeeting('approved', 'approved', DAY_MS);

it('prefers an approved meeting to an earlier request', () => {
  expect(findNextMeeting([request, approved], NOW)).toBe(approved);
});

it('returns an approved meeting until it ends', () => {
  const ongoing = buildMeeting('ongoing', 'approved', -MINUTE_MS);

  expect(findNextMeeting([approved, ongoing], NOW)).toBe(ongoing);
});

it('falls back to the earliest request that has not started', () => {
  const unanswered = buildMeeting('unanswered', 'requested', -MINUTE_MS);

  expect(findNextMeeting([unanswered, request], NOW)).toBe(request);
});
