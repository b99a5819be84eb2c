import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

import { useCurrentUser } from '@/contexts/session-context';
import type { Role } from '@/domain/accounts/user';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

/** Leaves time for the screen before it to be painted. */
const PRELOAD_DELAY_MS = 200;

const PRELOADED_ROUTE_NAMES: Record<Role, string[]> = {
  student: ['chapters', 'meetings', 'chat', 'settings'],
  lecturer: ['reviews', 'meetings', 'chat', 'settings'],
};

/**
 * Returns the tabs to mount before their first visit, adding one in each idle period. They then
 * open at once, and their data is on the phone when it goes offline.
 */
export function usePreloadedTabs(): string[] {
  const { role } = useCurrentUser();
  const hasSupervision = Boolean(useSupervisions().data?.length);
  const isFocused = useIsFocused();
  const [preloadedCount, setPreloadedCount] = useState(0);

  const routeNames = PRELOADED_ROUTE_NAMES[role];
  const shouldPreload = isFocused && hasSupervision && preloadedCount < routeNames.length;

  useEffect(() => {
    if (!shouldPreload) {
      return;
    }

    const preloadNextTab = (): void => startTransition(() => setPreloadedCount(preloadedCount + 1));
    const timer = setTimeout(() => requestIdleCallback(preloadNextTab), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preloadedCount, shouldPreload]);

  return routeNames.slice(0, preloadedCount);
}
