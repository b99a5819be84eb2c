import type { ErrorEvent, Exception } from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';

import { CommandError } from '@/domain/commands/command-error';

function getErrorCode(error: unknown): string | undefined {
  if (error instanceof CommandError) {
    return error.reason;
  }

  return error instanceof FirebaseError ? error.code : undefined;
}

function sanitizeException(
  { type, mechanism, stacktrace }: Exception,
  errorCode: string | undefined,
): Exception {
  // Sentry parses a multi-line message as frames, so function names come from the source map only.
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));

  return {
    type,
    value: errorCode,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Rebuilds `event` from an allowlist, because messages, extras and contexts can hold users' text. */
export function sanitizeCrashEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const errorCode = getErrorCode(error);
  const { os, device } = event.contexts ?? {};

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: { id: event.user?.id },
    tags: errorCode ? { errorCode } : {},
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => sanitizeException(exception, errorCode)),
    },
  };
}
