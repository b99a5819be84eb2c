import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';

const TITLE_KEYS = ['introduction', 'literature', 'method', 'results', 'conclusion'] as const;

export function useCreateStandardChapters(supervisionId: string): Action {
  const { t } = useTranslation();
  const createChapters = useCommand('createChapters');

  return useAction(async () => {
    const chapterTitles = TITLE_KEYS.map((key) => t(`chapters.standardTitles.${key}`));

    await createChapters({ supervisionId, chapterTitles });
    signalSuccess();
  });
}
