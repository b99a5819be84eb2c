import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DurationField } from '@/components/meetings/duration-field';
import { OverlapNotice } from '@/components/meetings/overlap-notice';
import { StartFields } from '@/components/meetings/start-fields';
import { VenueFields } from '@/components/meetings/venue-fields';
import { VersionConflictNotice } from '@/components/meetings/version-conflict-notice';
import { AvailableSlotsField } from '@/components/office-hours/available-slots-field';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { RecipientLabel } from '@/components/supervisions/recipient-label';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { CommandError } from '@/domain/commands/command-error';
import type { Meeting, MeetingFields } from '@/domain/meetings/meeting';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { getMeetingFormValues, meetingFormSchema } from '@/lib/meetings/meeting-form-values';

interface MeetingFormSheetProps {
  title: string;
  supervision: Supervision;
  /** The meeting to edit. */
  meeting?: Meeting;
  submitLabel: string;
  onSubmit: (fields: MeetingFields) => Promise<void>;
  /** Context above the fields. */
  children?: ReactNode;
}

/** The form that books or edits a meeting. It closes when `onSubmit` succeeds. */
export function MeetingFormSheet({
  title,
  supervision,
  meeting,
  submitLabel,
  onSubmit,
  children,
}: MeetingFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(meetingFormSchema),
    defaultValues: getMeetingFormValues(meeting, useNow()),
  });
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const closeSheet = useUnsavedFormGuard(isDirty);

  const { runAction, isPending, error, errorMessage } = useAction(
    async (fields: MeetingFields) => {
      Keyboard.dismiss();
      await onSubmit(fields);
      closeSheet();
    },
    { errorDisplay: 'inline' },
  );

  function renderSubmissionError(): ReactNode {
    if (isSubmitted && errors.startAt) {
      return <ErrorNotice message={t('meetings.form.checkStart')} />;
    }
    if (isSubmitted && errors.agenda) {
      return <ErrorNotice message={t('meetings.form.checkAgenda')} />;
    }
    if (error instanceof CommandError && error.reason === 'meeting_overlap') {
      const meetingId = String(error.details.meetingId);
      return <OverlapNotice supervisionId={supervision.id} meetingId={meetingId} />;
    }
    if (error instanceof CommandError && error.reason === 'version_conflict' && meeting) {
      return <VersionConflictNotice meeting={meeting} />;
    }
    return <ErrorNotice message={errorMessage} />;
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        footer={
          <>
            {renderSubmissionError()}
            <Button label={submitLabel} isBusy={isPending} onPress={handleSubmit(runAction)} />
          </>
        }
      >
        <RecipientLabel supervision={supervision} />
        <ReadOnlyNotice supervision={supervision} />
        {children}
        {supervision.status === 'active' && (
          <AvailableSlotsField
            supervisionId={supervision.id}
            excludedMeetingId={meeting?.status === 'declined' ? undefined : meeting?.id}
          />
        )}
        <StartFields />
        <DurationField name="durationMin" label={t('meetings.form.duration')} />
        <VenueFields
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('agenda')}
        />
        <TextField
          control={control}
          name="agenda"
          label={t('meetings.form.agenda')}
          placeholder={t('meetings.form.agendaPlaceholder')}
          multiline
        />
      </Sheet>
    </FormProvider>
  );
}
