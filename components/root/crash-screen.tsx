import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Placeholder } from '@/components/ui/placeholder';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useServices } from '@/contexts/services-context';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <Screen>
      <ScrollContent isCentered>
        <Placeholder
          icon="alert-circle-outline"
          variant="danger"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </Placeholder>
      </ScrollContent>
    </Screen>
  );
}
