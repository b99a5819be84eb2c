import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/settings/option-sheet';
import { useTheme } from '@/contexts/theme-context';
import type { ThemeMode } from '@/lib/launch-state';

const THEME_MODES: ThemeMode[] = ['system', 'light', 'dark'];

export default function ThemeRoute(): ReactNode {
  const { t } = useTranslation();
  const { themeMode, saveThemeMode } = useTheme();

  return (
    <OptionSheet
      title={t('settings.theme')}
      message={t('settings.themeMessage')}
      options={THEME_MODES}
      value={themeMode}
      getLabel={(mode) => t(`settings.themeModes.${mode}`)}
      onSave={saveThemeMode}
    />
  );
}
