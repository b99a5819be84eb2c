import type { TFunction } from 'i18next';

import type { EventKey } from './keys';

interface TranslatableEvent {
  translationKey: EventKey;
  translationParams: Record<string, string | number>;
}

/** Returns the text of an ActivityEvent or a Notification. `timeZone` defaults to the device's. */
export function translateEvent(t: TFunction, event: TranslatableEvent, timeZone?: string): string {
  return t(`events.${event.translationKey}`, { ...event.translationParams, timeZone });
}
