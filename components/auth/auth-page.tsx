import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';

interface AuthPageProps {
  hasBackButton?: boolean;
  children: ReactNode;
}

export function returnToSignIn(): void {
  router.dismissTo('/sign-in');
}

function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  const nextLocale = useLocale() === 'en' ? 'id' : 'en';

  return (
    <Button
      variant="text"
      icon="globe-outline"
      label={t('settings.languageName', { lng: nextLocale })}
      onPress={() => i18n.changeLanguage(nextLocale)}
    />
  );
}

/** The frame of the screens that show before the app opens. */
export function AuthPage({ hasBackButton, children }: AuthPageProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      offlineMessage={t('auth.offlineBanner')}
      header={
        <Row style={styles.header}>
          {hasBackButton && (
            <IconAction icon="chevron-back" label={t('common.back')} onPress={returnToSignIn} />
          )}
          <Row fill justify="flex-end">
            <LanguageSwitch />
          </Row>
        </Row>
      }
    >
      <ScrollContent gap="xl" isCentered>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SPACING.xl, paddingVertical: SPACING.xs },
});
