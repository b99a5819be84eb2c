import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';
import type { ThemeMode } from '@/lib/launch-state';
import { THEME_MODE_KEY } from '@/lib/storage/storage-keys';
import { saveValue } from '@/lib/storage/versioned-storage';

interface Theme {
  colors: Palette;
  colorScheme: 'light' | 'dark';
  isMotionReduced: boolean;
  themeMode: ThemeMode;
  saveThemeMode: (themeMode: ThemeMode) => Promise<void>;
}

interface ThemeProviderProps {
  initialThemeMode: ThemeMode;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

export function ThemeProvider({ initialThemeMode, children }: ThemeProviderProps): ReactNode {
  const [themeMode, setThemeMode] = useState(initialThemeMode);
  const systemColorScheme = useColorScheme() ?? 'light';
  const isMotionReduced = useIsMotionReduced();

  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const colors = PALETTES[colorScheme];

  function saveThemeMode(nextThemeMode: ThemeMode): Promise<void> {
    setThemeMode(nextThemeMode);
    return saveValue(THEME_MODE_KEY, nextThemeMode);
  }

  return (
    <ThemeContext value={{ colors, colorScheme, isMotionReduced, themeMode, saveThemeMode }}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider');
  }

  return theme;
}
