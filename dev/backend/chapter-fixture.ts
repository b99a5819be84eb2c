import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { storeFile } from '@/dev/backend/file-fixture';
import {
  createSupervisionFixture,
  type SupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import type { Decision } from '@/domain/chapters/chapter';
import type { UploadedFile } from '@/domain/drafts/draft-commands';
import { getAttachmentStorageKey, getDraftStorageKey } from '@/domain/files/storage-key';
import type { ReviewNote } from '@/domain/reviews/review-commands';
import { DAY_MS } from '@/domain/time';

export interface ChapterFixture extends SupervisionFixture {
  chapterId: string;
  /** The draft that a review of this fixture refers to. */
  draftId: string | null;
}

export interface DraftFixture extends ChapterFixture {
  draftId: string;
  version: number;
}

interface FileOptions {
  fileName?: string;
  mimeType?: string;
  bytes?: Uint8Array;
}

interface NoteOptions extends Partial<Omit<ReviewNote, 'attachment'>> {
  attachment?: FileOptions;
}

interface ReviewOptions {
  /** A note is a revision request unless it sets `isRevisionRequest` to false. */
  notes?: NoteOptions[];
  resolvedNoteIds?: string[];
  status?: Decision['status'];
  revisionDeadline?: number;
  now?: number;
}

interface ReviewResult {
  noteIds: string[];
}

async function storeUpload(storageKey: string, options: FileOptions): Promise<UploadedFile> {
  const {
    fileName = 'Bab 3.pdf',
    mimeType = 'application/pdf',
    bytes = Buffer.from('%PDF-1.4'),
  } = options;

  await storeFile(storageKey, bytes, mimeType);
  return { fileName, mimeType };
}

async function prepareNote(
  supervisionId: string,
  { noteId = randomUUID(), attachment, ...fields }: NoteOptions,
): Promise<ReviewNote> {
  const storageKey = getAttachmentStorageKey(supervisionId, noteId);

  return {
    noteId,
    body: 'State the train, validation and test split.',
    isRevisionRequest: true,
    attachment: attachment && (await storeUpload(storageKey, attachment)),
    ...fields,
  };
}

export async function createChapter(
  supervision: SupervisionFixture,
  { title = 'Research Method', now }: { title?: string; now?: number } = {},
): Promise<ChapterFixture> {
  const { student, lecturer, supervisionId } = supervision;
  const input = { supervisionId, chapterTitles: [title] };

  const { chapterIds } = await runCommandAs(student, 'createChapters', input, { now });
  const [chapterId] = chapterIds;
  assert(chapterId, 'createChapters returned no chapterIds');

  return { student, lecturer, supervisionId, chapterId, draftId: null };
}

export async function uploadDraft(
  chapter: ChapterFixture,
  { draftId = randomUUID(), now, ...file }: FileOptions & { draftId?: string; now?: number } = {},
): Promise<DraftFixture> {
  const { student, supervisionId, chapterId } = chapter;
  const uploadedFile = await storeUpload(getDraftStorageKey(supervisionId, draftId), file);

  const input = { ...uploadedFile, chapterId, draftId };
  const { version } = await runCommandAs(student, 'createDraft', input, { now });

  return { ...chapter, draftId, version };
}

export async function submitReview(
  { lecturer, supervisionId, chapterId, draftId }: ChapterFixture,
  { notes: noteOptions = [], resolvedNoteIds = [], now, ...decision }: ReviewOptions,
): Promise<ReviewResult> {
  const notes = await Promise.all(noteOptions.map((note) => prepareNote(supervisionId, note)));

  const input = { ...decision, chapterId, draftId, notes, resolvedNoteIds };
  await runCommandAs(lecturer, 'submitReview', input, { now });

  return { noteIds: notes.map((note) => note.noteId) };
}

/** `revisionDeadline` defaults to three days after `now`. */
export function requestRevision(
  chapter: ChapterFixture,
  options: Omit<ReviewOptions, 'status'> = {},
): Promise<ReviewResult> {
  const { now = Date.now(), revisionDeadline = now + 3 * DAY_MS } = options;
  return submitReview(chapter, { ...options, status: 'needs_revision', revisionDeadline, now });
}

export function completeChapter(
  chapter: ChapterFixture,
  options: Pick<ReviewOptions, 'notes' | 'now'> = {},
): Promise<ReviewResult> {
  return submitReview(chapter, { ...options, status: 'completed' });
}

/** Submits one note without a decision and returns its id. */
export async function addNote(
  draft: DraftFixture,
  { noteId = randomUUID(), now, ...note }: NoteOptions & { now?: number } = {},
): Promise<string> {
  await submitReview(draft, { notes: [{ ...note, noteId }], now });
  return noteId;
}

/** Creates a supervision with one chapter. */
export async function createChapterFixture(): Promise<ChapterFixture> {
  return createChapter(await createSupervisionFixture());
}

/** Creates a supervision with one chapter whose first version awaits review. */
export async function createDraftFixture(): Promise<DraftFixture> {
  return uploadDraft(await createChapterFixture());
}
