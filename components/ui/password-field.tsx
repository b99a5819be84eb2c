import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          color="foregroundMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
