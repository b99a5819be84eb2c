import {
  completeChapter,
  createChapter,
  requestRevision,
  uploadDraft,
  type ChapterFixture,
  type DraftFixture,
} from '@/dev/backend/chapter-fixture';
import type { SupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createSamplePdf } from '@/dev/seed/sample-pdf';
import type { SampleStudent } from '@/dev/seed/sample-students';
import { getSeedTime } from '@/dev/seed/seed-time';
import { getRevisionDeadline } from '@/domain/reviews/revision-deadline';

interface SampleChapter {
  title: string;
  fileStem: string;
  noteBodies: string[];
}

export const SAMPLE_CHAPTERS: SampleChapter[] = [
  {
    title: 'Introduction',
    fileStem: 'Bab 1',
    noteBodies: ['Narrow the problem statement.', 'Cite a source for the 2024 figures.'],
  },
  {
    title: 'Literature Review',
    fileStem: 'Bab 2',
    noteBodies: ['Compare the earlier studies in one table.'],
  },
  {
    title: 'Research Method',
    fileStem: 'Bab 3',
    noteBodies: [
      'Explain how the samples were chosen across the four districts.',
      'State the train, validation and test split.',
    ],
  },
  {
    title: 'Results and Discussion',
    fileStem: 'Bab 4',
    noteBodies: ['Discuss the cases where the method fails.'],
  },
  {
    title: 'Conclusion',
    fileStem: 'Bab 5',
    noteBodies: ['Answer each research question in turn.'],
  },
];

async function uploadSampleDraft(
  chapter: ChapterFixture,
  sample: SampleChapter,
  dayOffset: number,
): Promise<DraftFixture> {
  return uploadDraft(chapter, {
    fileName: chapter.draftId ? `${sample.fileStem} revisi.pdf` : `${sample.fileStem}.pdf`,
    bytes: await createSamplePdf(sample.title, 'This is a sample draft.'),
    now: getSeedTime(dayOffset, 20.25),
  });
}

/** Uploads a first version, and requests its revision on `dayOffset`, due a week later. */
async function seedRevisionRequest(
  chapter: ChapterFixture,
  sample: SampleChapter,
  dayOffset: number,
): Promise<DraftFixture> {
  const draft = await uploadSampleDraft(chapter, sample, dayOffset - 2);
  const attachment = {
    fileName: `${sample.fileStem} koreksi.pdf`,
    bytes: await createSamplePdf(sample.title, sample.noteBodies.join('\n')),
  };

  const { noteIds } = await requestRevision(draft, {
    notes: sample.noteBodies.map((body, index) => ({
      body,
      pageNumber: 4 + 3 * index,
      attachment: index === 0 ? attachment : undefined,
    })),
    revisionDeadline: getRevisionDeadline(getSeedTime(dayOffset + 7, 12)),
    now: getSeedTime(dayOffset, 8.2),
  });

  for (const noteId of noteIds.slice(1)) {
    const reply = { noteId, body: 'Understood, Bu. I will add it to the next version.' };
    await runCommandAs(chapter.student, 'replyToNote', reply, { now: getSeedTime(dayOffset, 9) });
  }
  return draft;
}

async function seedCurrentChapter(
  chapter: ChapterFixture,
  sample: SampleChapter,
  { stage, dayOffset }: NonNullable<SampleStudent['currentChapter']>,
): Promise<DraftFixture> {
  switch (stage) {
    case 'uploaded':
      return uploadSampleDraft(chapter, sample, dayOffset);
    case 'needs_revision':
      return seedRevisionRequest(chapter, sample, dayOffset);
    case 'revised':
      return uploadSampleDraft(
        await seedRevisionRequest(chapter, sample, dayOffset - 4),
        sample,
        dayOffset,
      );
  }
}

export async function seedChapters(
  supervision: SupervisionFixture,
  student: SampleStudent,
): Promise<void> {
  const { completedChapterCount, currentChapter } = student;

  for (const [index, sample] of SAMPLE_CHAPTERS.entries()) {
    const chapter = await createChapter(supervision, {
      title: sample.title,
      now: getSeedTime(-110, 15) + index,
    });

    if (index < completedChapterCount) {
      const dayOffset = -90 + 18 * index;
      const stage = index === 0 ? 'revised' : 'uploaded';
      const draft = await seedCurrentChapter(chapter, sample, { stage, dayOffset });
      await completeChapter(draft, { now: getSeedTime(dayOffset + 3, 11) });
    } else if (index === completedChapterCount && currentChapter) {
      await seedCurrentChapter(chapter, sample, currentChapter);
    }
  }
}
