import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/email-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { usePasswordReset } from '@/hooks/accounts/use-password-reset';
import { emailFormSchema } from '@/lib/accounts/credential-schemas';

interface PasswordResetFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function PasswordResetForm({ initialEmail, onSent }: PasswordResetFormProps): ReactNode {
  const { t } = useTranslation();
  const passwordReset = usePasswordReset(onSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => passwordReset.runAction(email));

  return (
    <Card variant="form" gap="lg">
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice message={passwordReset.errorMessage} />
      <Button
        label={t('auth.sendResetLink')}
        isBusy={passwordReset.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
