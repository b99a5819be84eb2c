import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { thesisTitleSchema } from '@/domain/supervisions/supervision-commands';
import { useCommand } from '@/hooks/use-command';

export default function RenameThesisRoute(): ReactNode {
  const { t } = useTranslation();
  const renameThesis = useCommand('renameThesis');

  return (
    <SupervisionRoute requiredRole="student">
      {(supervision) => (
        <TextFormSheet
          title={t('supervisions.changeTitle')}
          label={t('supervisions.thesisTitle')}
          multiline
          initialText={supervision.thesisTitle}
          schema={thesisTitleSchema}
          submitLabel={t('common.save')}
          onSubmit={(thesisTitle) => renameThesis({ supervisionId: supervision.id, thesisTitle })}
        />
      )}
    </SupervisionRoute>
  );
}
