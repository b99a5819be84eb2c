import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT_VERSION = 1;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null if `key` is absent or unreadable, so that no entry can stop the app's launch. */
export async function loadValue<Value>(key: string): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    const entry: { formatVersion: number; value: Value } | null = JSON.parse(json ?? 'null');
    return entry?.formatVersion === FORMAT_VERSION ? entry.value : null;
  } catch {
    return null;
  }
}

/** Saving null deletes the entry. */
export function saveValue(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, serializeValue(value));
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function deleteKeys(keys: string[]): Promise<void> {
  // multiRemove rejects an empty list.
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}
