import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/email-field';
import { ProfileFields } from '@/components/auth/profile-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import type { Action } from '@/hooks/use-action';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import {
  MIN_PASSWORD_LENGTH,
  registrationSchema,
  type Registration,
} from '@/lib/accounts/credential-schemas';

interface RegistrationFormProps {
  registration: Action<Registration>;
  /** The account has been created, so its e-mail and password are final. */
  hasAccount: boolean;
}

export function RegistrationForm({ registration, hasAccount }: RegistrationFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { role: undefined, fullName: '', idNumber: '', email: '', password: '' },
  });
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, errors } = useFormState({ control });
  const submitForm = handleSubmit(registration.runAction);

  useUnsavedFormGuard(isDirty);

  // The role takes no focus, so on a small screen its own error can be scrolled out of view.
  const errorMessage = errors.role ? t('auth.roleMissing') : registration.errorMessage;

  return (
    <Card variant="form" gap="lg">
      <FormProvider {...form}>
        <ProfileFields
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      </FormProvider>
      <EmailField
        control={control}
        name="email"
        readOnly={hasAccount}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordMinimum', { limit: MIN_PASSWORD_LENGTH })}
        readOnly={hasAccount}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('auth.createAccount')}
        isBusy={registration.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
