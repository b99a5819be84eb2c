import type { StoredFile } from '@/domain/files/file-store';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export interface Draft extends SupervisionRecord, StoredFile {
  chapterId: string;
  version: number;
  uploadedBy: string;
  uploadedAt: number;
}
