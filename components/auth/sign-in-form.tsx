import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmailField } from '@/components/auth/email-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { SPACING } from '@/constants/theme';
import { useSignIn } from '@/hooks/accounts/use-sign-in';
import { signInSchema } from '@/lib/accounts/credential-schemas';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(signIn.runAction);

  function openPasswordReset(): void {
    router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } });
  }

  return (
    <Card variant="form" gap="lg">
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        placeholder={t('auth.passwordPlaceholder')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice message={signIn.errorMessage} />
      <Column gap="xs" style={styles.buttons}>
        <Button label={t('auth.signIn')} isBusy={signIn.isPending} onPress={submitForm} />
        <Button variant="text" label={t('auth.forgotPassword')} onPress={openPasswordReset} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The text button's touch target already pads the card.
  buttons: { marginBottom: -SPACING.sm },
});
