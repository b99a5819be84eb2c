import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { DATE_PATTERNS, formatDate, type DateStyle } from './format-date';
import { id } from './id';
import type { Locale } from './locale';

// i18next searches the whole string again for each placeholder, so a `{{name}}` or `$t(key)` in an
// earlier value would be substituted. This noncharacter separates that syntax until the end.
const SYNTAX_SEPARATOR = '\uffff';

function escapeValue(value: string): string {
  return value.replace(/[{$]/g, `$&${SYNTAX_SEPARATOR}`);
}

function unescapeValues(text: string): string {
  return text.replaceAll(SYNTAX_SEPARATOR, '');
}

/** A translation can format a time with any `DateStyle`: `{{startAt, weekdayDateTime}}`. */
export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();

  void i18n.use({ type: 'postProcessor', name: 'unescape', process: unescapeValues }).init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, id: { translation: id } },
    initAsync: false,
    interpolation: { escape: (value) => escapeValue(String(value)) },
    postProcess: 'unescape',
  });

  for (const style of Object.keys(DATE_PATTERNS) as DateStyle[]) {
    i18n.services.formatter?.add(style, (timestamp: number, language, options) =>
      formatDate(timestamp, style, language as Locale, options.timeZone),
    );
  }

  return i18n;
}
