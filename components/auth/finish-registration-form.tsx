import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/profile-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { useFinishRegistration } from '@/hooks/accounts/use-registration';
import { profileFormSchema } from '@/lib/accounts/credential-schemas';

export function FinishRegistrationForm(): ReactNode {
  const { t } = useTranslation();
  const submission = useFinishRegistration();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { fullName: '', idNumber: '' },
  });
  const submitForm = form.handleSubmit(submission.runAction);

  return (
    <Card variant="form" gap="lg">
      <FormProvider {...form}>
        <ProfileFields returnKeyType="go" onSubmitEditing={() => submitForm()} />
      </FormProvider>
      <ErrorNotice message={submission.errorMessage} />
      <Button label={t('auth.continue')} isBusy={submission.isPending} onPress={submitForm} />
    </Card>
  );
}
