import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import type { Confirmation } from '@/lib/services';

type ConfirmationOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that asks the user and resolves to true if they confirm. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmationDialog } = useServices();

  return (options) =>
    confirmationDialog.requestConfirmation({ cancelLabel: t('common.cancel'), ...options });
}
