import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage, returnToSignIn } from '@/components/auth/auth-page';
import { FormPrompt } from '@/components/auth/form-prompt';
import { IntroHeading } from '@/components/auth/intro-heading';
import { PasswordResetForm } from '@/components/auth/password-reset-form';
import { Button } from '@/components/ui/button';

export default function ForgotPasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isSent }, setRequest] = useState({ email: params.email ?? '', isSent: false });

  if (isSent) {
    return (
      <AuthPage hasBackButton>
        <IntroHeading
          icon="mail-unread-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSentMessage', { email })}
        />
        <Button label={t('auth.backToSignIn')} onPress={returnToSignIn} />
        <FormPrompt text={t('auth.resendPrompt')}>
          <Button
            variant="text"
            label={t('auth.resend')}
            onPress={() => setRequest({ email, isSent: false })}
          />
        </FormPrompt>
      </AuthPage>
    );
  }

  return (
    <AuthPage hasBackButton>
      <IntroHeading
        icon="key-outline"
        title={t('auth.resetTitle')}
        message={t('auth.resetMessage')}
      />
      <PasswordResetForm
        initialEmail={email}
        onSent={(sentEmail) => setRequest({ email: sentEmail, isSent: true })}
      />
    </AuthPage>
  );
}
