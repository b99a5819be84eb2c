import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroHeading } from '@/components/auth/intro-heading';
import { LinkForm } from '@/components/supervisions/link-form';
import { TabHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useLinkForm } from '@/hooks/supervisions/use-link-form';

/** The Home tab of a student who has no supervision. */
export function FirstLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useLinkForm();

  return (
    <Screen
      offlineMessage={t('supervisions.link.offlineBanner')}
      header={
        <TabHeader>
          <IconAction
            icon="settings-outline"
            label={t('tabs.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </TabHeader>
      }
    >
      <ScrollContent gap="xl">
        <IntroHeading
          icon="link"
          title={t('supervisions.link.first.title')}
          message={t('supervisions.link.first.message')}
        />
        <LinkForm form={form} />
      </ScrollContent>
    </Screen>
  );
}
