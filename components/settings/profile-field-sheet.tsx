import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { useCurrentUser } from '@/contexts/session-context';
import { profileSchema } from '@/domain/accounts/account-commands';
import { useCommand } from '@/hooks/use-command';

interface ProfileFieldSheetProps {
  fieldName: 'fullName' | 'idNumber';
  title: string;
  label: string;
  autoCapitalize: 'words' | 'characters';
}

export function ProfileFieldSheet({ fieldName, ...sheetProps }: ProfileFieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useCommand('updateProfile');

  return (
    <TextFormSheet
      {...sheetProps}
      hint={t('auth.printedOnCardHint')}
      autoCorrect={false}
      initialText={user[fieldName]}
      schema={profileSchema.shape[fieldName]}
      submitLabel={t('common.save')}
      onSubmit={(text) => updateProfile({ [fieldName]: text })}
    />
  );
}
