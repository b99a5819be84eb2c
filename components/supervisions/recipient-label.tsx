import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDisambiguatingLecturerName } from '@/hooks/supervisions/use-disambiguating-lecturer-name';

/** Names the lecturer who receives a form. Renders nothing for a student with one supervision. */
export function RecipientLabel({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const lecturerName = useDisambiguatingLecturerName(supervision);

  return (
    lecturerName !== undefined && (
      <Text variant="bodyStrong">{t('supervisions.recipient', { lecturerName })}</Text>
    )
  );
}
