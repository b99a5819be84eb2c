import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import {
  completeChapter,
  createChapter,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createMessages } from '@/dev/backend/message-fixture';
import type { SupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import type { ReadableRecords } from '@/domain/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';

/** The emulator hangs on a commit over 4 MiB. */
const BATCH_SIZE = 1000;

const SAMPLE_TEXT =
  'Explain how the samples were chosen across the four districts, and state the split between the training, validation and test sets. Compare the result with the two earlier studies, and discuss the cases where the method fails.';

export interface RecordCounts {
  draftCount: number;
  noteCount: number;
  messageCount: number;
  eventCount: number;
}

/** Adds copies of a supervision's first record until it has `totalCount`. */
async function copyRecords<Name extends 'drafts' | 'notes' | 'activityEvents'>(
  collectionName: Name,
  supervisionId: string,
  totalCount: number,
  getChanges: (index: number) => Partial<ReadableRecords[Name]>,
): Promise<void> {
  const collection = getCollection(collectionName);
  const { docs } = await collection.where('supervisionId', '==', supervisionId).get();
  const template = docs[0]?.data();
  if (!template) {
    throw new Error(`supervisionId=${supervisionId} has no ${collectionName} to copy`);
  }

  for (let offset = docs.length; offset < totalCount; offset += BATCH_SIZE) {
    const batch = getFirestore().batch();
    for (let index = offset; index < Math.min(offset + BATCH_SIZE, totalCount); index += 1) {
      const id = randomUUID();
      batch.set<ReadableRecords[Name], object>(collection.doc(id), {
        ...template,
        ...getChanges(index),
        id,
      });
    }
    await batch.commit();
  }
}

/** Creates six chapters: one completed, one that needs revision and one that awaits review. */
async function createSampleChapters(fixture: SupervisionFixture, now: number): Promise<void> {
  const { student, supervisionId } = fixture;

  await completeChapter(await createChapter(fixture, { title: 'Introduction', now }), { now });

  const revisedChapter = await createChapter(fixture, { title: 'Literature Review', now });
  await requestRevision(await uploadDraft(revisedChapter, { now }), {
    notes: [{ body: SAMPLE_TEXT }],
    now,
  });

  await uploadDraft(await createChapter(fixture, { title: 'Research Method', now }), { now });

  const chapterTitles = ['Results', 'Discussion', 'Conclusion'];
  await runCommandAs(student, 'createChapters', { supervisionId, chapterTitles }, { now });
}

/** Fills a supervision. Commands write the first records of each kind; the rest are copies. */
export async function populateSupervision(
  fixture: SupervisionFixture,
  { draftCount, noteCount, messageCount, eventCount }: RecordCounts,
): Promise<void> {
  const { student, lecturer, supervisionId } = fixture;
  const now = Date.now() - DAY_MS;

  await createSampleChapters(fixture, now);
  await copyRecords('drafts', supervisionId, draftCount, (index) => ({ version: index }));
  await copyRecords('notes', supervisionId, noteCount, (index) => ({ createdAt: now + index }));
  await copyRecords('activityEvents', supervisionId, eventCount, (index) => ({
    at: now - index * HOUR_MS,
  }));

  const messages = Array.from({ length: messageCount }, (_, index) => ({
    sender: index % 2 === 0 ? student : lecturer,
    body: `Message ${index}. ${SAMPLE_TEXT.slice(0, (index * 37) % 160)}`,
    sentAt: now - index * 20 * MINUTE_MS,
    readAt: now,
  }));
  for (let offset = 0; offset < messageCount; offset += BATCH_SIZE) {
    await createMessages(fixture, messages.slice(offset, offset + BATCH_SIZE));
  }
}
