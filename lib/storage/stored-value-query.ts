import type { FetchQueryOptions } from '@tanstack/react-query';

import { loadValue } from '@/lib/storage/versioned-storage';

export function getStoredValueQuery<Value>(
  uid: string,
  storageKey: string,
): FetchQueryOptions<Value | null> {
  return {
    queryKey: [uid, storageKey],
    queryFn: () => loadValue<Value>(storageKey),
    networkMode: 'always',
  };
}
