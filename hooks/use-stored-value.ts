import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { getStoredValueQuery } from '@/lib/storage/stored-value-query';
import { saveValue } from '@/lib/storage/versioned-storage';

/** The value is undefined until it has been read, and null if there is none. Null deletes it. */
type StoredValue<Value> = [
  value: Value | null | undefined,
  setValue: (value: Value | null) => void,
];

/** State of the signed-in account that survives a restart. See `storage-keys.ts` for the keys. */
export function useStoredValue<Value>(storageKey: string): StoredValue<Value> {
  const { uid } = useSession();
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const query = getStoredValueQuery<Value>(uid, storageKey);
  const { queryKey } = query;

  const { data } = useQuery(query);

  function setValue(value: Value | null): void {
    // A read that is still pending would overwrite the new value.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, value);
    saveValue(storageKey, value).catch((error) => crashReporter.reportError(error));
  }

  return [data, setValue];
}
