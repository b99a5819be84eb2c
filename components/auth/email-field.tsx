import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      // The iOS keychain pairs a password with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
