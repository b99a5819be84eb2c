import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletionSummary } from '@/components/settings/deletion-summary';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentUser } from '@/contexts/session-context';
import { useDeleteAccount } from '@/hooks/accounts/use-delete-account';
import { passwordFormSchema } from '@/lib/accounts/credential-schemas';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  const { role, email } = useCurrentUser();
  const deletion = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });

  return (
    <Sheet
      title={t('settings.deletion.title')}
      footer={
        <>
          <ErrorNotice message={deletion.errorMessage} />
          <Button
            label={t('settings.deletion.submit')}
            isDestructive
            isBusy={deletion.isPending}
            onPress={handleSubmit(({ password }) => deletion.runAction(password))}
          />
        </>
      }
    >
      <DeletionSummary userRole={role} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.passwordHint', { email })}
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Sheet>
  );
}
