import { initializeApp } from 'firebase/app';

import { createDeviceServices } from '@/components/root/device-services';
import { registerApp } from '@/components/root/register-app';
import { readAppConfig } from '@/lib/config/app-config';
import { createAuthPersistence } from '@/lib/device/auth-persistence';
import { createCrashReporter } from '@/lib/device/crash-reporter';
import { createPushService } from '@/lib/device/push-service';
import { createHttpFileStore } from '@/lib/files/http-file-store';
import { createFirebaseClient } from '@/lib/firebase/firebase-client';

const { firebaseOptions, functionsUrl, sentryDsn } = readAppConfig();

// Created first, so that it reports an error in the creation of any other service.
const crashReporter = createCrashReporter(sentryDsn);
const firebase = createFirebaseClient(initializeApp(firebaseOptions), createAuthPersistence());
const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  firebase,
  fileStore: createHttpFileStore(firebase.auth, functionsUrl),
  pushService: createPushService(deviceServices.connectivity),
  crashReporter,
});
