import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

/** A labelled text input bound to a form. It sets no `maxLength`, which would cut pasted text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}
