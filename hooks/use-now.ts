import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';

/** The current time, updated each minute and when the app returns to the foreground. */
export function useNow(): number {
  const { data } = useQuery({
    queryKey: ['now'],
    queryFn: Date.now,
    initialData: Date.now,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    networkMode: 'always',
  });

  return data;
}
