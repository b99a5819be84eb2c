import { getLocales } from 'expo-localization';

import { ACCOUNT_KEY, LOCALE_KEY, THEME_MODE_KEY } from '@/lib/storage/storage-keys';
import { loadValue } from '@/lib/storage/versioned-storage';
import type { Locale } from '@/locales/locale';

export type ThemeMode = 'system' | 'light' | 'dark';

export interface Account {
  uid: string;
  email: string;
}

export interface LaunchState {
  /** The account that was signed in last. Auth can take a minute to confirm it on a bad network. */
  account: Account | null;
  locale: Locale;
  themeMode: ThemeMode;
}

function getDeviceLocale(): Locale {
  const languageCode = getLocales()[0]?.languageCode;
  // Android can report Indonesian by its former code.
  return languageCode === 'id' || languageCode === 'in' ? 'id' : 'en';
}

export async function loadLaunchState(): Promise<LaunchState> {
  const [account, locale, themeMode] = await Promise.all([
    loadValue<Account>(ACCOUNT_KEY),
    loadValue<Locale>(LOCALE_KEY),
    loadValue<ThemeMode>(THEME_MODE_KEY),
  ]);

  return { account, locale: locale ?? getDeviceLocale(), themeMode: themeMode ?? 'system' };
}
