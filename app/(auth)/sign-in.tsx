import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroHeading } from '@/components/auth/intro-heading';
import { SignInForm } from '@/components/auth/sign-in-form';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useServices } from '@/contexts/services-context';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();

  return (
    <Screen offlineMessage={t('auth.offlineBanner')}>
      <ScrollContent gap="xl" isCentered>
        <IntroHeading title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
        <SignInForm />
        {SignInFooter && <SignInFooter />}
      </ScrollContent>
    </Screen>
  );
}
