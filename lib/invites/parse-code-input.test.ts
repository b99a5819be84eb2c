import { createI18n } from '@/locales/create-i18n';

import { parseCodeInput } from './parse-code-input';

function typeCharacters(text) {
  return [...text].reduce((code, character) => parseCodeInput(code, code + character), '');
}

it.each(['k7m 4qx', 'K7M-4QX', 'K7M4QXZ'])('reads %j typed one character at a time', (text) => {
  expect(typeCharacters(text)).toBe('K7M4QX');
});

it.each([
  'k7m 4qx',
  'K7M-4QX',
  ' *K7M4QX*\n',
  'kodenya k7m4qx, segera gabung',
  'Use K7M-4QX. Thanks',
  '[09/01 16.50] HENDRA: K7M4QX',
])('reads the code in the pasted text %j', (text) => {
  expect(parseCodeInput('', text)).toBe('K7M4QX');
});

describe.each(['en', 'id'])('the shared invitation in locale=%s', (locale) => {
  it.each(['K7M4QX', 'ABCDEF', '234567'])('yields code=%s', (code) => {
    const message = createI18n(locale).t('invites.shareMessage', { code, expiresAt: 0 });

    expect(parseCodeInput('', message)).toBe(code);
  });
});

it.each(['AB', 'ABCDEF'])('replaces previousCode=%s with a pasted code', (previousCode) => {
  expect(parseCodeInput(previousCode, `${previousCode}k7m 4qx`)).toBe('K7M4QX');
});

it('deletes the last character', () => {
  expect(parseCodeInput('K7M4QX', 'K7M4Q')).toBe('K7M4Q');
});

it('returns null for a pasted message without a code', () => {
  expect(parseCodeInput('', 'Thanks, see you on Monday')).toBeNull();
});
