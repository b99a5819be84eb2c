import { createMessages } from '@/dev/backend/message-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
  type SupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { runCommandAs, type TestUser } from '@/dev/backend/test-user';
import { OTHER_STUDENTS, PRIMARY_STUDENT, type SampleStudent } from '@/dev/seed/sample-students';
import { SAMPLE_CHAPTERS, seedChapters } from '@/dev/seed/seed-chapters';
import { seedNextMeeting, seedPastMeetings } from '@/dev/seed/seed-meetings';
import { getSeedTime } from '@/dev/seed/seed-time';
import { TEST_LOGINS } from '@/dev/test-logins';
import { MINUTE_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

async function seedMessages(supervision: SupervisionFixture, bodies: string[]): Promise<void> {
  const messages = bodies.map((body, index) => {
    const isFromStudent = index % 2 === 0;
    const isUnread = isFromStudent && index === bodies.length - 1;
    const sentAt = getSeedTime(-1, 15) + index * 17 * MINUTE_MS;

    return {
      body,
      sender: isFromStudent ? supervision.student : supervision.lecturer,
      sentAt,
      readAt: isUnread ? null : sentAt + MINUTE_MS,
    };
  });

  await createMessages(supervision, messages);
}

async function seedStudent(
  lecturer: TestUser,
  sample: SampleStudent,
  meetingHour: number,
): Promise<SupervisionFixture> {
  const { fullName, idNumber, email, thesisTitle } = sample;
  const student = await createStudent({ fullName, idNumber, email, timeZone });
  const supervision = await createSupervisionFixture({
    student,
    lecturer,
    thesisTitle,
    now: getSeedTime(-110, 14),
  });

  await seedPastMeetings(supervision, sample, meetingHour);
  await seedChapters(supervision, sample);
  await seedNextMeeting(supervision, sample);
  await seedMessages(supervision, sample.messages ?? []);

  if (sample.completedChapterCount === SAMPLE_CHAPTERS.length) {
    const input = { supervisionId: supervision.supervisionId, status: 'completed' } as const;
    await runCommandAs(lecturer, 'setSupervisionStatus', input, { now: getSeedTime(-4, 16) });
  }
  return supervision;
}

async function seedLecturerActivity({
  lecturer,
  supervisionId,
}: SupervisionFixture): Promise<void> {
  await runCommandAs(lecturer, 'createInviteCode', { label: 'Rizky Ramadhan' });

  await runCommandAs(lecturer, 'saveOfficeHours', {
    timeZone,
    windows: [
      {
        weekday: 3,
        startMinute: 540,
        endMinute: 720,
        slotDurationMin: 30,
        mode: 'in_person',
        location: 'Room B-204',
      },
      {
        weekday: 5,
        startMinute: 540,
        endMinute: 600,
        slotDurationMin: 30,
        mode: 'virtual',
        videoLink: 'https://meet.example/sri',
      },
    ],
  });

  const heldAt = getSeedTime(-20, 12);
  const logEntry = {
    supervisionId,
    heldAt,
    topic: 'Data augmentation',
    advice: 'Augment the training set only.',
  };
  await runCommandAs(lecturer, 'createUnplannedLogEntry', logEntry, { now: heldAt });

  const broadcast = {
    supervisionIds: [supervisionId],
    body: 'Registration for the next defence period closes at the end of the month.',
  };
  await runCommandAs(lecturer, 'broadcastMessage', broadcast, { now: getSeedTime(-1, 19) });
}

async function seedSecondSupervisor(student: TestUser): Promise<void> {
  const now = getSeedTime(-12, 10);
  const lecturer = await createLecturer({
    fullName: 'Ir. Hendra Gunawan, M.T.',
    idNumber: '0021077902',
    email: 'hendra@kampus.example',
    timeZone,
  });
  const { supervisionId } = await createSupervisionFixture({
    student,
    lecturer,
    thesisTitle: PRIMARY_STUDENT.thesisTitle,
    now,
  });

  const chapterTitles = SAMPLE_CHAPTERS.map((chapter) => chapter.title);
  await runCommandAs(student, 'createChapters', { supervisionId, chapterTitles }, { now });
}

async function markOldNotificationsRead(): Promise<void> {
  const snapshot = await getCollection('notifications')
    .where('createdAt', '<', new Date(getSeedTime(-2, 0)))
    .get();

  await Promise.all(snapshot.docs.map(({ ref }) => ref.update({ read: true })));
}

/** Replays a semester through the server's commands, with the clock set to each past time. */
export async function seedSemester(): Promise<void> {
  const lecturer = await createLecturer({ email: TEST_LOGINS.lecturer.email, timeZone });
  await createStudent({
    fullName: 'Rizky Ramadhan',
    idNumber: 'D121211064',
    email: TEST_LOGINS.unlinkedStudent.email,
    timeZone,
  });

  const supervision = await seedStudent(lecturer, PRIMARY_STUDENT, 9);
  for (const [index, sample] of OTHER_STUDENTS.entries()) {
    await seedStudent(lecturer, sample, 10 + index);
  }

  await seedLecturerActivity(supervision);
  await seedSecondSupervisor(supervision.student);
  await markOldNotificationsRead();
}
