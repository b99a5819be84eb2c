import { en } from './en';
import { id } from './id';

function listPlaceholders(translations, prefix = '') {
  return Object.entries(translations)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? (value.match(/{{.+?}}/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
        : listPlaceholders(value, `${prefix}${key}.`),
    );
}

it('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(id))).toEqual(new Set(listPlaceholders(en)));
});
