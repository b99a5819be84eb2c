import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Chapter } from '@/domain/chapters/chapter';
import type { LocalFile } from '@/domain/files/file-store';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline, OfflineError } from '@/lib/connectivity';
import type { Services } from '@/lib/services';

/** A retry repeats the request, so it resumes the same file and creates at most one Draft. */
export interface DraftUploadRequest {
  /** The chapter as it was when the file was picked. */
  chapter: Chapter;
  file: LocalFile;
  draftId: string;
  idempotencyKey: string;
}

export interface DraftUpload {
  request: DraftUploadRequest;
  fraction: number;
  /** Null while the upload is running. */
  error: unknown;
  /** Identifies one attempt. */
  controller: AbortController;
}

/** Holds one upload per chapter in React Query, so that it continues after its screen closes. */
export class DraftUploadStore {
  constructor(
    private readonly uid: string,
    private readonly queryClient: QueryClient,
    private readonly services: Services,
  ) {}

  getQueryKey(chapterId: string): QueryKey {
    return [this.uid, 'draftUpload', chapterId];
  }

  getUpload(chapterId: string): DraftUpload | null {
    return this.queryClient.getQueryData<DraftUpload | null>(this.getQueryKey(chapterId)) ?? null;
  }

  /** Returns `ignored` if the chapter has a running upload, or if this one was cancelled. */
  async runUpload(request: DraftUploadRequest): Promise<'uploaded' | 'failed' | 'ignored'> {
    const previousUpload = this.getUpload(request.chapter.id);
    if (previousUpload?.error === null) {
      return 'ignored';
    }

    const fraction = previousUpload?.fraction ?? 0;
    const upload = { request, fraction, error: null, controller: new AbortController() };
    this.queryClient.setQueryData(this.getQueryKey(request.chapter.id), upload);

    try {
      await this.sendDraft(upload);
      this.clearUpload(upload);
      return 'uploaded';
    } catch (error) {
      return this.recordFailure(upload, error);
    }
  }

  cancelUpload(chapterId: string): void {
    const upload = this.getUpload(chapterId);
    if (!upload) {
      return;
    }

    this.clearUpload(upload);
    upload.controller.abort();

    // A failure is harmless: the server deletes an upload that has no Draft after 24 hours.
    const { chapter, draftId } = upload.request;
    this.services.fileStore
      .remove(getDraftStorageKey(chapter.supervisionId, draftId))
      .catch(() => {});
  }

  clearUpload(upload: DraftUpload): void {
    this.updateUpload(upload, null);
  }

  private async sendDraft(upload: DraftUpload): Promise<void> {
    const { fileStore, firebase } = this.services;
    const { chapter, file, draftId, idempotencyKey } = upload.request;
    assertOnline();

    await fileStore.upload(
      file,
      getDraftStorageKey(chapter.supervisionId, draftId),
      (fraction) => this.updateUpload(upload, { fraction: Math.max(fraction, upload.fraction) }),
      upload.controller.signal,
    );

    await sendCommand(firebase.functions, {
      commandName: 'createDraft',
      idempotencyKey,
      input: { chapterId: chapter.id, draftId, fileName: file.name, mimeType: file.mimeType },
    });
  }

  private recordFailure(upload: DraftUpload, error: unknown): 'failed' | 'ignored' {
    if (!this.isCurrentAttempt(upload)) {
      return 'ignored';
    }

    if (!(error instanceof OfflineError)) {
      this.services.crashReporter.reportError(error);
    }

    this.updateUpload(upload, { error });
    return 'failed';
  }

  private isCurrentAttempt({ request, controller }: DraftUpload): boolean {
    return this.getUpload(request.chapter.id)?.controller === controller;
  }

  /** An attempt can settle after a cancellation or a sign-out, and must then change nothing. */
  private updateUpload(upload: DraftUpload, changes: Partial<DraftUpload> | null): void {
    if (this.isCurrentAttempt(upload)) {
      this.queryClient.setQueryData<DraftUpload | null>(
        this.getQueryKey(upload.request.chapter.id),
        (current) => current && changes && { ...current, ...changes },
      );
    }
  }
}
