import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InviteCodeInput } from '@/components/invites/invite-code-input';
import { Field } from '@/components/ui/field';
import { encodeFieldError } from '@/domain/field-error';
import { parseCodeInput } from '@/lib/invites/parse-code-input';
import type { LinkFormValues } from '@/lib/supervisions/link-form-schema';

export function InviteCodeField({ form }: { form: UseFormReturn<LinkFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;

  function updateCode(inputText: string): void {
    const code = parseCodeInput(value, inputText);

    if (code === null) {
      form.setError('code', { message: encodeFieldError('invites.codeNotInText') });
    } else {
      form.clearErrors('code');
      onChange(code);
    }
  }

  return (
    <Field label={t('invites.code')} error={fieldState.error?.message}>
      <InviteCodeInput
        ref={ref}
        label={t('invites.code')}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={updateCode}
        onSubmitEditing={() => form.setFocus('thesisTitle')}
      />
    </Field>
  );
}
