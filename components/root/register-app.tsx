import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/root/app-root';
import type { Services } from '@/lib/services';

// require.context exists only under Metro, so tests render AppRoot with a context of their own.
const routeContext = require.context('../../app');

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} context={routeContext} />);
}
