import type { TranslationKey } from '@/locales/keys';

/** A zod issue carries one string, so the translation key and its `limit` are joined in it. */
export function encodeFieldError(translationKey: TranslationKey, limit?: number): string {
  return limit === undefined ? translationKey : `${translationKey}:${limit}`;
}

export function decodeFieldError(message: string): { translationKey: string; limit?: string } {
  const [translationKey = '', limit] = message.split(':');
  return { translationKey, limit };
}
