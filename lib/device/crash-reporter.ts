import * as Sentry from '@sentry/react-native';

import { sanitizeCrashEvent } from '@/lib/device/crash-event';
import type { CrashReporter } from '@/lib/services';

/** Also installs Sentry's handlers for unhandled errors and promise rejections. */
export function createCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native breadcrumbs hold URLs and labels, and bypass beforeBreadcrumb.
    maxBreadcrumbs: 0,
    // A native crash report bypasses beforeSend and holds the exception's message.
    enableNativeCrashHandling: false,
    beforeSend: (event, hint) => sanitizeCrashEvent(event, hint.originalException),
  });

  return {
    setUserId(userId) {
      Sentry.setUser(userId === null ? null : { id: userId });
    },

    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
