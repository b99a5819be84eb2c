import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Chapter } from '@/domain/chapters/chapter';
import { getDraftStorageKey } from '@/domain/files/storage-key';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline, OfflineError } from '@/lib/connectivity';
import type {
  DraftUpload,
  DraftUploadRequest,
  InterruptedUpload,
  UploadAttempt,
} from '@/lib/drafts/draft-upload';
import type { Services } from '@/lib/services';
import { getCacheKey } from '@/lib/storage/storage-keys';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';

/** Holds one upload per chapter in React Query, so that it continues after its screen closes. */
export class DraftUploadStore {
  constructor(
    private readonly uid: string,
    private readonly queryClient: QueryClient,
    private readonly services: Services,
  ) {}

  getQueryKey(chapterId: string): QueryKey {
    return [this.uid, this.getLocalKey(chapterId)];
  }

  loadInterruptedUpload(chapterId: string): Promise<InterruptedUpload | null> {
    return loadValue(this.getLocalKey(chapterId));
  }

  getAttempt(chapterId: string): UploadAttempt | null {
    const upload = this.getUpload(chapterId);
    return upload?.status === 'interrupted' ? null : upload;
  }

  /** Returns `ignored` if the chapter has a running upload, or if this one was cancelled. */
  async runUpload(request: DraftUploadRequest): Promise<'uploaded' | 'failed' | 'ignored'> {
    const { chapter, file, draftId } = request;
    const previousAttempt = this.getAttempt(chapter.id);
    if (previousAttempt?.status === 'running') {
      return 'ignored';
    }

    const attempt: UploadAttempt = {
      ...request,
      status: 'running',
      fraction: previousAttempt?.fraction ?? 0,
      controller: new AbortController(),
    };
    this.setUpload(chapter.id, attempt);
    this.saveInterruptedUpload(chapter.id, { status: 'interrupted', draftId, fileName: file.name });

    try {
      await this.sendDraft(attempt);
      this.clearUpload(chapter.id, draftId);
      return 'uploaded';
    } catch (error) {
      return this.recordFailure(attempt, error);
    }
  }

  cancelUpload({ id: chapterId, supervisionId }: Chapter): void {
    const upload = this.getUpload(chapterId);
    if (!upload) {
      return;
    }

    this.getAttempt(chapterId)?.controller.abort();
    this.clearUpload(chapterId, upload.draftId);

    // A failure is harmless: the server deletes an upload that has no Draft after 24 hours.
    const storageKey = getDraftStorageKey(supervisionId, upload.draftId);
    this.services.fileStore.remove(storageKey).catch(() => {});
  }

  clearUpload(chapterId: string, draftId: string): void {
    if (this.getUpload(chapterId)?.draftId === draftId) {
      this.setUpload(chapterId, null);
      this.saveInterruptedUpload(chapterId, null);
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
    const currentAttempt = this.getAttempt(attempt.chapter.id);
    if (currentAttempt?.controller !== attempt.controller) {
      return false;
    }

    this.setUpload(attempt.chapter.id, { ...currentAttempt, ...changes });
    return true;
  }

  private getUpload(chapterId: string): DraftUpload | null {
    return this.queryClient.getQueryData<DraftUpload | null>(this.getQueryKey(chapterId)) ?? null;
  }

  private setUpload(chapterId: string, upload: DraftUpload | null): void {
    this.queryClient.setQueryData(this.getQueryKey(chapterId), upload);
  }

  private saveInterruptedUpload(chapterId: string, upload: InterruptedUpload | null): void {
    saveValue(this.getLocalKey(chapterId), upload).catch((error) =>
      this.services.crashReporter.reportError(error),
    );
  }

  private getLocalKey(chapterId: string): string {
    return getCacheKey(this.uid, `draftUpload/${chapterId}`);
  }
}
