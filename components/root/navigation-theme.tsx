import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';

/** Applies the theme to the navigators, the status bar, native dialogs and the window. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useServices();
  const { colors, colorScheme, themeMode } = useTheme();
  const isDark = colorScheme === 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    appearance.setColorScheme(themeMode === 'system' ? null : themeMode);
  }, [appearance, themeMode]);

  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
