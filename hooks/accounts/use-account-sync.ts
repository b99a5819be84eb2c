import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { useCurrentUser } from '@/contexts/session-context';
import {
  getPushIdSyncQuery,
  getTimeZoneSyncQuery,
  type DeviceSyncQuery,
} from '@/lib/accounts/device-sync';

function useDeviceSync(query: DeviceSyncQuery): void {
  const { crashReporter } = useServices();
  const { error } = useQuery(query);

  useEffect(() => {
    if (error) {
      crashReporter.reportError(error);
    }
  }, [crashReporter, error]);
}

/** Applies the profile's language to the app, and the phone's time zone and pushId to the profile. */
export function useAccountSync(): void {
  const { i18n } = useTranslation();
  const services = useServices();
  const { id: uid, locale } = useCurrentUser();

  useEffect(() => {
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);

  useDeviceSync(getTimeZoneSyncQuery(services, uid));
  useDeviceSync(getPushIdSyncQuery(services, uid));
}
