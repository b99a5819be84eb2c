import firebaseConfig from '@/firebase.dev.json';

export const DEV_PROJECT_ID = 'demo-paraf';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  hub: firebaseConfig.emulators.hub.port,
};
