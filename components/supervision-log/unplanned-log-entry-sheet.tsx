import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DateTimeField } from '@/components/date-time/date-time-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { unplannedLogEntrySchema } from '@/domain/supervision-log/log-commands';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useNow } from '@/hooks/use-now';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { signalSuccess } from '@/lib/feedback';
import { getHeldAt } from '@/lib/supervision-log/held-at';

type FormValues = z.output<typeof unplannedLogEntrySchema>;

export function UnplannedLogEntrySheet({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const createUnplannedLogEntry = useCommand('createUnplannedLogEntry');

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(unplannedLogEntrySchema),
    defaultValues: { heldAt: getHeldAt(now, now), topic: '', advice: '' },
  });
  const { field: heldAtField, fieldState: heldAtState } = useController({
    control,
    name: 'heldAt',
  });
  const { isDirty } = useFormState({ control });
  const closeSheet = useUnsavedFormGuard(isDirty);

  const submission = useAction(
    async (values: FormValues) => {
      await createUnplannedLogEntry({ ...values, supervisionId: supervision.id });
      signalSuccess();
      closeSheet();
    },
    {
      errorDisplay: 'inline',
      reasonMessages: { invalid_input: t('supervisionLog.validation.futureDate') },
    },
  );

  return (
    <Sheet
      title={t('supervisionLog.addConsultation')}
      footer={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <Button
            label={t('supervisionLog.addAndSign')}
            isBusy={submission.isPending}
            onPress={handleSubmit((values) => submission.runAction(values))}
          />
        </>
      }
    >
      <Text color="foregroundMuted">
        {t('supervisionLog.addConsultationHint', { studentName: supervision.studentName })}
      </Text>
      <DateTimeField
        label={t('supervisionLog.date')}
        mode="date"
        value={heldAtField.value}
        maximumDate={now}
        error={heldAtState.error?.message}
        onChange={(date) => heldAtField.onChange(getHeldAt(date, now))}
      />
      <TextField control={control} name="topic" label={t('supervisionLog.topic')} multiline />
      <TextField
        control={control}
        name="advice"
        label={t('supervisionLog.optionalAdvice')}
        multiline
      />
    </Sheet>
  );
}
