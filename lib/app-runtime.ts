import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createQueryClient } from '@/lib/cache/query-client';
import { loadLaunchState, type ThemeMode } from '@/lib/launch-state';
import type { Services } from '@/lib/services';
import { SessionStore } from '@/lib/session/session-store';
import { LOCALE_KEY } from '@/lib/storage/storage-keys';
import { saveValue } from '@/lib/storage/versioned-storage';
import { createI18n } from '@/locales/create-i18n';

/** The objects that live as long as the app does. */
export interface AppRuntime {
  queryClient: QueryClient;
  sessionStore: SessionStore;
  i18n: I18n;
  themeMode: ThemeMode;
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const { account, locale, themeMode } = await loadLaunchState();

  const queryClient = createQueryClient();
  const sessionStore = new SessionStore(services, queryClient);
  if (account) {
    await sessionStore.restoreSession(account);
  } else {
    await sessionStore.resumeSignOut();
  }

  const i18n = createI18n(locale);
  i18n.on('languageChanged', (language) => {
    saveValue(LOCALE_KEY, language).catch((error) => services.crashReporter.reportError(error));
  });

  return { queryClient, sessionStore, i18n, themeMode };
}
