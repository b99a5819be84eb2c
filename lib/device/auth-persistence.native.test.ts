import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createAuthPersistence } from '@/lib/device/auth-persistence';

it('makes Auth look for the stored session in AsyncStorage', async () => {
  const app = initializeApp({ apiKey: 'api-key' });

  await initializeAuth(app, { persistence: createAuthPersistence() }).authStateReady();
  await deleteApp(app);

  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:api-key:[DEFAULT]');
});
