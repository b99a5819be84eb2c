import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Chapter } from '@/domain/chapters/chapter';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { getRecordUnsentKey } from '@/lib/chapters/unsent-work';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline, OfflineError } from '@/lib/connectivity';
import type {
  DraftUpload,
  DraftUploadRequest,
  InterruptedUpload,
  UploadAttempt,
} from '@/lib/drafts/draft-upload';
import type { Services } from '@/lib/services';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';

/** Holds one upload per chapter in React Query, so that it continues after its screen closes. */
export class DraftUploadStore {
  constructor(
    private readonly uid: string,
    private readonly queryClient: QueryClient,
    private readonly services: Services,
  ) {}

  getQueryKey(chapter: Chapter): QueryKey {
    return [this.uid, this.getLocalKey(chapter)];
  }

  loadInterruptedUpload(chapter: Chapter): Promise<InterruptedUpload | null> {
    return loadValue(this.getLocalKey(chapter));
  }

  getAttempt(chapter: Chapter): UploadAttempt | null {
    const upload = this.getUpload(chapter);
    return upload?.status === 'interrupted' ? null : upload;
  }

  /** Returns `ignored` if the chapter has a running upload, or if this one was cancelled. */
  async runUpload(request: DraftUploadRequest): Promise<'uploaded' | 'failed' | 'ignored'> {
    const { chapter, file, draftId } = request;
    const previousAttempt = this.getAttempt(chapter);
    if (previousAttempt?.status === 'running') {
      return 'ignored';
    }

    const attempt: UploadAttempt = {
      ...request,
      status: 'running',
      fraction: previousAttempt?.fraction ?? 0,
      controller: new AbortController(),
    };
    this.setUpload(chapter, attempt);
    this.saveInterruptedUpload(chapter, { status: 'interrupted', draftId, fileName: file.name });

    try {
      await this.sendDraft(attempt);
      this.clearUpload(chapter, draftId);
      return 'uploaded';
    } catch (error) {
      return this.recordFailure(attempt, error);
    }
  }

  cancelUpload(chapter: Chapter): void {
    const upload = this.getUpload(chapter);
    if (!upload) {
      return;
    }

    this.getAttempt(chapter)?.controller.abort();
    this.clearUpload(chapter, upload.draftId);

    // A failure is harmless: the server deletes an upload that has no Draft after 24 hours.
    const storageKey = getDraftStorageKey(chapter.supervisionId, upload.draftId);
    this.services.fileStore.remove(storageKey).catch(() => {});
  }

  clearUpload(chapter: Chapter, draftId: string): void {
    if (this.getUpload(chapter)?.draftId === draftId) {
      this.setUpload(chapter, null);
      this.saveInterruptedUpload(chapter, null);
    }
  }

  private async sendDraft(attempt: UploadAttempt): Promise<void> {
    const { fileStore, firebase } = this.services;
    const { chapter, file, draftId, idempotencyKey, controller } = attempt;
    assertOnline();

    await fileStore.upload(
      file,
      getDraftStorageKey(chapter.supervisionId, draftId),
      // A retry counts the stored chunks again from 0.
      (fraction) => this.updateAttempt(attempt, { fraction: Math.max(fraction, attempt.fraction) }),
      controller.signal,
    );

    await sendCommand(firebase.functions, {
      commandName: 'createDraft',
      idempotencyKey,
      input: { chapterId: chapter.id, draftId, fileName: file.name, mimeType: file.mimeType },
    });
  }

  private recordFailure(attempt: UploadAttempt, error: unknown): 'failed' | 'ignored' {
    const isUpdated = this.updateAttempt(attempt, { status: 'failed', error });
    if (!isUpdated) {
      return 'ignored';
    }

    if (!(error instanceof OfflineError)) {
      this.services.crashReporter.reportError(error);
    }
    return 'failed';
  }

  /** Returns false for an attempt that a cancellation or a sign-out has removed. */
  private updateAttempt(attempt: UploadAttempt, changes: Partial<UploadAttempt>): boolean {
    const currentAttempt = this.getAttempt(attempt.chapter);
    if (currentAttempt?.controller !== attempt.controller) {
      return false;
    }

    this.setUpload(attempt.chapter, { ...currentAttempt, ...changes });
    return true;
  }

  private getUpload(chapter: Chapter): DraftUpload | null {
    return this.queryClient.getQueryData<DraftUpload | null>(this.getQueryKey(chapter)) ?? null;
  }

  private setUpload(chapter: Chapter, upload: DraftUpload | null): void {
    this.queryClient.setQueryData(this.getQueryKey(chapter), upload);
  }

  private saveInterruptedUpload(chapter: Chapter, upload: InterruptedUpload | null): void {
    saveValue(this.getLocalKey(chapter), upload).catch((error) =>
      this.services.crashReporter.reportError(error),
    );
  }

  private getLocalKey(chapter: Chapter): string {
    return getRecordUnsentKey(this.uid, 'chapters', chapter, 'draftUpload');
  }
}
