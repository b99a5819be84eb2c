import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import type { ReasonMessages } from '@/lib/error-message';
import { signalSuccess } from '@/lib/feedback';

interface TextFormSheetProps extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'inputMode'
> {
  title: string;
  label: string;
  hint?: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  reasonMessages?: ReasonMessages;
  onSubmit: (text: string) => Promise<unknown>;
  /** Context above the field. */
  children?: ReactNode;
}

/** A sheet whose form is one text field. It closes when `onSubmit` succeeds. */
export function TextFormSheet({
  title,
  initialText = '',
  schema,
  submitLabel,
  reasonMessages,
  onSubmit,
  children,
  ...fieldProps
}: TextFormSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { isDirty } = useFormState({ control });
  const closeSheet = useUnsavedFormGuard(isDirty);

  const submission = useAction(
    async (text: string) => {
      await onSubmit(text);
      signalSuccess();
      closeSheet();
    },
    { errorDisplay: 'inline', reasonMessages },
  );
  const submitForm = handleSubmit(({ text }) => submission.runAction(text));

  return (
    <Sheet
      title={title}
      size="compact"
      footer={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <Button label={submitLabel} isBusy={submission.isPending} onPress={submitForm} />
        </>
      }
    >
      {children}
      <TextField
        {...fieldProps}
        control={control}
        name="text"
        autoFocus
        returnKeyType={fieldProps.multiline ? 'default' : 'done'}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
