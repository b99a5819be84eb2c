import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** Stores the session in AsyncStorage, so that it survives a restart. */
export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
