import type { EventContent } from '@/domain/history/event-content';
import { createI18n } from '@/locales/create-i18n';
import type { Locale } from '@/locales/locale';
import { translateEvent } from '@/locales/translate-event';

const i18n = createI18n('en');

export function renderEvent(content: EventContent, locale: Locale, timeZone: string): string {
  return translateEvent(i18n.getFixedT(locale), content, timeZone);
}
