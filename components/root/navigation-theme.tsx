import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '@/contexts/theme-context';

/** Applies the theme to the navigators, the status bar and the window behind them. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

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
