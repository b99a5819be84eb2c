import AsyncStorage from '@react-native-async-storage/async-storage';

import { getCacheKey, getUnsentKey } from '@/lib/storage/storage-keys';
import { listKeys, saveValue } from '@/lib/storage/versioned-storage';

export function storeUnsentText(user) {
  return saveValue(getUnsentKey(user.uid, 'text'), 'Selamat siang, Bu');
}

export function listUnsentKeys(user) {
  return listKeys(getUnsentKey(user.uid));
}

export async function corruptCache(user) {
  const cacheKeys = await listKeys(getCacheKey(user.uid));
  await AsyncStorage.multiSet(cacheKeys.map((key) => [key, '{"formatVers']));
}

/** Returns every key and value as one string. */
export async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
