import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, type Auth } from 'firebase/auth';
import { z } from 'zod';

import { COMMAND_ERROR_REASONS, CommandError } from '@/domain/commands/command-error';
import { SECOND_MS } from '@/domain/time';
import { runAbortable } from '@/lib/files/run-abortable';
import { NetworkError } from '@/lib/network-error';

const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;
const UNAVAILABLE_STATUSES = [408, 429, 502, 503, 504];

const errorBodySchema = z.object({ reason: z.enum(COMMAND_ERROR_REASONS), message: z.string() });

interface FileRequest {
  method: 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface ParsedResponse {
  status: number;
  body: unknown;
}

async function getIdToken(auth: Auth): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new CommandError('forbidden', 'auth.currentUser is null');
  }

  try {
    return await auth.currentUser.getIdToken();
  } catch (error) {
    if (error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED) {
      throw new NetworkError('ID token refresh got no response', { cause: error });
    }
    throw error;
  }
}

function fetchWithTimeout({
  url,
  signal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...options
}: FileRequest): Promise<ParsedResponse> {
  return runAbortable(signal, async (controller) => {
    const timer = setTimeout(() => controller.abort(), timeoutMs);

    try {
      const response = await fetch(url, { ...options, signal: controller.signal });
      const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
      return { status: response.status, body: isJson ? await response.json() : null };
    } catch (error) {
      if (signal?.aborted) {
        throw error;
      }
      throw new NetworkError(`method=${options.method} failed or exceeded timeoutMs=${timeoutMs}`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
    }
  });
}

/** Sends an authenticated request to `handleFileRequest` and returns the JSON of its response. */
export async function sendFileRequest(auth: Auth, request: FileRequest): Promise<unknown> {
  const headers = { ...request.headers, Authorization: `Bearer ${await getIdToken(auth)}` };

  const { status, body } = await fetchWithTimeout({ ...request, headers });
  if (status === 200) {
    return body;
  }

  const errorBody = errorBodySchema.safeParse(body).data;
  if (errorBody) {
    throw new CommandError(errorBody.reason, errorBody.message);
  }

  const message = `method=${request.method} returned status=${status}`;
  throw UNAVAILABLE_STATUSES.includes(status) ? new NetworkError(message) : new Error(message);
}
