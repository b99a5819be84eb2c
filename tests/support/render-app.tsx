import '@/tests/support/setup-shared-project';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanup, configure, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/components/root/app-root';
import {
  closeAllClients,
  createSignedInClient,
  createSignedOutClient,
} from '@/dev/backend/signed-in-client';
import { getEmulatorFunctionsUrl } from '@/dev/emulator-client';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { createFakePushService } from '@/dev/fakePush';
import { getProfileQuery } from '@/lib/accounts/account-queries';
import { QueryStorage } from '@/lib/cache/query-storage';
import { createHttpFileStore } from '@/lib/files/http-file-store';
import { ACCOUNT_KEY } from '@/lib/storage/storage-keys';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';
import { createFakeDeviceServices } from '@/tests/support/fake-device-services';
import { getRecord } from '@/tests/support/records';

configure({ asyncUtilTimeout: 20_000 });

// Loading every route first keeps Babel's work on a cold cache outside the tests' timeouts.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((key) => routeContext(key));

// The idle timer of a listener must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Snapshots arrive at any time, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Ends the app as the system does: its memory and its pending writes are lost, its storage stays. */
export async function killApp() {
  cleanup();
  await closeAllClients();
  onlineManager.setOnline(true);
}

/** Ends the app and erases its storage, so that the next launch is on another phone. */
export async function resetDevice() {
  await killApp();
  await AsyncStorage.clear();
}

afterEach(resetDevice);

/** On a phone with no account yet, stores what an earlier sign-in leaves behind. */
async function storeEarlierSignIn(user) {
  const profile = await getRecord('users', user.uid);

  if (profile && !(await loadValue(ACCOUNT_KEY))) {
    await saveValue(ACCOUNT_KEY, user);
    await new QueryStorage(user.uid).saveRecords(
      hashKey([getProfileQuery(user.uid)]),
      [profile],
      [],
    );
  }
}

/**
 * Launches the real routes against the emulators, signed in as `user` if there is one, and returns
 * the app's services. `services` replaces some of the defaults.
 */
export async function renderApp({ user = null, url = '/', isOnline = true, services = {} } = {}) {
  if (user) {
    await storeEarlierSignIn(user);
  }

  const firebase = user ? await createSignedInClient(user) : createSignedOutClient();
  const allServices = {
    ...createFakeDeviceServices(isOnline),
    firebase,
    fileStore: createHttpFileStore(firebase.auth, getEmulatorFunctionsUrl(LOOPBACK_HOST)),
    pushService: createFakePushService(),
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    ...services,
  };

  render(<AppRoot services={allServices} context={routeContext} location={url} />);
  return allServices;
}
