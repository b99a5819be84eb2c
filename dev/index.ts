import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/components/root/device-services';
import { registerApp } from '@/components/root/register-app';
import { createEmulatorClient, getEmulatorFunctionsUrl } from '@/dev/emulator-client';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { createFakePushService } from '@/dev/fakePush';
import { previewServices } from '@/dev/preview/preview-services';
import { SignInFooter } from '@/dev/sign-in-footer';
import { createAuthPersistence } from '@/lib/device/auth-persistence';
import { createHttpFileStore } from '@/lib/files/http-file-store';

/** The address at which an Android emulator reaches its host's loopback. */
const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';

const isPreview = Platform.OS === 'web';

/** The emulators run on the host that serves the bundle. */
function getEmulatorHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const isLoopback = host === LOOPBACK_HOST || host === 'localhost';

  return isLoopback && Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ALIAS : host;
}

const emulatorHost = getEmulatorHost();
const firebase = createEmulatorClient(
  emulatorHost,
  isPreview ? browserLocalPersistence : createAuthPersistence(),
);

registerApp({
  ...(isPreview ? previewServices : createDeviceServices()),
  firebase,
  fileStore: createHttpFileStore(firebase.auth, getEmulatorFunctionsUrl(emulatorHost)),
  pushService: createFakePushService(),
  crashReporter: { setUserId: () => {}, reportError: console.info },
  SignInFooter,
});
