import { createI18n } from './create-i18n';

function translateTemplate(locale, template, params) {
  const i18n = createI18n(locale);
  return i18n.t('template', { defaultValue: template, ...params });
}

it.each(['<b>', '&', '{{name}}', '{{version}}', '$t(common.save)', '$&', '/'])(
  'interpolates %s as typed',
  (title) => {
    const text = translateTemplate('en', '{{title}} v{{version}}', { title, version: 2 });

    expect(text).toBe(`${title} v2`);
  },
);

it('formats a time in the given language and time zone', () => {
  const params = { startAt: Date.UTC(2027, 0, 13, 3), timeZone: 'Asia/Makassar' };

  const text = translateTemplate('id', '{{startAt, weekdayDateTime}}', params);

  expect(text).toBe('Rab 13 Jan, 11:00');
});
