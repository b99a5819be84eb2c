import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPrompt } from '@/components/auth/form-prompt';
import { Button } from '@/components/ui/button';
import { useSession } from '@/contexts/session-context';
import { useSignOut } from '@/hooks/accounts/use-sign-out';

export function SignOutPrompt(): ReactNode {
  const { t } = useTranslation();
  const { email } = useSession();
  const signOut = useSignOut();

  return (
    <FormPrompt text={t('auth.signedInAs', { email })}>
      <Button
        variant="text"
        label={t('auth.signOut')}
        isDestructive
        isBusy={signOut.isPending}
        onPress={signOut.runAction}
      />
    </FormPrompt>
  );
}
