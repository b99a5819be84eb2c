import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ICON_FONT } from '@/components/ui/icon';
import { useServices } from '@/contexts/services-context';
import { SessionContext } from '@/contexts/session-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { createAppRuntime, type AppRuntime } from '@/lib/app-runtime';
import { forwardConnectivity } from '@/lib/connectivity';

function RuntimeProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactNode {
  const { queryClient, sessionStore, i18n, themeMode } = runtime;
  const session = useSyncExternalStore(sessionStore.addListener, sessionStore.getSession);

  useEffect(() => sessionStore.observeAuthState(), [sessionStore]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider initialThemeMode={themeMode}>
          <SessionContext value={session}>
            {/* On iOS, preloading shows the keyboard over the splash screen. */}
            <KeyboardProvider preload={false}>{children}</KeyboardProvider>
          </SessionContext>
        </ThemeProvider>
      </I18nextProvider>
    </QueryClientProvider>
  );
}

/** Holds the splash screen while the phone's storage is read; it never waits for the network. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void createAppRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => forwardConnectivity(services), [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const isReady = runtime !== null && (isFontLoaded || fontError !== null);
  return isReady && <RuntimeProviders runtime={runtime}>{children}</RuntimeProviders>;
}
