import type { UnusedSkipTokenOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { doc, getDocFromServer } from 'firebase/firestore';

import { normalizeTimeZone } from '@/lib/accounts/normalize-time-zone';
import { sendCommand } from '@/lib/commands/send-command';
import type { Services } from '@/lib/services';

/** Copies one of this phone's values to the profile. Its data is that value. */
export type DeviceSyncQuery = UnusedSkipTokenOptions<string | null>;

// A stale query runs at launch, on reconnecting and on a return to the foreground. A change of the
// profile does not run it, or two phones of one account would overwrite each other in a loop.
const SYNC_OPTIONS = { staleTime: 0, retry: 2 };

const COMMAND_NAMES = { timeZone: 'updateProfile', pushId: 'registerPushId' } as const;

export function getDeviceTimeZone(): string {
  return normalizeTimeZone(getCalendars()[0]?.timeZone ?? 'UTC');
}

async function syncProfileField(
  { firebase }: Services,
  uid: string,
  fieldName: keyof typeof COMMAND_NAMES,
  value: string,
): Promise<void> {
  // The cached profile can predate a write by the account's other phone.
  const profile = await getDocFromServer(doc(firebase.firestore, 'users', uid));

  if (profile.exists() && profile.get(fieldName) !== value) {
    await sendCommand(firebase.functions, {
      commandName: COMMAND_NAMES[fieldName],
      idempotencyKey: randomUUID(),
      input: { [fieldName]: value },
    });
  }
}

export function getTimeZoneSyncQuery(services: Services, uid: string): DeviceSyncQuery {
  return {
    ...SYNC_OPTIONS,
    queryKey: [uid, 'timeZoneSync'],
    queryFn: async () => {
      const timeZone = getDeviceTimeZone();

      await syncProfileField(services, uid, 'timeZone', timeZone);
      return timeZone;
    },
  };
}

export function getPushIdSyncQuery(services: Services, uid: string): DeviceSyncQuery {
  return {
    ...SYNC_OPTIONS,
    queryKey: [uid, 'pushIdSync'],
    queryFn: async ({ client, queryKey }) => {
      // On Android even a refused permission request leaves the foreground, which runs this again.
      const hasRequestedPermission = client.getQueryData(queryKey) !== undefined;
      if (hasRequestedPermission && (await services.pushService.isPermissionDenied())) {
        return null;
      }

      const pushId = await services.pushService.register();
      if (pushId) {
        await syncProfileField(services, uid, 'pushId', pushId);
      }
      return pushId;
    },
  };
}
