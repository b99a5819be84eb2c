import {
  approveMeeting,
  createDoneMeeting,
  createRequestedMeeting,
} from '@/dev/backend/meeting-fixture';
import type { SupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import type { SampleStudent } from '@/dev/seed/sample-students';
import { getSeedTime } from '@/dev/seed/seed-time';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

const SAMPLE_MEETINGS = [
  { agenda: 'Topic and title', minutes: 'Topic agreed.' },
  { agenda: 'Background', minutes: 'Add recent figures from the statistics agency.' },
  { agenda: 'Problem statement', minutes: 'Limit the study to three research questions.' },
  { agenda: 'Choice of method', minutes: 'Start with a small baseline.' },
  { agenda: 'Related work', minutes: 'Compare the earlier studies in one table.' },
  { agenda: 'Research stages', minutes: 'Draw them as one diagram.' },
  { agenda: 'First results', minutes: 'Repeat each experiment five times.' },
  { agenda: 'Readiness for the defence', minutes: 'Ready to register for the defence.' },
];

/** The meetings start at `meetingHour`, so that no two students share one. */
export async function seedPastMeetings(
  supervision: SupervisionFixture,
  student: SampleStudent,
  meetingHour: number,
): Promise<void> {
  const { signedMeetingCount, hasUnsignedMeeting } = student;
  const doneMeetings = SAMPLE_MEETINGS.slice(0, signedMeetingCount + (hasUnsignedMeeting ? 1 : 0));

  for (const [index, { agenda, minutes }] of doneMeetings.entries()) {
    const startAt = getSeedTime(-103 + 14 * index, meetingHour);
    const { id: meetingId, endAt } = await createDoneMeeting(supervision, { agenda, startAt });

    if (index < signedMeetingCount) {
      await runCommandAs(
        supervision.lecturer,
        'saveMeetingMinutes',
        { meetingId, minutes },
        { now: endAt + MINUTE_MS },
      );
      await runCommandAs(
        supervision.lecturer,
        'createLogEntry',
        { meetingId },
        { now: endAt + 2 * MINUTE_MS },
      );
    }
  }
}

export async function seedNextMeeting(
  supervision: SupervisionFixture,
  { nextMeeting }: SampleStudent,
): Promise<void> {
  if (nextMeeting) {
    const { dayOffset, hour, isApproved, ...fields } = nextMeeting;
    const requestedAt = getSeedTime(-1, hour);
    const meeting = await createRequestedMeeting(supervision, {
      ...fields,
      startAt: getSeedTime(dayOffset, hour),
      now: requestedAt,
    });

    if (isApproved) {
      await approveMeeting(supervision, meeting, { now: requestedAt + HOUR_MS });
    }
  }
}
