import type { ParseKeys } from 'i18next';

import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type TranslationKey = ParseKeys;

/** Stored in Firestore, so a released key and its parameters must stay translatable. */
export type EventKey = WithoutPluralSuffix<keyof typeof en.events>;

/** The keys of an English module, less the `_one` forms, which Indonesian does not have. */
export type IndonesianTranslations<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : IndonesianTranslations<English[Key]>;
};
