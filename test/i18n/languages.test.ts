import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { resolveLanguage } from '@/i18n/languages';

function listMessages(messages: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(messages: object) {
  return Object.fromEntries(
    listMessages(messages).map(([key, message]) => [key, new Set(message.match(/\{\{.*?\}\}/g))]),
  );
}

it('has the same keys and interpolation variables in both languages', () => {
  expect(getVariablesByKey(ja)).toEqual(getVariablesByKey(en));
});

describe('resolveLanguage', () => {
  it.each([
    ['device', ['fr', 'ja', 'en'], 'ja'],
    ['device', ['fr', null], 'en'],
    ['en', ['ja'], 'en'],
  ] as const)('resolves %s on a device with %j to %s', (preference, deviceCodes, expectedLanguage) => {
    expect(resolveLanguage(preference, [...deviceCodes])).toBe(expectedLanguage);
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let languages: typeof import('@/i18n/languages');

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
    languages = jest.requireActual('@/i18n/languages');
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    [0, '0 turns'],
    [1, '1 turn'],
    [2, '2 turns'],
  ])('counts %i in English as "%s"', (count, expectedText) => {
    expect(languages.I18N_INSTANCES.en.t('library.turnCount', { count })).toBe(expectedText);
  });

  it.each([0, 1, 2])('counts %i in Japanese', (count) => {
    expect(languages.I18N_INSTANCES.ja.t('library.turnCount', { count })).toBe(`${count}ターン`);
  });
});
