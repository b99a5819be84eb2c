import { CommandError } from '@/domain/commands/command-error';
import { listChunkRanges } from '@/domain/files/chunks';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import {
  listChunkSummaries,
  writeChunk,
  type ChunkSummary,
} from '@/functions/src/files/file-chunks';
import type { ParsedKey } from '@/functions/src/files/parse-file-request';
import {
  createFileMetadata,
  getFileCollection,
  getFileMetadata,
  removeFile,
  type FileMetadata,
  type FileProperties,
} from '@/functions/src/files/stored-files';

const MAX_SUPERVISION_SIZE_BYTES = 2 * 1024 ** 3;
const UPLOADER_ROLES = { drafts: 'student', notes: 'lecturer' } as const;

type UploadRequest = ParsedKey & FileProperties;

interface KeyState {
  file: FileMetadata | null;
  isReadOnly: boolean;
}

/** Authorizes the caller as the uploader of the key, then loads what the key holds. */
async function loadKeyState(
  context: CommandContext,
  { key, supervisionId, collectionName, recordId }: ParsedKey,
): Promise<KeyState> {
  await loadActiveSupervision(context, supervisionId, UPLOADER_ROLES[collectionName]);

  const [file, record] = await Promise.all([
    getFileMetadata(context.transaction, key),
    context.transaction.getRecord(getCollection(collectionName), recordId),
  ]);

  return { file, isReadOnly: file?.expiresAt === null || record?.supervisionId === supervisionId };
}

function assertWritable(key: string, { isReadOnly }: KeyState): void {
  if (isReadOnly) {
    throw new CommandError('already_exists', `key=${key} belongs to a Draft or a Note`);
  }
}

function isSameUpload(file: FileProperties, upload: FileProperties): boolean {
  return file.sizeBytes === upload.sizeBytes && file.mimeType === upload.mimeType;
}

async function createUpload(
  { transaction, now }: CommandContext,
  upload: UploadRequest,
  replacedFile: FileMetadata | null,
): Promise<FileMetadata> {
  const files = await transaction.listRecords(
    getFileCollection().where('supervisionId', '==', upload.supervisionId),
  );

  const totalSizeBytes = files
    .filter((file) => file.id !== replacedFile?.id)
    .reduce((sum, file) => sum + file.sizeBytes, upload.sizeBytes);
  if (totalSizeBytes > MAX_SUPERVISION_SIZE_BYTES) {
    throw new CommandError(
      'limit_exceeded',
      `totalSizeBytes=${totalSizeBytes}, expected at most ${MAX_SUPERVISION_SIZE_BYTES}`,
    );
  }

  return createFileMetadata(transaction, upload.key, upload, now);
}

/**
 * Starts or resumes an upload. Resuming writes nothing, so it is allowed on a read-only key: the
 * app repeats the upload when the response to `createDraft` was lost.
 */
export async function openUpload(
  context: CommandContext,
  upload: UploadRequest,
): Promise<{ storedChunks: ChunkSummary[] }> {
  const state = await loadKeyState(context, upload);
  if (state.file && isSameUpload(state.file, upload)) {
    return { storedChunks: await listChunkSummaries(context.transaction, state.file.uploadId) };
  }

  assertWritable(upload.key, state);

  await createUpload(context, upload, state.file);
  return { storedChunks: [] };
}

/** Stores one chunk, and starts the upload if `openUpload` has not. */
export async function storeChunk(
  context: CommandContext,
  upload: UploadRequest,
  chunkIndex: number,
  bytes: Buffer = Buffer.alloc(0),
): Promise<void> {
  const state = await loadKeyState(context, upload);
  assertWritable(upload.key, state);

  if (bytes.length !== listChunkRanges(upload.sizeBytes)[chunkIndex]?.length) {
    throw new CommandError(
      'invalid_input',
      `sizeBytes=${upload.sizeBytes} has no chunkIndex=${chunkIndex} of length=${bytes.length}`,
    );
  }

  const { uploadId } =
    state.file && isSameUpload(state.file, upload)
      ? state.file
      : await createUpload(context, upload, state.file);
  writeChunk(context.transaction, uploadId, chunkIndex, bytes);
}

export async function removeUpload(context: CommandContext, parsedKey: ParsedKey): Promise<void> {
  assertWritable(parsedKey.key, await loadKeyState(context, parsedKey));

  removeFile(context.transaction, parsedKey.key);
}
