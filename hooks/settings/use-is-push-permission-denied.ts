import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';

/** Checked again on each return to the foreground, since the system's settings can change it. */
export function useIsPushPermissionDenied(): boolean {
  const { pushService } = useServices();

  const { data: isDenied = false } = useQuery({
    queryKey: ['isPushPermissionDenied'],
    queryFn: () => pushService.isPermissionDenied(),
    staleTime: 0,
    networkMode: 'always',
  });

  return isDenied;
}
