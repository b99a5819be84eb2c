// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/lib/services';

interface AppRootProps extends Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> {
  services: Services;
}

export function AppRoot({ services, ...routerProps }: AppRootProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot {...routerProps} />
    </ServicesContext>
  );
}
