import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { MODE_ICONS } from '@/components/meetings/mode-icons';
import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { MEETING_MODES } from '@/domain/meetings/meeting';
import type { VenueFormValues } from '@/lib/meetings/meeting-form-values';

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

/** The enclosing form's mode, and the location or video link that the mode needs. */
export function VenueFields(returnKeyProps: ReturnKeyProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<VenueFormValues>();
  const { field: modeField } = useController({ control, name: 'mode' });

  return (
    <>
      <Field label={t('meetings.form.mode')}>
        <ChipGroup
          label={t('meetings.form.mode')}
          options={MEETING_MODES.map((mode) => ({
            value: mode,
            label: t(`meetings.mode.${mode}`),
            icon: MODE_ICONS[mode],
          }))}
          value={modeField.value}
          onChange={modeField.onChange}
        />
      </Field>
      {modeField.value === 'in_person' && (
        <TextField
          {...returnKeyProps}
          control={control}
          name="location"
          label={t('meetings.form.location')}
          placeholder={t('meetings.form.locationPlaceholder')}
          autoComplete="off"
        />
      )}
      {modeField.value === 'virtual' && (
        <TextField
          {...returnKeyProps}
          control={control}
          name="videoLink"
          label={t('meetings.form.videoLink')}
          placeholder="https://"
          inputMode="url"
          textContentType="URL"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
