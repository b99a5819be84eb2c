import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DurationField } from '@/components/meetings/duration-field';
import { VenueFields } from '@/components/meetings/venue-fields';
import { WindowTimeFields } from '@/components/office-hours/window-time-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { OfficeHoursWindow } from '@/domain/office-hours/office-hours';
import { officeHoursWindowSchema } from '@/domain/office-hours/office-hours-schemas';
import type { WeeklySchedule } from '@/hooks/office-hours/use-office-hours';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';
import {
  findWindowListError,
  getNewWindowFormValues,
  getWindowFormValues,
  getWindowKey,
} from '@/lib/office-hours/windows';

interface WindowFormSheetProps {
  schedule: WeeklySchedule;
  /** Without it, the form adds a window. */
  editedWindow?: OfficeHoursWindow;
}

export function WindowFormSheet({ schedule, editedWindow }: WindowFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const saveOfficeHours = useCommand('saveOfficeHours');
  const form = useForm({
    resolver: zodResolver(officeHoursWindowSchema),
    defaultValues: editedWindow
      ? getWindowFormValues(editedWindow)
      : getNewWindowFormValues(schedule.windows),
  });
  const { control, handleSubmit, setError } = form;
  const closeSheet = useUnsavedFormGuard(useFormState({ control }).isDirty);

  const editedKey = editedWindow && getWindowKey(editedWindow);
  const otherWindows = schedule.windows.filter((window) => getWindowKey(window) !== editedKey);

  async function saveWindows(windows: OfficeHoursWindow[]): Promise<void> {
    await saveOfficeHours({
      timeZone: schedule.timeZone,
      windows,
      expectedUpdatedAt: schedule.updatedAt,
    });
    signalSuccess();
    closeSheet();
  }

  const submission = useAction(saveWindows, { errorDisplay: 'inline' });

  const deletion = useAction(async () => {
    assertOnline();

    const isConfirmed = await requestConfirmation({
      title: t('officeHours.deleteTitle'),
      message: t('officeHours.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await saveWindows(otherWindows);
    }
  });

  const submitForm = handleSubmit((window) => {
    Keyboard.dismiss();

    const windows = [...otherWindows, window];
    const message = findWindowListError(windows);
    if (message) {
      setError('startMinute', { message });
    } else {
      submission.runAction(windows);
    }
  });

  return (
    <FormProvider {...form}>
      <Sheet
        title={editedWindow ? t('officeHours.edit') : t('officeHours.add')}
        footer={
          <>
            <ErrorNotice message={submission.errorMessage} />
            <Button label={t('common.save')} isBusy={submission.isPending} onPress={submitForm} />
          </>
        }
      >
        <WindowTimeFields />
        <DurationField name="slotDurationMin" label={t('officeHours.slotDuration')} />
        <VenueFields returnKeyType="done" onSubmitEditing={() => submitForm()} />
        {editedWindow && (
          <Button
            variant="text"
            icon="trash-outline"
            isDestructive
            label={t('officeHours.delete')}
            isBusy={deletion.isPending}
            onPress={deletion.runAction}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
