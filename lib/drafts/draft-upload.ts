import type { Chapter } from '@/domain/chapters/chapter';
import type { LocalFile } from '@/domain/files/file-store';

/** A retry repeats the request, so it resumes the same file and creates at most one Draft. */
export interface DraftUploadRequest {
  /** The chapter as it was when the file was picked. */
  chapter: Chapter;
  file: LocalFile;
  draftId: string;
  idempotencyKey: string;
}

export interface UploadAttempt extends DraftUploadRequest {
  status: 'running' | 'failed';
  fraction: number;
  error?: unknown;
  /** Also identifies the attempt. */
  controller: AbortController;
}

/** Stored on the phone while an upload is unfinished: sign-out warns of it and a launch shows it. */
export interface InterruptedUpload {
  status: 'interrupted';
  draftId: string;
  fileName: string;
}

export type DraftUpload = UploadAttempt | InterruptedUpload;
