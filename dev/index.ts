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

const isPreview = Platform.OS === 'web';

// A phone reaches the emulators on the host that serves its bundle.
const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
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
