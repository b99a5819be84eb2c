import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/auth-page';
import { FormPrompt } from '@/components/auth/form-prompt';
import { IntroHeading } from '@/components/auth/intro-heading';
import { SignInForm } from '@/components/auth/sign-in-form';
import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();

  return (
    <AuthPage>
      <IntroHeading title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
      <SignInForm />
      <FormPrompt text={t('auth.registerPrompt')}>
        <Button
          variant="text"
          label={t('auth.registerTitle')}
          onPress={() => router.navigate('/register')}
        />
      </FormPrompt>
      {SignInFooter && <SignInFooter />}
    </AuthPage>
  );
}
