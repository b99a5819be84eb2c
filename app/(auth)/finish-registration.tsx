import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountProgress } from '@/components/auth/account-progress';
import { AuthPage } from '@/components/auth/auth-page';
import { FinishRegistrationForm } from '@/components/auth/finish-registration-form';
import { IntroHeading } from '@/components/auth/intro-heading';
import { SignOutPrompt } from '@/components/auth/sign-out-prompt';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SessionContext } from '@/contexts/session-context';
import { useIsDeletingAccount } from '@/hooks/accounts/use-delete-account';
import { useProfile } from '@/hooks/accounts/use-profile';

function ProfileContent(): ReactNode {
  const { t } = useTranslation();
  const { status, data: profile } = useProfile();

  if (status === 'offline') {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        variant="neutral"
        title={t('auth.profileOfflineTitle')}
        message={t('auth.profileOfflineMessage')}
      />
    );
  }

  if (status === 'error') {
    return <QueryFallback status={status} />;
  }

  if (profile !== null) {
    return <AccountProgress label={t('auth.openingAccount')} />;
  }

  return (
    <>
      <IntroHeading
        icon="id-card-outline"
        title={t('auth.finishTitle')}
        message={t('auth.finishMessage')}
      />
      <FinishRegistrationForm />
    </>
  );
}

export default function FinishRegistrationRoute(): ReactNode {
  const { t } = useTranslation();
  const isDeletingAccount = useIsDeletingAccount();

  // On sign-out the route renders once more before its guard removes it.
  if (!use(SessionContext)) {
    return null;
  }

  return isDeletingAccount ? (
    <AuthPage>
      <AccountProgress label={t('settings.deletion.pending')} />
    </AuthPage>
  ) : (
    <AuthPage>
      <ProfileContent />
      <SignOutPrompt />
    </AuthPage>
  );
}
