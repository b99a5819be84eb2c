import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/checkbox';
import { Divider } from '@/components/ui/divider';
import { FieldError } from '@/components/ui/field';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { CommandInput } from '@/domain/commands/command-definitions';
import type { Supervision } from '@/domain/supervisions/supervision';

interface RecipientFieldProps {
  control: Control<CommandInput<'broadcastMessage'>>;
  supervisions: Supervision[];
}

export function RecipientField({ control, supervisions }: RecipientFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'supervisionIds' });
  const { value: selectedIds, onChange } = field;
  const allIds = supervisions.map(({ id }) => id);

  function setIsSelected(supervisionId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== supervisionId);
    onChange(isSelected ? [...otherIds, supervisionId] : otherIds);
  }

  return (
    <Column gap="xs">
      <Text variant="bodyStrong">{t('broadcast.recipients')}</Text>
      {fieldState.error?.message && <FieldError error={fieldState.error.message} />}
      <Column>
        <Checkbox
          label={t('broadcast.allStudents')}
          isChecked={allIds.every((id) => selectedIds.includes(id))}
          onChange={(isChecked) => onChange(isChecked ? allIds : [])}
        />
        <Divider />
        {supervisions.map(({ id, studentName, studentIdNumber }) => (
          <Checkbox
            key={id}
            label={studentName}
            description={studentIdNumber}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) => setIsSelected(id, isChecked)}
          />
        ))}
      </Column>
    </Column>
  );
}
