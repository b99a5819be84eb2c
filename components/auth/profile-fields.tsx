import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import type { ProfileFormValues } from '@/lib/accounts/credential-schemas';

/** The return key of the last field. */
type ProfileFieldsProps = Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

/** The role, name and ID number of the enclosing `FormProvider`. */
export function ProfileFields(returnKeyProps: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name: 'role' });
  const { value: role, onChange: setRole } = field;

  return (
    <>
      <Field label={t('auth.role')} hint={t('auth.roleHint')} error={fieldState.error?.message}>
        <ChipGroup
          label={t('auth.role')}
          options={[
            { value: 'student', label: t('auth.roles.student'), icon: 'school-outline' },
            { value: 'lecturer', label: t('auth.roles.lecturer'), icon: 'easel-outline' },
          ]}
          value={role}
          onChange={setRole}
        />
      </Field>
      <TextField
        control={control}
        name="fullName"
        label={t('auth.fullName')}
        hint={t('auth.printedOnCardHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('idNumber')}
      />
      <TextField
        {...returnKeyProps}
        control={control}
        name="idNumber"
        label={role ? t(`auth.idNumbers.${role}`) : t('auth.idNumber')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
