import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage, returnToSignIn } from '@/components/auth/auth-page';
import { FormPrompt } from '@/components/auth/form-prompt';
import { IntroHeading } from '@/components/auth/intro-heading';
import { RegistrationForm } from '@/components/auth/registration-form';
import { SignOutPrompt } from '@/components/auth/sign-out-prompt';
import { Button } from '@/components/ui/button';
import { SessionContext } from '@/contexts/session-context';
import { useRegistration } from '@/hooks/accounts/use-registration';

export default function RegisterRoute(): ReactNode {
  const { t } = useTranslation();
  const hasAccount = use(SessionContext) !== null;
  const registration = useRegistration();

  // A pending sign-in can complete after this screen has opened.
  if (hasAccount && !registration.hasStarted) {
    return <Redirect href="/finish-registration" />;
  }

  return (
    <AuthPage hasBackButton={!hasAccount && !registration.isPending}>
      <IntroHeading
        icon="person-add-outline"
        title={t('auth.registerTitle')}
        message={t('auth.registerMessage')}
      />
      <RegistrationForm registration={registration} hasAccount={hasAccount} />
      {hasAccount && !registration.isPending ? (
        <SignOutPrompt />
      ) : (
        <FormPrompt text={t('auth.signInPrompt')}>
          <Button
            variant="text"
            label={t('auth.signIn')}
            disabled={registration.isPending}
            onPress={returnToSignIn}
          />
        </FormPrompt>
      )}
    </AuthPage>
  );
}
