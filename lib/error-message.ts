import { FirebaseError } from 'firebase/app';
import type { TFunction } from 'i18next';

import { CommandError, type CommandErrorReason } from '@/domain/commands/command-error';
import { FileError } from '@/domain/files/validate-file';
import { OfflineError } from '@/lib/connectivity';
import { NetworkError } from '@/lib/network-error';
import type { TranslationKey } from '@/locales/keys';

/** Messages that explain a reason better than its general text, for one action. */
export type ReasonMessages = Partial<Record<CommandErrorReason, string>>;

const FIREBASE_ERROR_KEYS: Record<string, TranslationKey> = {
  // Production returns the first code where the emulator returns the next two.
  'auth/invalid-credential': 'errors.wrongPassword',
  'auth/wrong-password': 'errors.wrongPassword',
  'auth/user-not-found': 'errors.wrongPassword',
  'auth/email-already-in-use': 'errors.emailInUse',
  'auth/invalid-email': 'validation.email',
  'auth/network-request-failed': 'errors.offline',
  'auth/too-many-requests': 'errors.tooManyAttempts',
  'auth/user-disabled': 'errors.accountDisabled',
  unavailable: 'errors.unreachable',
  'functions/unauthenticated': 'errors.unauthenticated',
};

export function getErrorMessage(
  t: TFunction,
  error: unknown,
  reasonMessages: ReasonMessages = {},
): string {
  if (error instanceof OfflineError) {
    return t('errors.offline');
  }
  if (error instanceof NetworkError) {
    return t('errors.unreachable');
  }
  if (error instanceof CommandError) {
    return reasonMessages[error.reason] ?? t(`errors.command.${error.reason}`);
  }
  if (error instanceof FileError) {
    return t(`errors.file.${error.reason}`);
  }
  if (error instanceof FirebaseError) {
    return t(FIREBASE_ERROR_KEYS[error.code] ?? 'errors.unexpected');
  }

  return t('errors.unexpected');
}
